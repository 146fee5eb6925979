import { DAY_MS, HOUR_MS, SECOND_MS } from '../../server/time';
import { issueCard } from './actions/operatorActions';
import { addRider } from './actions/riderActions';
import { runRandomAction } from './actions/runRandomAction';
import { checkConvergence, finishTasks, healWorld } from './convergence';
import { checkBooks } from './invariants';
import { createWorld, type World } from './world';

const RIDER_COUNT = 12;
const CARD_COUNT = 16;
const CHECKPOINT_COUNT = 10;
/** A run that admits no top-up for this long has found a bug, and must not loop for ever. */
const MAX_TICKS_WITHOUT_TOP_UP = 5000;

/** The longest time that may pass in one tick, with its weight. */
const TICK_DURATION_WEIGHTS: [maxDurationMs: number, number][] = [
  [5 * SECOND_MS, 2000],
  [2 * HOUR_MS, 25],
  [2 * DAY_MS, 35],
  [40 * DAY_MS, 1],
];

export interface SimulationOptions {
  seed: number;
  topUpCount: number;
  printLine?: (line: string) => void;
  signal?: AbortSignal;
}

async function runTick(world: World) {
  const { clock, random, scheduler } = world;
  const durationMs = random.drawInteger(1, random.pickWeighted(TICK_DURATION_WEIGHTS));
  // No request stays in transit for weeks. The server watches for a late capture for 30 days.
  if (durationMs > 2 * DAY_MS) await finishTasks(world);
  await clock.advance(durationMs);
  scheduler.spawnTask(() => runRandomAction(world));
  await scheduler.runTick();
}

async function runUntilNextTopUp(world: World) {
  const initialCount = world.audit.getCheckedCount();
  for (let tickCount = 0; tickCount < MAX_TICKS_WITHOUT_TOP_UP; tickCount++) {
    await runTick(world);
    if (world.audit.getCheckedCount() > initialCount) return;
  }
  throw new Error(`no top-up was admitted in ${MAX_TICKS_WITHOUT_TOP_UP} ticks`);
}

/** Makes at least `topUpCount` top-ups under faults, then heals. Rejects on a broken invariant. */
export async function runSimulation({ seed, topUpCount, printLine, signal }: SimulationOptions) {
  const world = await createWorld(seed, printLine);
  try {
    for (let index = 0; index < CARD_COUNT; index++) await issueCard(world);
    for (let index = 0; index < RIDER_COUNT; index++) await addRider(world);

    world.network.setFaulty(true);
    for (let checkpoint = 1; checkpoint <= CHECKPOINT_COUNT; checkpoint++) {
      const targetCount = (topUpCount * checkpoint) / CHECKPOINT_COUNT;
      while (world.audit.getCheckedCount() < targetCount) {
        signal?.throwIfAborted();
        await runUntilNextTopUp(world);
      }
      await checkBooks(world);
    }

    await healWorld(world);
    const books = await checkBooks(world);
    await checkConvergence(world, books);
    return { ...books, trace: world.trace };
  } finally {
    await world.close();
  }
}

export type SimulationResult = Awaited<ReturnType<typeof runSimulation>>;
