/**
 * Interleaves tasks deterministically. One task runs at a time, until it ends or calls
 * `waitForTicks`, so a task must never call `waitForTicks` from parallel branches.
 */
export function createScheduler() {
  const waitingTurns: { dueTick: number; start(): void }[] = [];
  let currentTick = 0;
  let runningTurn: { end(): void; fail(error: unknown): void };

  function takeDueTurn() {
    const index = waitingTurns.findIndex((turn) => turn.dueTick <= currentTick);
    return index < 0 ? undefined : waitingTurns.splice(index, 1)[0];
  }

  return {
    getTick: () => currentTick,
    hasTasks: () => waitingTurns.length > 0,
    spawnTask(task: () => Promise<unknown>, delayTicks = 0) {
      waitingTurns.push({
        dueTick: currentTick + delayTicks,
        start: () =>
          task().then(
            () => runningTurn.end(),
            (error) => runningTurn.fail(error),
          ),
      });
    },
    waitForTicks(tickCount: number) {
      return new Promise<void>((resolve) => {
        waitingTurns.push({ dueTick: currentTick + tickCount, start: resolve });
        runningTurn.end();
      });
    },
    async runTick() {
      for (let turn = takeDueTurn(); turn; turn = takeDueTurn()) {
        await new Promise<void>((end, fail) => {
          runningTurn = { end, fail };
          turn.start();
        });
      }
      currentTick++;
    },
  };
}

export type Scheduler = ReturnType<typeof createScheduler>;
