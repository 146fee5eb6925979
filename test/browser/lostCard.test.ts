import { enableAutoRecharge } from '../support/scenarios';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('a lost card is not charged until it is found', async ({ page, harness, rider }) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 800 });
  const getCapturedCents = async () =>
    (await harness.devConsole.getBooks(card.number)).capturedCents;
  await enableAutoRecharge(rider, card);
  await page.goto(`/cards/${card.id}`);
  await page.getByRole('button', { name: 'Lost card' }).click();

  await harness.devConsole.setFaults({ cardSystem: 'down' });
  await page.getByRole('button', { name: 'Report lost' }).click();
  await expect(page.getByRole('button', { name: 'Found it' })).toBeVisible();
  await harness.devConsole.setFaults({});
  await harness.devConsole.ride(card.number, 700);
  await harness.devConsole.advanceClock(10);
  expect(await getCapturedCents()).toBe(0);

  await page.getByRole('button', { name: 'Found it' }).click();
  await page.getByRole('button', { name: 'Mark as found' }).click();
  await expect.poll(getCapturedCents).toBe(1000);
});

test('the waiting top-ups of a lost card can be refunded', async ({ page, harness, rider }) => {
  const card = await rider.linkNewCard();
  await rider.buyTopUp(card);
  await page.goto(`/cards/${card.id}/lost`);
  await expect(page.getByRole('button', { name: /^Call / })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Report lost' }).click();
  await page.getByRole('button', { name: 'Cancel for a refund' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Get your money back')).toBeHidden();
  await expect
    .poll(() => harness.devConsole.getBooks(card.number))
    .toEqual({ capturedCents: 1000, refundedCents: 1000, loadedCents: 0 });
});
