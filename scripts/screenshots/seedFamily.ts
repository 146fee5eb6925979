import type { Card } from '../../domain/schemas/cards';
import type { TopUp } from '../../domain/schemas/topUps';
import { toZonedInstant } from '../../server/time';
import { getSuccessBody } from '../../test/support/apiClient';
import { enableAutoRecharge, getRelativeDate } from '../../test/support/scenarios';
import type { TestBackend } from '../../test/support/testBackend';

const MINUTE_MS = 60_000;

interface Family {
  email: string;
  childCard: Card;
  pendingTopUp: TopUp;
}

/** Gives one account three cards and three days of rides and top-ups. Advances the backend's clock. */
export async function seedFamily(harness: TestBackend): Promise<Family> {
  const { devConsole } = harness;

  async function advanceToNextDay(hour: number, minute: number): Promise<void> {
    const instant = toZonedInstant(await getRelativeDate(harness, 1), hour, 'Europe/Madrid');
    const delayMs = instant.getTime() - harness.backend.clock.now().getTime();
    await devConsole.advanceClock(Math.ceil(delayMs / MINUTE_MS) + minute);
  }

  const rider = await harness.signIn('ana@example.com');
  const personalised = { model: 'personalised', isPersonalised: true } as const;
  const ownCard = await rider.linkNewCard({
    ...personalised,
    alias: 'Ana',
    walletBalanceCents: 1240,
  });
  const childCard = await rider.linkNewCard({
    ...personalised,
    alias: 'Lucía',
    profileCode: 'youth',
    walletBalanceCents: 1010,
  });
  const seniorCard = await rider.linkNewCard({
    ...personalised,
    alias: 'Grandpa Luis',
    profileCode: 'senior',
    walletBalanceCents: 215,
  });
  const { paymentMethodId } = await enableAutoRecharge(rider, childCard, {
    thresholdCents: 300,
    monthlyLimitCents: 4000,
  });

  await advanceToNextDay(19, 12);
  await rider.buyTopUp(ownCard, {
    kind: 'pass',
    passProductId: 'monthly-general',
    amountCents: 4000,
    paymentMethodId,
  });
  await devConsole.advanceClock(3);
  await rider.buyTopUp(seniorCard, { amountCents: 2000, paymentMethodId });

  await advanceToNextDay(8, 4);
  for (const { number } of [ownCard, childCard, seniorCard]) await devConsole.ride(number);
  await devConsole.advanceClock(207);
  await rider.buyTopUp(ownCard, { amountCents: 500, paymentMethodId });
  await devConsole.advanceClock(191);
  for (const { number } of [ownCard, childCard]) await devConsole.ride(number);

  await advanceToNextDay(8, 7);
  await devConsole.ride(childCard.number);
  await devConsole.advanceClock(35);
  const pendingTopUp = await rider.buyTopUp(childCard, { paymentMethodId });
  await getSuccessBody(rider.post('/cards/sync', {}));

  return { email: rider.email, childCard, pendingTopUp };
}
