import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { signOut } from '../../stores/sessionStore';
import { signIn } from './support/backend';
import { pressControl } from './support/pressControl';
import { renderApp } from './support/renderApp';

test('a guest’s deep link opens Welcome', async () => {
  const card = await (await signIn()).linkNewCard();
  await renderApp({ path: `/cards/${card.id}` });

  expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
});

test('a sign-out under stacked screens leaves only Welcome', async () => {
  const rider = await signIn();
  await rider.linkNewCard({ walletBalanceCents: 300 });
  await renderApp({ rider });
  await pressControl('button', /Balance €3.00/);

  await act(signOut);
  expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
  expect(screen.queryByText('€3.00', { includeHiddenElements: true })).toBeNull();
});
