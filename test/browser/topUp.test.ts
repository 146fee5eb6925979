import type { Locator, Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  completeCheckoutPage,
  continueToReview,
  expectHeading,
  getButton,
  getVisibleText,
  openWalletReview,
  pressPay,
} from './support/purchaseSteps';

const MAX_TAB_COUNT = 30;

async function pressByKeyboard(page: Page, control: Locator, key = 'Enter') {
  await expect(control).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element.matches(':focus'))) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await page.keyboard.press(key);
}

test('acceptance check 5: Online wallet top-up', async ({ page, rider }) => {
  await rider.linkNewCard({ walletBalanceCents: 300, alias: 'Ana' });
  await page.goto('/');
  await getButton(page, 'Top up Ana').click();
  await page.getByRole('radio', { name: '€10' }).click();
  await continueToReview(page);
  await expectAccessible(page);
  await pressPay(page);
  await completeCheckoutPage(page);

  await expect(getVisibleText(page, 'It will be ready in about an hour')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'View receipt').click();
  await expect(getVisibleText(page, 'Pending on card')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Ana/)).toContainText('€3.00');
  await expect(getVisibleText(page, '€10.00 pending')).toBeVisible();
  await expect(getVisibleText(page, 'applies on next bus use, about 1 h')).toBeVisible();
  expect((await rider.get('/topups')).body).toMatchObject([
    { state: 'pending_card', amountCents: 1000 },
  ]);
});

test('an amount that breaks a rule is refused with its cause', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 10_050 });
  await rider.buyTopUp(card);
  await page.goto(`/cards/${card.id}/top-up`);

  for (const [text, message] of Object.entries({
    '10,50': 'Enter whole euros, with no cents.',
    '4': 'The minimum top-up is €5.',
    '101': 'The maximum top-up is €100.',
    '40': 'You can add up to €39.',
  })) {
    await page.getByLabel('Custom amount').fill(text);
    await getButton(page, 'Continue').click();
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await page.getByLabel('Custom amount').fill('39,00 €');
  await continueToReview(page);
  await expect(getButton(page, 'Pay €39.00')).toBeEnabled();
});

test('a declined payment charges nothing and can be retried with the same amount', async ({
  page,
  harness,
  rider,
}) => {
  const card = await rider.linkNewCard();
  await page.goto(`/cards/${card.id}/top-up`);
  await page.getByLabel('Custom amount').fill('17');
  await continueToReview(page);
  await pressPay(page);
  await completeCheckoutPage(page, 'Decline');

  await expect(
    getVisibleText(page, 'Your bank declined the payment. You weren’t charged.'),
  ).toBeVisible();
  await getButton(page, 'Try again').click();
  await pressPay(page);
  await completeCheckoutPage(page);
  await expectHeading(page, 'Top-up confirmed');
  expect(await harness.devConsole.getBooks(card.number)).toMatchObject({ capturedCents: 1700 });
});

test('an order that the operator refuses is shown as refunded', async ({
  page,
  harness,
  rider,
}) => {
  const card = await rider.linkNewCard();
  await rider.savePaymentMethod();
  await harness.devConsole.setFaults({ cardSystem: 'refuse' });
  await openWalletReview(page, card);
  await pressPay(page);

  await expectHeading(page, '€10.00 returned to you');
  expect(await harness.devConsole.getBooks(card.number)).toEqual({
    capturedCents: 1000,
    refundedCents: 1000,
    loadedCents: 0,
  });
});

test('topping up again takes two taps', async ({ page, harness, rider }) => {
  const card = await rider.linkNewCard({ alias: 'Ana' });
  await rider.buyTopUp(card, { amountCents: 1500, savePaymentMethod: true });
  await page.goto('/');

  await page.getByRole('button', { name: '€15 again' }).click();
  await getButton(page, 'Pay €15.00').click();

  await expectHeading(page, 'Top-up confirmed');
  expect(await harness.devConsole.getBooks(card.number)).toMatchObject({ capturedCents: 3000 });
});

test('a card that is reported lost shows a warning before paying', async ({ page, rider }) => {
  const card = await rider.linkNewCard();
  await rider.put(`/cards/${card.id}/lost`);
  await openWalletReview(page, card);

  await expect(getVisibleText(page, 'This card is reported lost')).toBeVisible();
});

test('a whole purchase works by keyboard alone', async ({ page, rider }) => {
  await rider.linkNewCard({ alias: 'Ana' });
  await page.goto('/');

  await pressByKeyboard(page, getButton(page, 'Top up Ana'));
  await pressByKeyboard(page, page.getByRole('radio', { name: '€20' }), 'Space');
  await pressByKeyboard(page, getButton(page, 'Continue'));
  await pressByKeyboard(page, page.getByRole('radio', { name: 'Online' }), 'Space');
  await pressByKeyboard(page, getButton(page, 'Continue'));
  await pressByKeyboard(page, page.getByRole('checkbox', { name: 'Save this bank card' }), 'Space');
  await pressByKeyboard(page, getButton(page, 'Pay €20.00'));
  await expectHeading(page, 'Test checkout');
  await pressByKeyboard(page, getButton(page, 'Pay €20.00'));
  await pressByKeyboard(page, getButton(page, 'Done'));

  await expect(getVisibleText(page, '€20.00 pending')).toBeVisible();
  expect((await rider.get('/me/payment-methods')).body).toMatchObject([{ last4: '4242' }]);
});

test('reloading the result logs no error', async ({ page, rider }) => {
  const topUp = await rider.buyTopUp(await rider.linkNewCard());
  // Any locator would count as a user gesture, so the page first loads undisturbed.
  const cardsResponse = page.waitForResponse('**/api/cards');
  await page.goto(`/purchases/${topUp.id}`);
  await cardsResponse;

  await expectHeading(page, 'Top-up confirmed');
});
