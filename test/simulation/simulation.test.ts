import { beforeAll, describe, expect, test } from 'vitest';
import { CALL_FAULTS } from './network';
import { runSimulation, type SimulationResult } from './runSimulation';

const TIMEOUT_MS = 300_000;

describe('a short run, in which all invariants hold', () => {
  let result: SimulationResult;
  beforeAll(async () => {
    result = await runSimulation({ seed: 1, topUpCount: 200 });
  }, TIMEOUT_MS);

  test.each(CALL_FAULTS)('injects the fault %s', (fault) => {
    expect(result.trace.countEvents(new RegExp(`fault ${fault}$`))).toBeGreaterThan(0);
  });

  test.each(['online', 'nfc', 'auto'])('loads a top-up of the channel %s', (channel) => {
    const loadedEntries = result.entries.filter(({ loadedCents }) => loadedCents > 0);
    expect(loadedEntries.map(({ topUp }) => topUp.channel)).toContain(channel);
  });

  test('refunds a top-up', () => {
    expect(result.totals.refundedCents).toBeGreaterThan(0);
  });
});

test('a seed replays the same events', { timeout: TIMEOUT_MS }, async () => {
  const firstRun = await runSimulation({ seed: 2, topUpCount: 25 });
  const secondRun = await runSimulation({ seed: 2, topUpCount: 25 });
  expect(secondRun.trace.getFingerprint()).toBe(firstRun.trace.getFingerprint());
});
