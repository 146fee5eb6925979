import assert from 'node:assert/strict';
import type { Card } from '../../../domain/schemas/cards';
import { createRider, pickPaymentMethodId, sendRequest, type Link, type Rider } from '../rider';
import type { World } from '../world';
import { cancelTopUp } from './purchase';
import { tapCard } from './tapCard';

const MAX_LINKS_PER_RIDER = 3;

export async function unlinkCard(world: World, rider: Rider, link: Link) {
  await sendRequest(world, rider, 'DELETE', `/cards/${link.id}`);
  rider.links = rider.links.filter(({ id }) => id !== link.id);
}

/** Riders pick from one list of cards, so many cards are shared. */
export async function linkCard(world: World, rider: Rider) {
  const { number } = world.random.pickItem(world.cardsInUse)!;
  const { status, body } = await sendRequest(world, rider, 'POST', '/cards', { number });
  if (status === 200) rider.links.push({ id: body.id, number });
  if (rider.links.length > MAX_LINKS_PER_RIDER) await unlinkCard(world, rider, rider.links[0]!);
}

export async function addRider(world: World) {
  const rider = await createRider(world);
  world.riders.push(rider);
  await linkCard(world, rider);
  await linkCard(world, rider);
}

export async function replaceAccount(world: World, rider: Rider) {
  const { status } = await sendRequest(world, rider, 'DELETE', '/me');
  assert.equal(status, 204, `DELETE /me returned ${status}`);
  rider.isDeleted = true;
  world.riders = world.riders.filter((other) => other !== rider);
  await addRider(world);
}

export function syncCards(world: World, rider: Rider) {
  return sendRequest(world, rider, 'POST', '/cards/sync');
}

export function readCard(world: World, rider: Rider, link: Link) {
  return tapCard(world, rider, link.number);
}

export async function saveAutoRecharge(world: World, rider: Rider, link: Link) {
  const { random } = world;
  const topUpCents = 100 * random.drawInteger(5, 30);
  await sendRequest(world, rider, 'PUT', `/cards/${link.id}/auto-recharge`, {
    enabled: random.drawBoolean(0.9),
    thresholdCents: 100 * random.drawInteger(1, 60),
    topUpCents,
    monthlyLimitCents: random.drawBoolean(0.4) ? topUpCents * random.drawInteger(1, 3) : null,
    paymentMethodId: await pickPaymentMethodId(world, rider),
  });
}

/** The weekly pass, as it is renewed most often. */
export async function savePassRenewal(world: World, rider: Rider, link: Link) {
  const product = world.cardControls.listProducts().find(({ id }) => id === 'weekly-general')!;
  await sendRequest(world, rider, 'PUT', `/cards/${link.id}/pass-renewal`, {
    enabled: world.random.drawBoolean(0.9),
    passProductId: product.id,
    priceCents: product.priceCents,
    paymentMethodId: await pickPaymentMethodId(world, rider),
  });
}

export async function removePaymentMethod(world: World, rider: Rider) {
  const id = await pickPaymentMethodId(world, rider);
  if (id) await sendRequest(world, rider, 'DELETE', `/me/payment-methods/${id}`);
}

/** Reports the card lost, takes back the waiting top-ups, and finds the card later. */
export async function loseCard(world: World, rider: Rider, link: Link) {
  const { status, body } = await sendRequest(world, rider, 'PUT', `/cards/${link.id}/lost`);
  assert(status < 500, `reporting a lost card needs no external call, but returned ${status}`);
  if (status !== 200) return;
  for (const { id } of (body as Card).pendingTopUps) {
    if (id) await cancelTopUp(world, rider, id);
  }
  await world.scheduler.waitForTicks(world.random.drawInteger(1, 150));
  await sendRequest(world, rider, 'DELETE', `/cards/${link.id}/lost`);
}
