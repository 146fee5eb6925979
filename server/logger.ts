import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const MAX_CAUSE_DEPTH = 3;
const MAX_MESSAGE_LENGTH = 1000;
/** URL credentials, e-mail addresses, and digit runs as long as a sign-in code or a card number. */
const SENSITIVE_TEXT = /[^\s"'<(/]+@[^\s"'>)]+|(?<![\w-])\d{6,}(?![\w-])/g;

interface SerializedError {
  type: string;
  message: string;
  code?: string;
  constraint?: string;
  stack?: string;
  cause?: SerializedError;
}

function redactText(text: unknown): string {
  return String(text).slice(0, MAX_MESSAGE_LENGTH).replace(SENSITIVE_TEXT, '[redacted]');
}

/**
 * Copies a fixed set of fields. pino's own serializer copies all, and a pg error carries the
 * values of a row in `detail` and the connection's password in `client`.
 */
function serializeError(error: unknown, depth = 0): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: redactText(error) };
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    message: redactText(error.message),
    code: (error as NodeJS.ErrnoException).code,
    constraint: error instanceof DatabaseError ? error.constraint : undefined,
    // Only the frames: a stack starts with the unredacted message.
    stack: error.stack?.match(/^ {4}at .*$/gm)?.join('\n'),
    cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
  };
}

/** Writes JSON lines. Only `err` and `reason` are redacted, so a request line costs no scan. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: (error: unknown) => serializeError(error), reason: redactText },
    },
    destination,
  );
}
