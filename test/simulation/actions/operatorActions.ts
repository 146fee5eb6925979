import { ControlError } from '../../../dev/stand-in/controlError';
import { addCalendarDays, toCalendarDate } from '../../../domain/calendarDate';
import { computeLuhnDigit } from '../../../domain/cardNumber';
import type { World } from '../world';

export async function issueCard(world: World) {
  const { cardControls, clock, random } = world;
  const today = toCalendarDate(clock.now(), cardControls.getConfig().timeZone);
  const isPersonalised = random.drawBoolean(0.6);
  const hasPass = isPersonalised && random.drawBoolean(0.7);
  // Consecutive, because the server processes cards in the order of their numbers.
  const payload = String(10 ** 10 + world.issuedCards.length);
  const { number, walletBalanceCents } = await cardControls.issueCard({
    number: payload + computeLuhnDigit(payload),
    isPersonalised,
    isPhysical: random.drawBoolean(0.9),
    profileCode: random.pickItem(['general', 'youth', 'senior', 'child'] as const),
    cardExpiry: addCalendarDays(today, random.drawInteger(5, 1000)),
    walletBalanceCents: random.drawInteger(-200, 5000),
    ...(hasPass && {
      passProductId: 'weekly-general',
      passExpiry: addCalendarDays(today, random.drawInteger(0, 6)),
    }),
  });
  const card = { number, externalCents: walletBalanceCents };
  world.issuedCards.push(card);
  world.cardsInUse.push(card);
}

/** One ride stands for many: its fare is up to the whole balance, or a little more. */
export async function rideBus(world: World, cardNumber: string) {
  const card = world.issuedCards.findLast(({ number }) => number === cardNumber)!;
  const { walletBalanceCents } = await world.cardControls.getCard(card.number);
  const fareCents = Math.max(0, walletBalanceCents - world.random.drawInteger(-200, 2000));
  const { status } = await world.cardControls.rideBus(card.number, { fareCents });
  if (status === 'active') card.externalCents -= fareCents;
  world.trace.recordEvent('ride', { number: card.number, fareCents });
}

export async function loadAtKiosk({ cardControls, cardsInUse, random, trace }: World) {
  const card = random.pickItem(cardsInUse)!;
  const amountCents = 100 * random.drawInteger(5, 120);
  try {
    await cardControls.loadAtKiosk(card.number, amountCents);
    card.externalCents += amountCents;
    trace.recordEvent('kiosk', { number: card.number, amountCents });
  } catch (error) {
    // The kiosk refuses an expired card, and an amount over the cap.
    if (!(error instanceof ControlError)) throw error;
  }
}

/** A card is blocked or never used again, and a new one is issued. Its links and rules remain. */
export async function replaceCard(world: World) {
  const card = world.random.pickItem(world.cardsInUse)!;
  world.cardsInUse = world.cardsInUse.filter((other) => other !== card);
  for (const rider of world.riders) {
    rider.links = rider.links.filter(({ number }) => number !== card.number);
  }
  if (world.random.drawBoolean(0.5)) {
    await world.cardControls.updateCard(card.number, { status: 'blocked' });
  }
  await issueCard(world);
}

export async function changePrice({ cardControls, random }: World) {
  const products = cardControls.listProducts().filter(({ priceCents }) => priceCents > 0);
  await cardControls.updateProduct(random.pickItem(products)!.id, {
    priceCents: 50 * random.drawInteger(10, 100),
  });
}

export function publishNotice({ cardControls }: World) {
  return cardControls.publishNotice({ title: 'Line 1 diverted', body: 'Until Friday.' });
}
