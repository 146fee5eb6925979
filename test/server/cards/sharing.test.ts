import { expect, test } from 'vitest';
import {
  createCardHolder,
  createSharedCard,
  enableAutoRecharge,
  listNoticesOfKind,
} from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();

function setRole({ holder, card, otherCard }, role) {
  return holder.patch(`/cards/${card.id}/links/${otherCard.id}`, { role });
}

test('the holder reads the last 6 trips', async () => {
  const { rider, card } = await createCardHolder(harness, { walletBalanceCents: 5000 });
  for (let fareCents = 1; fareCents <= 8; fareCents++)
    await harness.devConsole.ride(card.number, fareCents);
  const { body: trips } = await rider.get(`/cards/${card.id}/trips`);
  expect(trips.map((trip) => trip.fareCents)).toEqual([8, 7, 6, 5, 4, 3]);
});

test('the holder reads the last 3 card top-ups', async () => {
  const { rider, card } = await createCardHolder(harness);
  for (const amountCents of [500, 600, 700, 800])
    await harness.devConsole.loadAtKiosk(card.number, amountCents);
  const { body: loads } = await rider.get(`/cards/${card.id}/card-topups`);
  expect(loads.map((load) => load.amountCents)).toEqual([800, 700, 600]);
});

test('a card that is not physical has no history', async () => {
  const { rider, card } = await createCardHolder(harness, { isPhysical: false });
  expect((await rider.get(`/cards/${card.id}/trips`)).body.code).toBe('card_not_physical');
});

test.each(['trips', 'card-topups'])(
  'a second account gets 403 for %s, whatever its linkMethod',
  async (path) => {
    const { card } = await createCardHolder(harness);
    const other = await harness.signIn();
    const { body } = await other.post('/cards', { number: card.number, linkMethod: 'nfc' });
    expect((await other.get(`/cards/${body.id}/${path}`)).status).toBe(403);
  },
);

test('the holder is told of a later link', async () => {
  const { holder } = await createSharedCard(harness);
  expect(await listNoticesOfKind(holder, 'card_linked_by_other')).toHaveLength(1);
});

test('each account sees a pending amount, and only the payer its id', async () => {
  const { holder, card, other, otherCard } = await createSharedCard(harness);
  const topUp = await other.buyTopUp(otherCard);
  expect((await holder.getCard(card.id)).pendingTopUps).toMatchObject([
    { id: null, amountCents: 1000 },
  ]);
  expect((await other.getCard(otherCard.id)).pendingTopUps).toMatchObject([{ id: topUp.id }]);
});

test('a repeated access request notifies the holder once', async () => {
  const { holder, card, other, otherCard } = await createSharedCard(harness);
  await other.post(`/cards/${otherCard.id}/access-request`);
  await other.post(`/cards/${otherCard.id}/access-request`);
  expect(await listNoticesOfKind(holder, 'access_requested')).toHaveLength(1);
  expect((await holder.get(`/cards/${card.id}/links`)).body).toMatchObject([
    { email: other.email, role: 'requested' },
  ]);
});

test('approval grants access to trips until it is revoked', async () => {
  const shared = await createSharedCard(harness);
  const tripsPath = `/cards/${shared.otherCard.id}/trips`;
  await setRole(shared, 'approved');
  expect((await shared.other.get(tripsPath)).status).toBe(200);
  await setRole(shared, 'linked');
  expect((await shared.other.get(tripsPath)).status).toBe(403);
});

test('an account cannot approve itself', async () => {
  const { other, otherCard } = await createSharedCard(harness);
  expect((await setRole({ holder: other, card: otherCard, otherCard }, 'approved')).status).toBe(
    403,
  );
});

test('handing the card over leaves the former holder approved', async () => {
  const shared = await createSharedCard(harness);
  await setRole(shared, 'holder');
  expect((await shared.other.getCard(shared.otherCard.id)).role).toBe('holder');
  expect((await shared.holder.getCard(shared.card.id)).role).toBe('approved');
});

test('an approved account succeeds a holder who unlinks', async () => {
  const shared = await createSharedCard(harness);
  await setRole(shared, 'approved');
  await shared.holder.delete(`/cards/${shared.card.id}`);
  expect((await shared.other.getCard(shared.otherCard.id)).role).toBe('holder');
});

test('while unapproved links remain, only the former holder can regain the role', async () => {
  const { holder, card, other, otherCard } = await createSharedCard(harness);
  await holder.delete(`/cards/${card.id}`);
  const thirdRider = await harness.signIn();
  expect((await other.getCard(otherCard.id)).role).toBe('linked');
  expect((await thirdRider.linkCard(card.number)).role).toBe('linked');
  expect((await holder.linkCard(card.number)).role).toBe('holder');
});

test('removing the link of another account ends its rule', async () => {
  const { holder, card, other, otherCard } = await createSharedCard(harness, {
    walletBalanceCents: 900,
  });
  await enableAutoRecharge(other, otherCard);
  await holder.delete(`/cards/${card.id}/links/${otherCard.id}`);
  await harness.devConsole.ride(card.number, 800);
  await harness.devConsole.advanceClock(15);
  expect((await harness.devConsole.getBooks(card.number)).capturedCents).toBe(0);
});

test('removing the link of another account cancels its unpaid checkout', async () => {
  const { holder, card, other, otherCard } = await createSharedCard(harness);
  const { body: topUp } = await other.startTopUp(otherCard);
  await holder.delete(`/cards/${card.id}/links/${otherCard.id}`);
  await harness.devConsole.advanceClock(0);
  expect(await other.getTopUp(topUp.id)).toMatchObject({
    state: 'failed',
    failureReason: 'cancelled',
  });
});
