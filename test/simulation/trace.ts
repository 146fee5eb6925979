import { createHash } from 'node:crypto';
import type { Clock } from '../../server/time';

/** Counts events and hashes their order. Two runs of one seed have the same fingerprint. */
export function createTrace(clock: Clock, printLine?: (line: string) => void) {
  const countsByEvent = new Map<string, number>();
  const fingerprint = createHash('sha256');

  return {
    /** `event` holds no random id. `detail` may, as it is only printed. */
    recordEvent(event: string, detail?: unknown) {
      const line = `${clock.now().toISOString()} ${event}`;
      countsByEvent.set(event, (countsByEvent.get(event) ?? 0) + 1);
      fingerprint.update(line);
      printLine?.(`${line}\t${JSON.stringify(detail) ?? ''}`);
    },
    countEvents(pattern: RegExp) {
      const matches = [...countsByEvent].filter(([event]) => pattern.test(event));
      return matches.reduce((sum, [, count]) => sum + count, 0);
    },
    getFingerprint: () => fingerprint.copy().digest('hex').slice(0, 12),
  };
}

export type Trace = ReturnType<typeof createTrace>;
