/** A problem of the developer's machine. The message says how to fix it. */
export class SetupError extends Error {
  override name = 'SetupError';
}

/** Prints a `SetupError` without its stack trace, and any other error with it. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  process.exit(1);
}
