import { DAY_MINUTES } from '../support/scenarios';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { linkCardWithPass } from './support/passCard';

test('a pass is renewed before it ends and shows as queued', async ({ page, harness, rider }) => {
  const card = await linkCardWithPass(harness, rider, 4);
  await rider.savePaymentMethod();
  await page.goto(`/cards/${card.id}`);
  await page.getByRole('button', { name: 'Pass renewal, Off' }).click();
  await page.getByRole('switch', { name: 'Pass renewal' }).click();
  await expect(
    page.getByText(/we’ll charge €40 to Visa ••••\s4242.*The next charge is on/),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Pass renewal, On' })).toBeVisible();

  await harness.devConsole.advanceClock(DAY_MINUTES + 60);
  await harness.devConsole.advanceClock(61);
  await harness.devConsole.ride(card.number);
  await page.getByRole('button', { name: 'Refresh', exact: true }).click();

  await expect(page.getByText(/^Next: /)).toBeVisible();
  expect((await harness.devConsole.getBooks(card.number)).capturedCents).toBe(4000);
});

test('a changed price is charged only after the rider accepts it', async ({
  page,
  harness,
  rider,
}) => {
  const card = await linkCardWithPass(harness, rider, 4);
  const getCapturedCents = async () =>
    (await harness.devConsole.getBooks(card.number)).capturedCents;
  await rider.put(`/cards/${card.id}/pass-renewal`, {
    enabled: true,
    passProductId: card.passProductId,
    priceCents: 4000,
    paymentMethodId: (await rider.savePaymentMethod()).id,
  });
  await harness.devConsole.setProductPrice('monthly-general', 4500);
  await harness.devConsole.advanceClock(DAY_MINUTES + 60);
  await page.goto(`/cards/${card.id}`);

  await page.getByRole('button', { name: 'Review pass renewal' }).click();
  await expect(page.getByText('You agreed to €40, and it now costs €45.')).toBeVisible();
  expect(await getCapturedCents()).toBe(0);

  await page.getByRole('button', { name: 'Save and pay €45 now' }).click();
  await expect.poll(getCapturedCents).toBe(4500);
});
