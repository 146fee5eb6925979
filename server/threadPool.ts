import { Piscina } from 'piscina';
import { MINUTE_MS } from './time';

/** An idle thread exits after this time, which releases its memory. */
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

type PoolOptions = ConstructorParameters<typeof Piscina>[0];

/** Creates a pool of one thread, which starts with the first task. */
export function createThreadPool<Task, Result>(options: PoolOptions): Piscina<Task, Result> {
  return new Piscina({
    // A worker thread does not inherit the TypeScript loader of the main thread.
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    // With the default limits, V8 lets the garbage of many tasks accumulate.
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 },
    ...options,
  });
}
