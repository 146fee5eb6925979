import type { Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  completeCheckoutPage,
  dropReplies,
  expectHeading,
  getButton,
  getVisibleText,
  openWalletReview,
  pressPay,
} from './support/purchaseSteps';

const PURCHASE_URL = '**/api/topups';

function recordIdempotencyKeys(page: Page) {
  const keys: string[] = [];
  page.context().on('request', (request) => {
    if (request.url().endsWith('/api/topups') && request.method() === 'POST')
      keys.push(request.postDataJSON().idempotencyKey);
  });
  return keys;
}

test('a purchase whose reply is lost is resent with the same key and charged once', async ({
  page,
  harness,
  rider,
}) => {
  const card = await rider.linkNewCard();
  await rider.savePaymentMethod();
  const keys = recordIdempotencyKeys(page);
  await dropReplies(page, PURCHASE_URL, { times: 1 });
  await openWalletReview(page, card);
  await pressPay(page);

  await expectHeading(page, 'Confirming your purchase');
  await expectHeading(page, 'Top-up confirmed');
  expect(keys).toEqual([keys[0], keys[0]]);
  expect(await harness.devConsole.getBooks(card.number)).toMatchObject({ capturedCents: 1000 });
});

test('a purchase cut off by closing the app is picked up on reopening', async ({
  page,
  context,
  harness,
  rider,
}) => {
  const card = await rider.linkNewCard();
  await rider.savePaymentMethod();
  const keys = recordIdempotencyKeys(page);
  await dropReplies(page, PURCHASE_URL);
  await openWalletReview(page, card);
  const lostReply = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await pressPay(page);
  await lostReply;
  await page.close();

  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/');
  await expectHeading(reopenedPage, 'Top-up confirmed');
  expect(keys.length).toBeGreaterThan(1);
  expect(new Set(keys).size).toBe(1);
  expect(await harness.devConsole.getBooks(card.number)).toMatchObject({ capturedCents: 1000 });
});

test('a payment during a gateway outage stays open and is charged once afterwards', async ({
  page,
  harness,
  rider,
}) => {
  const card = await rider.linkNewCard();
  await rider.savePaymentMethod();
  await openWalletReview(page, card);
  await harness.devConsole.setFaults({ payments: 'down' });
  await pressPay(page);
  await expectHeading(page, 'Confirming your payment');

  await harness.devConsole.setFaults({});
  await expectHeading(page, 'Top-up confirmed');
  expect(await harness.devConsole.getBooks(card.number)).toMatchObject({ capturedCents: 1000 });
});

test('with the card system down, the review says so and can be sent again', async ({
  page,
  harness,
  rider,
}) => {
  const card = await rider.linkNewCard();
  await rider.savePaymentMethod();
  await openWalletReview(page, card);
  await harness.devConsole.setFaults({ cardSystem: 'down' });
  await pressPay(page);
  await expect(page.getByRole('alert')).toContainText('The operator’s card system isn’t answering');

  await harness.devConsole.setFaults({});
  await pressPay(page);
  await expectHeading(page, 'Top-up confirmed');
  expect(await harness.devConsole.getBooks(card.number)).toMatchObject({ capturedCents: 1000 });
});

test('a double tap on Pay sends one purchase', async ({ page, harness, rider }) => {
  const card = await rider.linkNewCard();
  await rider.savePaymentMethod();
  const keys = recordIdempotencyKeys(page);
  await openWalletReview(page, card);
  await expect(getButton(page, 'Pay €10.00')).toBeEnabled();

  // Both clicks arrive before React can render again.
  await getButton(page, 'Pay €10.00').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expectHeading(page, 'Top-up confirmed');
  expect(keys).toHaveLength(1);
  expect(await harness.devConsole.getBooks(card.number)).toMatchObject({ capturedCents: 1000 });
});

test('a double tap on Continue stops at the review', async ({ page, rider }) => {
  const card = await rider.linkNewCard();
  await rider.savePaymentMethod();
  await page.clock.install();
  await page.goto(`/cards/${card.id}/top-up`);
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('radio', { name: 'NFC' })).toBeVisible();

  // With the clock paused, the gap between the two clicks does not depend on the machine's load.
  await page.clock.pauseAt(Date.now() + 5_000);
  await getButton(page, 'Continue').dblclick();
  await page.clock.resume();

  await expect(getButton(page, 'Pay €10.00')).toBeEnabled();
  expect((await rider.get('/topups')).body).toEqual([]);
});

test('a checkout that the rider left is resumed from My Cards', async ({ page, rider }) => {
  await openWalletReview(page, await rider.linkNewCard({ alias: 'Ana' }));
  await pressPay(page);
  await expectHeading(page, 'Test checkout');
  await page.goBack();
  await expectHeading(page, 'Waiting for your payment');
  await getButton(page, 'Back').click();

  await expect(
    getVisibleText(page, 'Your €10.00 top-up for Ana is waiting for payment.'),
  ).toBeVisible();
  await getButton(page, 'Resume').click();
  await getButton(page, 'Resume payment').click();
  await completeCheckoutPage(page);
  await expectHeading(page, 'Top-up confirmed');
  expect((await rider.get('/topups')).body).toMatchObject([{ state: 'pending_card' }]);
});

test('an unpaid purchase is shown before another starts, and can be cancelled', async ({
  page,
  rider,
}) => {
  const card = await rider.linkNewCard();
  const { body: unpaidTopUp } = await rider.startTopUp(card);
  await page.goto(`/cards/${card.id}/top-up`);
  await expectHeading(page, 'Finish this one first?');
  await expectAccessible(page);

  await getButton(page, 'Cancel top-up').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(page.getByRole('radiogroup', { name: 'Amount' })).toBeVisible();
  expect(await rider.getTopUp(unpaidTopUp.id)).toMatchObject({
    state: 'failed',
    failureReason: 'cancelled',
  });
});
