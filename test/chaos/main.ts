import { exitWithError } from '../../dev/setupError';
import { runChaos } from './runChaos';

const MAX_RESUME_MS = 30_000;
/** Longer than the time-out of an external call. */
const OUTAGE_MS = 6000;

async function runLongChaos() {
  // The run has to end within 15 minutes, as the riders do not refresh their access tokens.
  const report = await runChaos({
    riderCount: 12,
    roundCount: 4,
    killsPerRound: 5,
    outageMs: OUTAGE_MS,
  });
  if (report.slowestResumeMs > MAX_RESUME_MS) {
    report.violations.push(`an interrupted top-up waited more than ${MAX_RESUME_MS} ms`);
  }
  console.log(report);
  process.exitCode = report.violations.length > 0 ? 1 : 0;
}

runLongChaos().catch(exitWithError);
