import { GatewayError, type ExternalService } from '../../server/gateways/gatewayError';
import type { Random } from './random';
import type { Scheduler } from './scheduler';
import type { Trace } from './trace';

export const CALL_FAULTS = [
  'lose_request',
  'lose_reply',
  'delay_request',
  'delay_reply',
  'execute_after_timeout',
  'duplicate',
  'crash_before',
  'crash_after',
] as const;

const FAULT_PROBABILITIES = [0.03, 0.1, 0.2, 0.3];
const MAX_DELAY_TICKS = 20;
const MAX_LATE_DELIVERY_TICKS = 60;

export interface ExternalCall<Result> {
  service: ExternalService;
  name: string;
  parameters: unknown[];
  execute(): Promise<Result>;
  /** Kills the calling process. The promise never settles. */
  crash(): Promise<never>;
}

/** The unreliable network between the server and the stand-ins. */
export function createNetwork(random: Random, scheduler: Scheduler, trace: Trace) {
  const faultProbability = random.pickItem(FAULT_PROBABILITIES)!;
  const outageEndTicks = new Map<ExternalService, number>();
  let isFaulty = false;

  function scheduleLateDelivery(deliver: () => Promise<unknown>) {
    scheduler.spawnTask(deliver, random.drawInteger(1, MAX_LATE_DELIVERY_TICKS));
  }

  function throwIfDown(service: ExternalService) {
    if (isFaulty && scheduler.getTick() < (outageEndTicks.get(service) ?? 0)) {
      trace.recordEvent(`call ${service} fault outage`);
      throw new GatewayError(service, 'simulated outage');
    }
  }

  async function sendCall<Result>(call: ExternalCall<Result>): Promise<Result> {
    throwIfDown(call.service);
    const hasFault = isFaulty && random.drawBoolean(faultProbability);
    const fault = hasFault ? random.pickItem(CALL_FAULTS) : undefined;
    trace.recordEvent(`call ${call.name} ${fault ? `fault ${fault}` : 'ok'}`, call.parameters);

    if (fault === 'execute_after_timeout' || fault === 'duplicate') {
      scheduleLateDelivery(call.execute);
    }
    if (fault === 'execute_after_timeout' || fault === 'lose_request') {
      throw new GatewayError(call.service, fault);
    }
    if (fault === 'crash_before') await call.crash();
    if (fault === 'delay_request') {
      await scheduler.waitForTicks(random.drawInteger(0, MAX_DELAY_TICKS));
    }

    const result = await call.execute();

    if (fault === 'lose_reply') throw new GatewayError(call.service, fault);
    if (fault === 'crash_after') await call.crash();
    if (fault === 'delay_reply') {
      await scheduler.waitForTicks(random.drawInteger(0, MAX_DELAY_TICKS));
    }
    return result;
  }

  /** A prompt webhook overtakes a delayed reply, and late ones overtake each other. */
  function sendWebhook(deliver: () => Promise<unknown>) {
    const delivery = isFaulty ? random.pickItem(['prompt', 'late', 'twice', 'never']) : 'prompt';
    trace.recordEvent(`webhook ${delivery}`);
    if (delivery === 'prompt' || delivery === 'twice') scheduler.spawnTask(deliver);
    if (delivery === 'late' || delivery === 'twice') scheduleLateDelivery(deliver);
  }

  return {
    sendCall,
    sendWebhook,
    throwIfDown,
    startOutage(service: ExternalService, tickCount: number) {
      outageEndTicks.set(service, scheduler.getTick() + tickCount);
    },
    setFaulty(value: boolean) {
      isFaulty = value;
    },
  };
}

export type Network = ReturnType<typeof createNetwork>;
