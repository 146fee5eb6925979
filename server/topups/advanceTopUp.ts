import type { TopUpState } from '../../domain/schemas/topUps';
import type { ServerContext, WorkerTask } from '../context';
import type { TopUpRow } from '../db/tables/topUps';
import { GatewayError } from '../gateways/gatewayError';
import { SECOND_MS } from '../time';
import { commitStep, LeaseLostError } from './commitStep';
import { runOrderStep } from './orderStep';
import { runPaymentStep } from './paymentStep';
import { runRefundStep } from './refundStep';
import { leaseDueTopUps, leaseTopUp, releaseLease, requestRecheck } from './schedule';
import { getRetryTime, type StepResult } from './step';

/** Bounds a run that repeated look-ups keep due. The longest regular path has four steps. */
const MAX_STEPS_PER_RUN = 8;

const UNSETTLED_STATES: TopUpState[] = ['pending_payment', 'paid', 'pending_card', 'failed'];

function runStep(context: ServerContext, topUp: TopUpRow): Promise<StepResult> {
  if (topUp.state === 'pending_payment') return runPaymentStep(context, topUp);
  if (topUp.state === 'failed') return runRefundStep(context, topUp);
  return runOrderStep(context, topUp);
}

/** No transaction is open during a step: the lease alone keeps other runs out. */
async function runSteps(context: ServerContext, leasedTopUp: TopUpRow): Promise<void> {
  const { clock, db, logger } = context;
  let topUp = leasedTopUp;
  try {
    for (let stepCount = 0; stepCount < MAX_STEPS_PER_RUN; stepCount++) {
      topUp = await commitStep(context, topUp, await runStep(context, topUp));
      if (!topUp.leaseExpiresAt) return;
    }
    await releaseLease(db, topUp, clock.now());
  } catch (error) {
    // The outcome is unknown, so the state stays as it is and the same step runs again.
    const isExpected = error instanceof GatewayError || error instanceof LeaseLostError;
    logger[isExpected ? 'warn' : 'error']({ err: error, topUpId: topUp.id }, 'top-up step failed');
    await releaseLease(db, topUp, getRetryTime(topUp, clock.now()));
  }
}

function trackRun(context: ServerContext, id: string, run: Promise<void>): Promise<void> {
  const { runningAdvances } = context;
  const trackedRun = run.finally(() => {
    if (runningAdvances.get(id) === trackedRun) runningAdvances.delete(id);
  });
  runningAdvances.set(id, trackedRun);
  return trackedRun;
}

/** Advances a top-up whose lease the caller holds, until it is settled or has to wait. */
export function advanceLeasedTopUp(context: ServerContext, topUp: TopUpRow): Promise<void> {
  return trackRun(context, topUp.id, runSteps(context, topUp));
}

/** Advances a top-up now, whatever its schedule. If a run is in progress, that run does it. */
export async function advanceTopUp(context: ServerContext, id: string): Promise<void> {
  const { clock, db } = context;
  const topUp = await leaseTopUp(db, id, clock.now());
  if (topUp) return advanceLeasedTopUp(context, topUp);
  await requestRecheck(db, 'id', [id], clock.now());
  await context.runningAdvances.get(id);
}

/** One task for each state, so that a hanging service delays only the top-ups that need it. */
export const TOP_UP_TASKS: WorkerTask[] = UNSETTLED_STATES.map((state) => ({
  name: `advance-${state}`,
  intervalMs: SECOND_MS,
  async run(context) {
    const { clock, db, settings } = context;
    const topUps = await leaseDueTopUps(db, state, settings.workerConcurrency, clock.now());
    await Promise.all(topUps.map((topUp) => advanceLeasedTopUp(context, topUp)));
    return topUps.length > 0;
  },
}));
