import { countDaysBetween } from '../../domain/calendarDate';
import { getLastValidDate } from '../../domain/paymentMethodExpiry';
import { DAY_MINUTES, enableAutoRecharge, getRelativeDate } from '../support/scenarios';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('a method is added on the gateway’s page and made the default', async ({ page, rider }) => {
  await rider.savePaymentMethod('visa');
  await page.goto('/account');
  await page.getByRole('button', { name: 'Payment methods' }).click();

  await page.getByRole('button', { name: 'Add a payment method' }).click();
  await page.getByRole('radio', { name: /^Mastercard/ }).check();
  await page.getByRole('button', { name: 'Save card' }).click();
  await page.getByRole('button', { name: 'Make default' }).click();

  await expect(page.getByRole('group', { name: 'Mastercard •••• 4444' })).toContainText('Default');
  await expect(page.getByRole('group', { name: 'Visa •••• 4242' })).toContainText('Make default');
  await expectAccessible(page);
});

test('a declined set-up says that nothing was saved', async ({ page, rider }) => {
  await page.goto('/settings/payment-methods');

  await page.getByRole('button', { name: 'Add a payment method' }).click();
  await page.getByRole('button', { name: 'Decline' }).click();

  await expect(page.getByRole('main').getByText('No new payment method was saved')).toBeVisible();
  expect((await rider.get('/me/payment-methods')).body).toEqual([]);
});

test('removing a method names the rule that it pauses', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ alias: 'Ana', walletBalanceCents: 2000 });
  await enableAutoRecharge(rider, card);
  await page.goto('/settings/payment-methods');

  await page.getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByRole('dialog')).toContainText('Auto-recharge · Ana');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('No saved payment methods')).toBeVisible();
  expect((await rider.getCard(card.id)).autoRecharge.pauseReason).toBe('payment_method_removed');
});

test('an expiring method gets a reminder and is then marked as expired', async ({
  page,
  harness,
  rider,
}) => {
  const method = await rider.savePaymentMethod('expiring');
  const remainingDayCount = countDaysBetween(
    await getRelativeDate(harness, 0),
    getLastValidDate(method),
  );
  await harness.devConsole.advanceClock((remainingDayCount - 5) * DAY_MINUTES);
  await harness.devConsole.advanceClock(10 * DAY_MINUTES);
  await page.goto('/notifications');

  await page.getByRole('button', { name: 'Your bank card expires soon' }).click();
  await page.getByRole('button', { name: 'Review payment methods' }).click();

  await expect(page.getByRole('group', { name: 'Visa •••• 0069' })).toContainText('Expired');
});
