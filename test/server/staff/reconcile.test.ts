import { beforeEach, describe, expect, test } from 'vitest';
import { addCalendarDays } from '../../../domain/calendarDate';
import type { Card } from '../../../domain/schemas/cards';
import type { TopUpChanges } from '../../../server/db/tables/topUps';
import { getOperatorDate } from '../../../server/operator/operatorDate';
import { MINUTE_MS, toZonedInstant } from '../../../server/time';
import { getSuccessBody } from '../../support/apiClient';
import { createManualClock } from '../../support/manualClock';
import { buildRefundRequest, capturePayment } from '../../support/paymentRequests';
import type { Rider } from '../../support/rider';
import { runStaffCommand } from '../../support/runStaffCommand';
import { setUpBackend } from '../../support/setUpBackend';

const clock = createManualClock('2027-05-01T10:00:00Z');
const harness = setUpBackend({ clock });
let today: string;
let rider: Rider;
let card: Card;

function advanceToTime(hour: number, minute = 0) {
  const durationMs = toZonedInstant(today, hour, 'Europe/Madrid').getTime() - clock.now().getTime();
  return harness.devConsole.advanceClock(durationMs / MINUTE_MS + minute);
}

// Each test has two days of its own.
beforeEach(async () => {
  today = addCalendarDays(await getOperatorDate(harness.context), 2);
  await advanceToTime(9);
  rider = await harness.signIn();
  card = await rider.linkNewCard();
});

function runReconcile(date = today) {
  return runStaffCommand(harness.context, 'reconcile', date);
}

async function expectReport(exitCode: number, expectedText: string, date = today) {
  expect(await runReconcile(date)).toMatchObject({
    exitCode,
    output: expect.stringContaining(expectedText),
  });
}

async function loadOnBus() {
  await harness.devConsole.advanceClock(60);
  await harness.devConsole.ride(card.number);
  await harness.devConsole.advanceClock(0);
}

function corruptTopUp(id: string, changes: TopUpChanges) {
  return harness.db.updateTable('topUps').set(changes).where('id', '=', id).execute();
}

describe('a day with no difference', () => {
  test('totals the captures, refunds and loads', async () => {
    await rider.savePaymentMethod();
    await rider.buyTopUp(card, { amountCents: 2000 });
    await rider.post(`/topups/${(await rider.buyTopUp(card)).id}/cancel`);
    await rider.startTopUp(card);
    await loadOnBus();

    await expectReport(0, 'capture 2 €30.00 €30.00\nrefund 1 €10.00 €10.00\nload 1 €20.00 €20.00');
  });

  test('a checkout opened before midnight and paid after it counts on the second day', async () => {
    await advanceToTime(23, 59);
    const { checkoutUrl } = await getSuccessBody(rider.startTopUp(card));
    await harness.devConsole.advanceClock(2);
    await harness.devConsole.completeCheckout(checkoutUrl);
    await harness.devConsole.advanceClock(0);

    await expectReport(0, 'capture 0');
    await expectReport(0, 'capture 1 €10.00 €10.00', addCalendarDays(today, 1));
  });

  test('a refund that succeeds the day after its request counts on the second day', async () => {
    const topUp = await rider.buyTopUp(card);
    await harness.devConsole.setRefundOutcome('pending');
    await rider.post(`/topups/${topUp.id}/cancel`);
    await advanceToTime(24, 60);
    await harness.devConsole.setRefundOutcome('succeeded');
    await harness.devConsole.advanceClock(20);

    await expectReport(0, 'refund 0');
    await expectReport(0, 'refund 1 €10.00 €10.00', addCalendarDays(today, 1));
  });

  test('a load that the server has yet to learn of is in progress', async () => {
    const topUp = await rider.buyTopUp(card);
    await harness.devConsole.advanceClock(60);
    await harness.backend.cardSystem.controls.rideBus(card.number, {});

    await expectReport(0, `in progress load ${topUp.reference}`);
  });

  test('a repayment by other means is settled by staff', async () => {
    const topUp = await rider.buyTopUp(card);
    await harness.devConsole.setRefundOutcome('failed');
    await rider.post(`/topups/${topUp.id}/cancel`);
    await runStaffCommand(harness.context, 'settle', topUp.id, 'refunded', '--reason=Transfer');

    await expectReport(0, `settled by staff refund ${topUp.reference}`);
  });
});

describe('a difference exits with 1', () => {
  test('a capture with no top-up', async () => {
    const payment = await capturePayment(
      harness.context.paymentGateway,
      harness.backend.payments.controls,
    );

    await expectReport(1, `DIFFERENCE capture no top-up none €10.00 ${payment.id}`);
  });

  test('a capture of another amount', async () => {
    const topUp = await rider.buyTopUp(card);
    await loadOnBus();
    await corruptTopUp(topUp.id, { capturedCents: 900 });

    await expectReport(1, `DIFFERENCE capture ${topUp.reference} €9.00 €10.00`);
  });

  test('a refund made at the gateway for a loaded top-up', async () => {
    const topUp = await rider.buyTopUp(card);
    await loadOnBus();
    await harness.context.paymentGateway.createRefund(buildRefundRequest(topUp.paymentRef));

    await expectReport(1, `DIFFERENCE refund ${topUp.reference} none €10.00`);
  });

  test('a load that only we recorded', async () => {
    const topUp = await rider.buyTopUp(card);
    await corruptTopUp(topUp.id, { state: 'applied', appliedAt: clock.now(), nextAttemptAt: null });

    await expectReport(1, `DIFFERENCE load ${topUp.reference} €10.00 none`);
  });

  test('a load of a top-up that we recorded as refunded', async () => {
    const topUp = await rider.buyTopUp(card);
    await corruptTopUp(topUp.id, {
      state: 'refunded',
      refundedAt: clock.now(),
      nextAttemptAt: null,
    });
    await loadOnBus();

    await expectReport(1, `DIFFERENCE load ${topUp.reference} none €10.00`);
  });
});

test('an unreachable gateway exits with 2 and prints no report', async () => {
  await harness.devConsole.setFaults({ payments: 'down' });

  expect(await runReconcile()).toMatchObject({ exitCode: 2, output: '' });
});

test('a malformed date is refused', async () => {
  expect((await runReconcile('08/01/2027')).errorOutput).toContain('YYYY-MM-DD');
});
