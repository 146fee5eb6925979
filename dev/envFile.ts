import { existsSync } from 'node:fs';

/** Reads `.env` from the working directory. Variables that are already set take precedence. */
export function loadEnvFile(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
}
