import type { TopUp } from '../domain/schemas/topUps';
import { getTopUpStatus, wasCharged, type TopUpStatus } from './topUpStatus';

type PastStepName = 'started' | 'paid' | 'sent' | 'loaded' | 'cancelled' | 'failed' | 'refunded';
type CurrentStepName = Exclude<TopUpStatus, 'applied' | 'cancelled' | 'failed' | 'refunded'>;

export type TimelineStep =
  | { progress: 'done' | 'stopped'; name: PastStepName; at: string }
  | { progress: 'current'; name: CurrentStepName }
  | { progress: 'upcoming'; name: 'sent' | 'loaded' };

/** Lists what has happened to the top-up, what it waits for, and what follows if all goes well. */
export function buildTopUpTimeline(topUp: TopUp): TimelineStep[] {
  return [...listPastSteps(topUp), ...listRemainingSteps(topUp)];
}

function listPastSteps(topUp: TopUp): TimelineStep[] {
  const isCharged = wasCharged(topUp);
  const stopName = topUp.failureReason === 'cancelled' ? 'cancelled' : 'failed';
  const events: [PastStepName, string | null][] = [
    isCharged ? ['paid', topUp.paidAt] : ['started', topUp.createdAt],
    ['sent', topUp.channel === 'nfc' ? null : topUp.orderedAt],
    ['loaded', topUp.appliedAt],
    [stopName, topUp.failedAt],
    ['refunded', isCharged ? topUp.refundedAt : null],
  ];
  return (
    events
      .flatMap(([name, at]) =>
        at ? [{ name, at, progress: name === stopName ? 'stopped' : 'done' } as const] : [],
      )
      // The gateway can capture a payment after the top-up has failed.
      .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
  );
}

function listRemainingSteps(topUp: TopUp): TimelineStep[] {
  const status = getTopUpStatus(topUp);
  switch (status) {
    case 'applied':
    case 'cancelled':
    case 'failed':
    case 'refunded':
      return [];
    case 'cancelling':
    case 'refunding':
    case 'verifying':
      return [{ progress: 'current', name: status }];
    default: {
      const needsOrder = topUp.channel !== 'nfc' && status === 'awaitingPayment';
      const upcomingNames = needsOrder ? (['sent', 'loaded'] as const) : (['loaded'] as const);
      return [
        { progress: 'current', name: status },
        ...upcomingNames.map((name) => ({ progress: 'upcoming', name }) as const),
      ];
    }
  }
}
