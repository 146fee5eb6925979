import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 90_000;
const INHERITED_ENV = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  PGPASSWORD: process.env.PGPASSWORD,
};

/** Starts a process that inherits no setting but the search path and PostgreSQL's credentials. */
export function spawnProcess([command, ...args]: string[], env: Record<string, string>) {
  const child = spawn(command!, args, { env: { ...INHERITED_ENV, ...env } });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode: Promise<number | null> = once(child, 'close').then(([code]) => code);
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  return {
    exitCode,
    isRunning,
    getOutput: () => output,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
    async waitForOutput(text: string) {
      await waitUntil(() => output.includes(text) || !isRunning(), START_TIMEOUT_MS);
      if (!output.includes(text)) throw new Error(`${command} exited early:\n${output}`);
    },
  };
}
