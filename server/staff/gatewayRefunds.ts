import type { PaymentGateway, Refund } from '../gateways/paymentGateway';
import type { TimeRange } from '../statements/timeRange';
import { MINUTE_MS } from '../time';

/** The difference that is tolerated between our clock and the gateway's. */
const CLOCK_SKEW_MS = 10 * MINUTE_MS;

/** Returns a range that contains all `instants` on the gateway's clock too. */
export function encloseInstants(instants: Date[]): TimeRange {
  const times = instants.map((instant) => instant.getTime()).sort((a, b) => a - b);
  return {
    start: new Date(times[0]! - CLOCK_SKEW_MS),
    end: new Date(times.at(-1)! + CLOCK_SKEW_MS),
  };
}

/** Returns the refunds created in the range, by payment id, whoever requested them. */
export async function fetchRefundsByPayment(
  gateway: PaymentGateway,
  { start, end }: TimeRange,
): Promise<Map<string, Refund[]>> {
  const refundsByPayment = new Map<string, Refund[]>();
  for await (const refund of gateway.listRefunds(start, end)) {
    const previousRefunds = refundsByPayment.get(refund.paymentId) ?? [];
    refundsByPayment.set(refund.paymentId, [...previousRefunds, refund]);
  }
  return refundsByPayment;
}
