import { expect, test } from 'vitest';

import type { TopUp } from '../../domain/schemas/topUps';
import { buildTopUpTimeline } from '../../utils/topUpTimeline';

const getInstant = (minute: number) => `2027-01-08T09:0${minute}:00.000Z`;

const unpaid = {
  state: 'pending_payment',
  channel: 'online',
  amountCents: 1000,
  createdAt: getInstant(0),
  paidAt: null,
};
const paid = { ...unpaid, state: 'paid', paidAt: getInstant(1) };
const ordered = { ...paid, state: 'pending_card', orderedAt: getInstant(2) };
const failure = { state: 'failed', failedAt: getInstant(3) };
const refund = { ...failure, state: 'refunded', refundedAt: getInstant(5) };

test.each([
  ['unpaid', unpaid, 'done:started current:awaitingPayment upcoming:sent upcoming:loaded'],
  ['paid', paid, 'done:paid current:sending upcoming:loaded'],
  ['waiting for a bus', ordered, 'done:paid done:sent current:awaitingBus upcoming:loaded'],
  [
    'applied',
    { ...ordered, state: 'applied', appliedAt: getInstant(3) },
    'done:paid done:sent done:loaded',
  ],
  [
    'waiting for an NFC write',
    { ...paid, channel: 'nfc' },
    'done:paid current:awaitingTap upcoming:loaded',
  ],
  ['in doubt', { ...paid, channel: 'nfc', isInDoubt: true }, 'done:paid current:verifying'],
  [
    'being cancelled',
    { ...ordered, cancelRequestedAt: getInstant(3) },
    'done:paid done:sent current:cancelling',
  ],
  ['declined', { ...unpaid, ...failure }, 'done:started stopped:failed'],
  [
    'refused after its payment',
    { ...paid, ...failure },
    'done:paid stopped:failed current:refunding',
  ],
  [
    'captured after it failed',
    { ...unpaid, ...refund, paidAt: getInstant(4) },
    'stopped:failed done:paid done:refunded',
  ],
  [
    'free and cancelled',
    { ...ordered, ...refund, amountCents: 0, failureReason: 'cancelled' },
    'done:started done:sent stopped:cancelled',
  ],
])('the timeline of a top-up that is %s', (_description, topUp, expected) => {
  const steps = buildTopUpTimeline(topUp as TopUp);
  expect(steps.map(({ progress, name }) => `${progress}:${name}`).join(' ')).toBe(expected);
});
