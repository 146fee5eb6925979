import type { Page } from '@playwright/test';

import type { Rider } from '../support/rider';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  completeCheckoutPage,
  continueToReview,
  dropReplies,
  expectHeading,
  getButton,
  getVisibleText,
  pressPay,
} from './support/purchaseSteps';

const LOADED_ONCE = { capturedCents: 1000, refundedCents: 0, loadedCents: 1000 };

/** Opens "hold your card" for a paid €10 NFC top-up of a new card with a €3 balance. */
async function openPaidTopUp(page: Page, rider: Rider) {
  const card = await rider.linkNewCard({ walletBalanceCents: 300 });
  const topUp = await rider.buyTopUp(card, { channel: 'nfc' });
  await page.goto(`/purchases/${topUp.id}`);
  await expectHeading(page, 'Hold your card to the phone');
  return card.number;
}

async function expectNewBalance(page: Page, balance: string) {
  await expect(getVisibleText(page, `Your new balance is ${balance}.`)).toBeVisible();
}

test('acceptance check 8: NFC top-up', async ({ page, harness: { devConsole }, rider }) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 300 });
  await page.goto(`/cards/${card.id}/top-up`);
  await page.getByRole('radio', { name: '€5', exact: true }).click();
  await continueToReview(page, 'NFC');
  await pressPay(page);
  await completeCheckoutPage(page);
  await expectHeading(page, 'Hold your card to the phone');
  await expectAccessible(page);

  await devConsole.updatePhone('default', { cardNumber: card.number });

  await expectNewBalance(page, '€8.00');
  expect((await rider.get('/topups')).body).toMatchObject([
    { channel: 'nfc', amountCents: 500, state: 'applied' },
  ]);
});

test('a card pulled away before the commit is loaded by a second tap', async ({
  page,
  harness: { devConsole },
  rider,
}) => {
  const cardNumber = await openPaidTopUp(page, rider);
  await devConsole.updatePhone('default', { cardNumber, removeCardAt: 'before_commit' });
  await expectHeading(page, 'The card moved too soon');

  await getButton(page, 'Tap again').click();
  await devConsole.updatePhone('default', { cardNumber });

  await expectNewBalance(page, '€13.00');
  expect(await devConsole.getBooks(cardNumber)).toEqual(LOADED_ONCE);
});

test('giving up after a failed write refunds the payment', async ({
  page,
  harness: { devConsole },
  rider,
}) => {
  const cardNumber = await openPaidTopUp(page, rider);
  await devConsole.updatePhone('default', { cardNumber, removeCardAt: 'before_commit' });
  await expectHeading(page, 'The card moved too soon');

  await getButton(page, 'Cancel for a refund').click();
  await getButton(page, 'Yes, cancel it').click();

  await expectHeading(page, '€10.00 returned to you');
  expect(await devConsole.getBooks(cardNumber)).toEqual({
    capturedCents: 1000,
    refundedCents: 1000,
    loadedCents: 0,
  });
});

test('a write in doubt offers no refund, and the next tap settles it without a second load', async ({
  page,
  harness: { devConsole },
  rider,
}) => {
  const cardNumber = await openPaidTopUp(page, rider);
  await devConsole.updatePhone('default', { cardNumber, removeCardAt: 'after_commit' });
  await expectHeading(page, 'We need to check the card');
  await expect(getButton(page, 'Cancel for a refund')).toBeHidden();

  await getButton(page, 'Tap again').click();
  await devConsole.updatePhone('default', { cardNumber });

  await expectNewBalance(page, '€13.00');
  expect(await devConsole.getBooks(cardNumber)).toEqual(LOADED_ONCE);
});

test('a step whose reply is lost is resent within the same tap', async ({
  page,
  harness: { devConsole },
  rider,
}) => {
  const cardNumber = await openPaidTopUp(page, rider);
  await dropReplies(page, '**/steps', { times: 1 });
  await devConsole.updatePhone('default', { cardNumber });

  await expectNewBalance(page, '€13.00');
  expect(await devConsole.getBooks(cardNumber)).toEqual(LOADED_ONCE);
});

test('a different card is not written', async ({ page, harness: { devConsole }, rider }) => {
  const otherCard = await devConsole.issueCard();
  await openPaidTopUp(page, rider);
  await devConsole.updatePhone('default', { cardNumber: otherCard.number });

  await expectHeading(page, 'That’s a different card');
  expect(await devConsole.getBooks(otherCard.number)).toMatchObject({ loadedCents: 0 });
  expect((await rider.get('/topups')).body).toMatchObject([{ state: 'paid' }]);
});

test('an online top-up that waits for a bus is collected by NFC', async ({
  page,
  harness: { devConsole },
  rider,
}) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 300 });
  const topUp = await rider.buyTopUp(card);
  await page.goto(`/top-ups/${topUp.id}`);
  await getButton(page, 'Collect now by NFC').click();
  await devConsole.updatePhone('default', { cardNumber: card.number });
  await expectNewBalance(page, '€13.00');

  await devConsole.advanceClock(61);
  await devConsole.ride(card.number);
  expect(await devConsole.getBooks(card.number)).toEqual(LOADED_ONCE);
});

test('a tap refreshes the balance of a card', async ({ page, harness: { devConsole }, rider }) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 300 });
  await page.goto(`/cards/${card.id}/read`);
  await expect(getVisibleText(page, '€3.00')).toBeVisible();
  await devConsole.loadAtKiosk(card.number, 2000);
  await devConsole.updatePhone('default', { cardNumber: card.number });

  await expectHeading(page, 'Card up to date');
  await expect(getVisibleText(page, '€23.00')).toBeVisible();
});

test('with NFC switched off, the method step says how to switch it on', async ({
  page,
  harness: { devConsole },
  rider,
}) => {
  const card = await rider.linkNewCard();
  await devConsole.updatePhone('default', { nfc: 'off' });
  await page.goto(`/cards/${card.id}/top-up`);
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'NFC' }).click();

  await expect(getVisibleText(page, 'NFC is switched off')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await expectAccessible(page);
  await getButton(page, 'Open NFC settings').click();
  await expect(getButton(page, 'Continue')).toBeEnabled();
});

test('a card that is not physical is offered only the online method', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ model: 'qr', isPhysical: false });
  await page.goto(`/cards/${card.id}/top-up`);
  await expect(getButton(page, 'Continue')).toBeEnabled();
  const readerReply = page.waitForResponse('**/phones/default');
  await getButton(page, 'Continue').click();
  await (await readerReply).finished();

  await expect(page.getByRole('radio')).toHaveText([/Online/]);
});
