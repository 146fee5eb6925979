import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

/** Runs `expo export` in `projectDirectory`, which is relative to the repository root. */
export async function runExpoExport(
  projectDirectory: string,
  args: string[],
  env: Record<string, string>,
) {
  await promisify(execFile)('npx', ['expo', 'export', ...args], {
    cwd: path.resolve(__dirname, '../..', projectDirectory),
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...env,
    },
  });
}
