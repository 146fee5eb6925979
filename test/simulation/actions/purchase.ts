import { randomUUID } from 'node:crypto';
import type { BankCardId } from '../../../dev/payments/bankCards';
import type { TopUp, TopUpRequest } from '../../../domain/schemas/topUps';
import { checkPassEligibility } from '../../../domain/topUpRules';
import { HOUR_MS } from '../../../server/time';
import { pickPaymentMethodId, sendRequest, type Link, type Rider } from '../rider';
import { checkInvariant } from '../violation';
import type { World } from '../world';
import { rideBus } from './operatorActions';
import { tapCard } from './tapCard';

const MAX_SEND_ATTEMPTS = 3;
const MAX_TAP_ATTEMPTS = 2;

const BANK_CARD_WEIGHTS: [BankCardId, number][] = [
  ['visa', 10],
  ['mastercard', 10],
  ['expiring', 1],
  ['declines_later', 1],
  ['authenticates_later', 1],
];

async function pickProduct({ cardControls, random }: World, cardNumber: string) {
  const card = await cardControls.getCard(cardNumber);
  const products = cardControls.listProducts();
  return random.pickItem(products.filter((product) => !checkPassEligibility(card, product)));
}

async function drawRequest(world: World, rider: Rider, link: Link): Promise<TopUpRequest> {
  const { random } = world;
  const product = random.drawBoolean(0.08) ? await pickProduct(world, link.number) : undefined;
  const maxEuros = random.drawBoolean(0.1) ? 100 : 12;
  return {
    cardId: link.id,
    kind: product ? 'pass' : 'wallet',
    passProductId: product?.id,
    amountCents: product?.priceCents ?? 100 * random.drawInteger(5, maxEuros),
    channel: random.drawBoolean(0.3) ? 'nfc' : 'online',
    idempotencyKey: randomUUID(),
    paymentMethodId: random.drawBoolean(0.5) ? await pickPaymentMethodId(world, rider) : undefined,
    savePaymentMethod: random.drawBoolean(0.5),
  };
}

/** Resends the same key after an unknown outcome, as the app does, until the rider closes it. */
async function sendPurchase(world: World, rider: Rider, request: TopUpRequest) {
  for (let attempt = 0; attempt < MAX_SEND_ATTEMPTS; attempt++) {
    const { status, body } = await sendRequest(world, rider, 'POST', '/topups', request);
    if (status === 200) {
      const firstId = world.topUpIdsByKey.get(request.idempotencyKey) ?? body.id;
      checkInvariant(1, body.id === firstId, 'a key returned two top-ups', { firstId, body });
      world.topUpIdsByKey.set(request.idempotencyKey, firstId);
      return body as TopUp;
    }
    if (status < 500) break;
    await world.scheduler.waitForTicks(world.random.drawInteger(0, 10));
  }
  return null;
}

/** The rider may return to the page long after the purchase was cancelled or has expired. */
async function visitCheckout(world: World, topUp: TopUp, checkoutUrl: string) {
  const { paymentControls, random, scheduler, trace } = world;
  if (random.drawBoolean(0.05)) return;
  await scheduler.waitForTicks(random.drawInteger(0, random.drawBoolean(0.1) ? 60 : 2));
  const outcome = random.drawBoolean(0.94) ? 'pay' : 'decline';
  const bankCardId = random.pickWeighted(BANK_CARD_WEIGHTS);
  const status = await paymentControls.completeCheckout(checkoutUrl, outcome, bankCardId);
  trace.recordEvent(`checkout ${status}`, topUp.id);
}

export function cancelTopUp(world: World, rider: Rider, topUpId: string) {
  return sendRequest(world, rider, 'POST', `/topups/${topUpId}/cancel`);
}

async function writeOverNfc(world: World, rider: Rider, topUp: TopUp) {
  for (let attempt = 0; attempt < MAX_TAP_ATTEMPTS; attempt++) {
    if ((await tapCard(world, rider, topUp.cardNumber, topUp.id)) === 'applied') return;
  }
  if (world.random.drawBoolean(0.5)) await cancelTopUp(world, rider, topUp.id);
}

/** Starts a bus ride, a cancellation and two NFC collections of one order close together. */
async function raceForOrder(world: World, rider: Rider, topUp: TopUp) {
  const { random, scheduler } = world;
  await world.clock.advance(HOUR_MS);
  const collect = () => tapCard(world, rider, topUp.cardNumber, topUp.id);
  const tasks = [
    () => rideBus(world, topUp.cardNumber),
    () => cancelTopUp(world, rider, topUp.id),
    collect,
    collect,
  ];
  for (const task of tasks) {
    if (random.drawBoolean(0.7)) scheduler.spawnTask(task, random.drawInteger(0, 4));
  }
}

export async function buyTopUp(world: World, rider: Rider, link: Link) {
  const { random, scheduler } = world;
  const request = await drawRequest(world, rider, link);
  if (random.drawBoolean(0.1)) {
    scheduler.spawnTask(() => sendPurchase(world, rider, request), random.drawInteger(0, 3));
  }
  const topUp = await sendPurchase(world, rider, request);
  if (!topUp) return;

  if (random.drawBoolean(0.08)) {
    scheduler.spawnTask(() => cancelTopUp(world, rider, topUp.id), random.drawInteger(0, 8));
  }
  if (topUp.checkoutUrl) await visitCheckout(world, topUp, topUp.checkoutUrl);
  const isAppClosed = random.drawBoolean(0.1);
  if (isAppClosed) return;

  if (topUp.state === 'pending_payment') {
    await sendRequest(world, rider, 'GET', `/topups/${topUp.id}`);
  }
  if (topUp.channel === 'nfc') await writeOverNfc(world, rider, topUp);
  else if (random.drawBoolean(0.06)) await raceForOrder(world, rider, topUp);
}
