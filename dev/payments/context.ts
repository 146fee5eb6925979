import type { Clock } from '../../server/time';
import type { FaultSwitch } from '../stand-in/faults';
import type { PaymentsDatabase, RefundStatus } from './tables';
import type { WebhookSender } from './webhookSender';

/** The first argument of each function of the stand-in. */
export interface PaymentsContext {
  db: PaymentsDatabase;
  clock: Clock;
  faults: FaultSwitch;
  webhooks: WebhookSender;
  /** The origin of the checkout pages. */
  publicUrl: string;
  /** The status that a new refund gets. */
  refundOutcome: RefundStatus;
  lastCreatedAtMs: number;
}

/** Strictly increasing, so that a list can be paged by time even while the clock is frozen. */
export function createTimestamp(context: PaymentsContext): Date {
  context.lastCreatedAtMs = Math.max(context.clock.now().getTime(), context.lastCreatedAtMs + 1);
  return new Date(context.lastCreatedAtMs);
}
