import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Keyboard } from 'react-native';

import { devConsole, signIn } from './support/backend';
import { pressControl } from './support/pressControl';
import { renderApp } from './support/renderApp';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual<object>('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

test('Card Detail lists the trips of a physical card', async () => {
  const rider = await signIn();
  const card = await rider.linkNewCard({ walletBalanceCents: 1000 });
  await devConsole.ride(card.number, 140);
  await renderApp({ rider, path: `/cards/${card.id}` });

  await pressControl('tab', 'Trips');

  expect(await screen.findByText('-€1.40')).toBeTruthy();
});

test('an auto-recharge rule is saved with a method added in the in-app browser', async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (checkoutUrl, returnUrl) => {
    await devConsole.completeCheckout(checkoutUrl);
    return { type: 'success', url: returnUrl! };
  });
  const rider = await signIn();
  const card = await rider.linkNewCard({ walletBalanceCents: 2000 });
  await renderApp({ rider, path: `/cards/${card.id}/auto-recharge` });

  await pressControl('switch', 'Auto-recharge');
  fireEvent.changeText(screen.getByLabelText('Top up by'), '25');
  await pressControl('button', 'Add a payment method');
  await screen.findByRole('radio', { name: /^Visa/, checked: true });
  await pressControl('button', 'Save');

  await screen.findByRole('button', { name: 'Auto-recharge, On' });
  const { body: rule } = await waitFor(() => rider.get(`/cards/${card.id}/auto-recharge`));
  expect(rule.topUpCents).toBe(2500);
});

test('a press outside a dialog closes the keyboard and keeps the typed text', async () => {
  const rider = await signIn();
  await renderApp({ rider, path: `/cards/${(await rider.linkNewCard()).id}` });
  await pressControl('button', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Alias'), 'Leo');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

  fireEvent(screen.getByTestId('dialog-scrim'), 'responderRelease');

  expect(screen.getByDisplayValue('Leo')).toBeOnTheScreen();
});

test.each([
  ['pass-renewal', 'Every 30 days'],
  ['sharing', 'Only you have this card'],
  ['lost', 'Report lost'],
  ['read', 'Hold your card to the phone'],
  ['unknown', 'This page doesn’t exist'],
])('the %s screen renders', async (route, expectedText) => {
  const rider = await signIn();
  const card = await rider.linkNewCard({
    isPersonalised: true,
    passProductId: 'monthly-general',
    passExpiry: '2099-01-01',
  });

  await renderApp({ rider, path: `/cards/${card.id}/${route}` });

  expect(await screen.findByText(expectedText)).toBeTruthy();
});
