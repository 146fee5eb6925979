import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { signIn } from './support/backend';
import { setAirplaneMode } from './support/network';
import { closeApp, renderApp } from './support/renderApp';

test('acceptance check 11: Offline', async () => {
  const rider = await signIn();
  await rider.linkNewCard({ walletBalanceCents: 300 });
  const { storage } = await renderApp({ rider });
  await screen.findByText('About 2 rides');
  await closeApp();

  setAirplaneMode(true);
  await renderApp({ storage });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('€3.00')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Offline. This device has no connection.',
    { queue: true },
  );
  expect(screen.getByText(/Last updated: .*\d\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Top up/ })).toBeDisabled();

  await act(async () => setAirplaneMode(false));
  await waitFor(() => expect(screen.getByRole('button', { name: /^Top up/ })).toBeEnabled());
});
