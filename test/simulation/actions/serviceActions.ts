import { addDuration, DAY_MS } from '../../../server/time';
import type { Rider } from '../rider';
import type { World } from '../world';

const MAX_LATE_CAPTURE_DELAY_MS = 7 * DAY_MS;

export function runWorker({ cluster }: World) {
  return cluster.runWorker();
}

export async function startOutage({ network, random }: World) {
  const service = random.pickItem(['card_system', 'payments'] as const)!;
  network.startOutage(service, random.drawInteger(5, 80));
}

/** The bank captures a payment that it had declined. */
export async function captureLate({ clock, db, paymentControls, random, trace }: World) {
  const failedTopUps = await db
    .selectFrom('topUps')
    .select('paymentId')
    .where('state', '=', 'failed')
    .where('createdAt', '>', addDuration(clock.now(), -MAX_LATE_CAPTURE_DELAY_MS))
    .execute();
  const payments = await paymentControls.listBooks(failedTopUps.map(({ paymentId }) => paymentId));
  const payment = random.pickItem(payments.filter(({ status }) => status === 'failed'));
  if (!payment) return;
  trace.recordEvent('late capture', payment.paymentId);
  await paymentControls.captureLate(payment.paymentId);
}

export async function delayRefunds({ paymentControls, random, scheduler }: World) {
  paymentControls.setRefundOutcome('pending');
  await scheduler.waitForTicks(random.drawInteger(5, 80));
  paymentControls.setRefundOutcome('succeeded');
  await paymentControls.settlePendingRefunds(random.drawBoolean(0.9) ? 'succeeded' : 'failed');
}

/** For a while, the bank of `rider` declines each charge or demands authentication. */
export async function restrictBankCards(world: World, { userId: customerId }: Rider) {
  const { paymentControls, random, scheduler } = world;
  const behavior = random.pickItem(['decline', 'authenticate'] as const)!;
  await paymentControls.setMethodBehavior({ customerId }, behavior);
  await scheduler.waitForTicks(random.drawInteger(5, 150));
  await paymentControls.setMethodBehavior({ customerId }, 'approve');
}
