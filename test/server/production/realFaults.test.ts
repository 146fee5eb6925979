import { expect, test } from 'vitest';
import { runChaos } from '../../chaos/runChaos';

test('no cent is lost through SIGKILL, dropped connections and outages', async () => {
  const report = await runChaos({ riderCount: 4, roundCount: 1, killsPerRound: 1, outageMs: 700 });

  expect(report.violations).toEqual([]);
  expect(report.droppedConnectionCount).toBeGreaterThan(0);
  expect(report.loadedCents).toBeGreaterThan(0);
}, 300_000);
