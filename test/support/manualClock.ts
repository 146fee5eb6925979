import type { DevClock } from '../../dev/clock';

/** A clock that moves only when it is advanced. */
export function createManualClock(startInstant: string): DevClock {
  let nowMs = Date.parse(startInstant);
  return {
    now: () => new Date(nowMs),
    async advance(durationMs) {
      nowMs += durationMs;
    },
  };
}
