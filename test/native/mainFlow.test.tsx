import { expect, jest, test } from '@jest/globals';
import { act, screen, userEvent } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform, RefreshControl } from 'react-native';

import { devConsole } from './support/backend';
import { pressControl } from './support/pressControl';
import { renderApp } from './support/renderApp';

jest.mock('expo-web-browser');

test('a rider signs in, links a card, pays €10 and has it after a ride', async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (checkoutUrl, returnUrl) => {
    await devConsole.completeCheckout(checkoutUrl);
    return { type: 'success', url: returnUrl! };
  });
  const email = `main-flow-${Platform.OS}@example.com`;
  const { number } = await devConsole.issueCard({ walletBalanceCents: 300 });
  await renderApp();

  await pressControl('button', 'Continue with email');
  await userEvent.paste(await screen.findByLabelText('Email address'), email);
  await pressControl('button', 'Send code');
  await userEvent.paste(
    await screen.findByLabelText('Sign-in code'),
    await devConsole.waitForSignInCode(email),
  );

  await pressControl('button', 'Link a card');
  await pressControl('button', /Type the number/);
  await userEvent.paste(await screen.findByLabelText('Card number'), number);
  await pressControl('button', 'Continue');
  await pressControl('button', 'Link card');

  await pressControl('button', /^Top up/);
  await pressControl('radio', '€10');
  await pressControl('button', 'Continue');
  await pressControl('radio', /Online/);
  await pressControl('button', 'Continue');
  await pressControl('button', 'Pay €10.00');
  await screen.findByText('Top-up confirmed');
  await pressControl('button', 'Done');
  expect(await screen.findByText('+€10.00 pending')).toBeOnTheScreen();
  expect(screen.getByText('€3.00')).toBeOnTheScreen();

  await act(async () => {
    await devConsole.advanceClock(61);
    await devConsole.ride(number, 140);
    await screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
  });
  expect(await screen.findByText('€11.60')).toBeOnTheScreen();
  expect(screen.queryByText('+€10.00 pending')).not.toBeOnTheScreen();
});
