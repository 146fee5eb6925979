import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('a second account sees trips only after the holder approves', async ({
  page,
  harness,
  rider,
}) => {
  const holder = await harness.signIn();
  const holderCard = await holder.linkNewCard({ walletBalanceCents: 1000 });
  await harness.devConsole.ride(holderCard.number);
  const card = await rider.linkCard(holderCard.number);
  await page.goto(`/cards/${card.id}`);

  await page.getByRole('tab', { name: 'Trips' }).click();
  await page.getByRole('button', { name: 'Ask the holder' }).click();
  await expect(page.getByText('Waiting for the holder')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(0);

  const [link] = (await holder.get(`/cards/${holderCard.id}/links`)).body;
  await holder.patch(`/cards/${holderCard.id}/links/${link.id}`, { role: 'approved' });
  await page.getByRole('button', { name: 'Refresh', exact: true }).click();
  await expect(page.getByRole('listitem')).toHaveText([/-€1\.40/]);
});

test('the holder approves and revokes access', async ({ page, harness, rider }) => {
  const card = await rider.linkNewCard();
  const otherRider = await harness.signIn();
  const otherCard = await otherRider.linkCard(card.number);
  const getTripsStatus = async () => (await otherRider.get(`/cards/${otherCard.id}/trips`)).status;
  await otherRider.post(`/cards/${otherCard.id}/access-request`, {});
  await page.goto('/notifications');
  await page.getByRole('button', { name: /Someone asks to see your trips/ }).click();
  await page.getByRole('button', { name: 'See who has this card' }).click();

  const linkPanel = page.getByRole('group', { name: otherRider.email });
  await expect(linkPanel).toContainText('Asks to see trips');
  await expectAccessible(page);
  await linkPanel.getByRole('button', { name: 'Approve access' }).click();
  await expect(linkPanel).toContainText('Sees balance and trips');
  expect(await getTripsStatus()).toBe(200);

  await linkPanel.getByRole('button', { name: 'Revoke access' }).click();
  await expect(linkPanel).toContainText('Sees balance only');
  expect(await getTripsStatus()).toBe(403);
});

test('the holder removes another account', async ({ page, harness, rider }) => {
  const card = await rider.linkNewCard();
  const otherRider = await harness.signIn();
  await otherRider.linkCard(card.number);
  await page.goto(`/cards/${card.id}/sharing`);

  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('button', { name: 'Remove account' }).click();

  await expect(page.getByText('Only you have this card')).toBeVisible();
  expect((await otherRider.get('/cards')).body).toEqual([]);
});

test('the holder hands the card over', async ({ page, harness, rider }) => {
  const card = await rider.linkNewCard();
  const otherRider = await harness.signIn();
  const otherCard = await otherRider.linkCard(card.number);
  await page.goto(`/cards/${card.id}/sharing`);

  await page.getByRole('button', { name: 'Make holder' }).click();
  await page.getByRole('button', { name: 'Hand over' }).click();

  await expect(page.getByText('Another account holds this card')).toBeVisible();
  expect((await otherRider.getCard(otherCard.id)).role).toBe('holder');
});
