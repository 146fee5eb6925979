import { InvalidArgumentError, program } from 'commander';
import { SetupError } from '../../dev/setupError';
import { SECOND_MS } from '../../server/time';
import { runSimulation } from './runSimulation';
import { summarizeResult } from './summary';

interface Options {
  seed: number;
  seeds: number;
  topups: number;
  trace?: boolean;
}

// An interrupted run still drops its database.
const abortController = new AbortController();
const { signal } = abortController;
for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => abortController.abort());

function createIntegerParser(min: number) {
  return (text: string) => {
    if (/^\d{1,15}$/.test(text) && Number(text) >= min) return Number(text);
    throw new InvalidArgumentError(`It must be an integer of at least ${min}.`);
  };
}

async function runSeed(seed: number, options: Options) {
  const startMs = performance.now();
  const printLine = options.trace ? console.log : undefined;
  const result = await runSimulation({ seed, topUpCount: options.topups, printLine, signal });
  const seconds = ((performance.now() - startMs) / SECOND_MS).toFixed(1);
  console.log(
    `seed ${seed}: ${result.entries.length} top-ups in ${seconds} s, all invariants hold, ` +
      `fingerprint ${result.trace.getFingerprint()}`,
  );
  return summarizeResult(result);
}

async function runSeeds(options: Options) {
  const totals = new Map<string, number>();
  for (let seed = options.seed; seed < options.seed + options.seeds; seed++) {
    const figures = await runSeed(seed, options).catch((error: Error) => {
      if (signal.aborted) return program.error(`Seed ${seed} was interrupted.`);
      const replayCommand = `npm run simulate -- --seed ${seed} --topups ${options.topups} --trace`;
      const report = `${error.stack}\n\nSeed ${seed} failed. Replay it with: ${replayCommand}`;
      return program.error(error instanceof SetupError ? error.message : report);
    });
    for (const [name, count] of Object.entries(figures)) {
      totals.set(name, (totals.get(name) ?? 0) + count);
    }
  }
  for (const name of [...totals.keys()].sort()) {
    console.log(`${totals.get(name)!.toLocaleString('en').padStart(12)}  ${name}`);
  }
}

void program
  .name('npm run simulate --')
  .description('Runs the server under seeded faults and checks the money invariants.')
  .option('--seed <number>', 'the first seed', createIntegerParser(0), 1)
  .option('--seeds <count>', 'how many consecutive seeds to run', createIntegerParser(1), 1)
  .option('--topups <count>', 'top-ups for each seed', createIntegerParser(1), 1000)
  .option('--trace', 'print each action, request and external call')
  .action(runSeeds)
  .parseAsync();
