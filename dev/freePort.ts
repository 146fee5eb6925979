import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

const FIRST_PORT = 12_000;
const LAST_PORT = 32_000;

/**
 * Returns a port for a server that listens later. It is below the ephemeral range, from which the
 * system could give it to another socket in the meantime.
 */
export function findFreePort(host?: string): Promise<number> {
  return getPort({ host, port: portNumbers(randomInt(FIRST_PORT, LAST_PORT), LAST_PORT) });
}
