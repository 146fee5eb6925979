import { parseArgs } from 'node:util';
import { exitWithError, SetupError } from '../../dev/setupError';
import { runChaos } from './runChaos';

const MAX_RESUME_MS = 30_000;
/** Longer than the time-out of an external call. */
const OUTAGE_MS = 6000;

async function runLongChaos() {
  const { values } = parseArgs({ options: { rounds: { type: 'string', default: '4' } } });
  const roundCount = Number(values.rounds);
  // The riders do not refresh their access tokens, which last 15 minutes.
  if (!(roundCount >= 1 && roundCount <= 6)) throw new SetupError('--rounds must be from 1 to 6.');

  const report = await runChaos({
    riderCount: 12,
    roundCount,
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
