import { afterAll, beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { devConsole, signIn } from './support/backend';
import { setAirplaneMode } from './support/network';
import { pressControl } from './support/pressControl';
import { closeApp, renderApp } from './support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual<object>('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

beforeEach(() => void jest.clearAllMocks());
afterAll(async () => void (await devConsole.updatePhone('default', { cardNumber: null })));

/** Opens the review of a €5 top-up for a new card with a €3 balance. */
async function openReview(channelName: RegExp, { hasSavedMethod = false } = {}) {
  const rider = await signIn();
  const card = await rider.linkNewCard({ walletBalanceCents: 300 });
  if (hasSavedMethod) await rider.savePaymentMethod();
  const { storage } = await renderApp({ rider, path: `/cards/${card.id}/top-up` });
  await pressControl('radio', '€5');
  await pressControl('button', 'Continue');
  await pressControl('radio', channelName);
  await pressControl('button', 'Continue');
  return { rider, card, storage };
}

test('acceptance check 8: NFC top-up', async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (checkoutUrl, returnUrl) => {
    await devConsole.completeCheckout(checkoutUrl);
    return { type: 'success', url: returnUrl! };
  });
  const { rider, card } = await openReview(/^NFC/);
  await pressControl('button', 'Pay €5.00');
  await screen.findByText('Hold your card to the phone');

  await act(() => devConsole.updatePhone('default', { cardNumber: card.number }));

  await screen.findByText('Your new balance is €8.00.');
  await waitFor(() => expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]));
  await closeApp();
  expect((await rider.get('/topups')).body).toMatchObject([{ channel: 'nfc', state: 'applied' }]);
});

test('the system back gesture returns to the previous step with its choice', async () => {
  const rider = await signIn();
  await rider.linkNewCard({ alias: 'Ana' });
  await renderApp({ rider });
  await pressControl('button', 'Top up Ana');
  await pressControl('radio', '€20');
  await pressControl('button', 'Continue');

  await act(async () => router.back());

  expect(screen.getByRole('radio', { name: '€20' })).toBeChecked();
});

test('closing the in-app browser leaves the payment to be resumed', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });
  await openReview(/^Online/);
  await pressControl('button', 'Pay €5.00');

  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalledTimes(1));
  expect(await screen.findByRole('button', { name: 'Resume payment' })).toBeTruthy();
  expect(jest.mocked(openAuthSessionAsync).mock.calls[0]?.[1]).toBe('saldika://checkout-return');
});

test('a purchase that never left the phone is sent when the app reopens', async () => {
  const { card, storage } = await openReview(/^Online/, { hasSavedMethod: true });
  const { setItem } = storage.cache;
  jest.spyOn(storage.cache, 'setItem').mockImplementation(async (key, value) => {
    await setItem(key, value);
    if (key.endsWith('.purchase')) setAirplaneMode(true);
  });
  await pressControl('button', 'Pay €5.00');
  await screen.findByText('Offline');
  await closeApp();
  expect(await devConsole.getBooks(card.number)).toMatchObject({ capturedCents: 0 });

  setAirplaneMode(false);
  await renderApp({ storage });

  await screen.findByText('Top-up confirmed');
  await closeApp();
  expect(await devConsole.getBooks(card.number)).toMatchObject({ capturedCents: 500 });
});

test('a purchase that cannot be saved is not sent', async () => {
  const { rider, storage } = await openReview(/^Online/, { hasSavedMethod: true });
  jest.spyOn(storage.cache, 'setItem').mockRejectedValue(new Error('The disk is full.'));
  await pressControl('button', 'Pay €5.00');

  await screen.findByText('This purchase wasn’t made');
  await closeApp();
  expect((await rider.get('/topups')).body).toEqual([]);
});
