import { describe, expect, test } from 'vitest';
import { setUpBackend } from '../../support/setUpBackend';
import { waitUntil } from '../../support/waitUntil';

describe('a busy process', () => {
  const harness = setUpBackend({
    mapDependencies: (dependencies) => ({
      ...dependencies,
      settings: { ...dependencies.settings, maxEventLoopDelayMs: 50 },
    }),
  });

  function blockEventLoop(durationMs: number) {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
  }

  function waitForHealthStatus(status: number) {
    return waitUntil(async () => {
      const response = await harness.guest.get('/health');
      return response.status === status ? response : null;
    });
  }

  test('a saturated event loop gives 503 with Retry-After until it recovers', async () => {
    const timer = setInterval(() => blockEventLoop(150), 1);
    const refusal = await waitForHealthStatus(503).finally(() => clearInterval(timer));

    expect(refusal.body.code).toBe('service_unavailable');
    expect(refusal.headers.has('retry-after')).toBe(true);
    await waitForHealthStatus(200);
  });
});

describe('a slow database', () => {
  const harness = setUpBackend({ poolSize: 1 });

  test('a request is refused, not queued, behind 500 waiting queries', async () => {
    const { pool } = harness.context;
    const onlyConnection = await pool.connect();
    const waitingQueries = Array.from({ length: 500 }, () => pool.query('SELECT 1'));

    const response = await harness.guest.get('/health');
    const { waitingCount } = pool;
    onlyConnection.release();
    await Promise.all(waitingQueries);

    expect(response.status).toBe(503);
    expect(waitingCount).toBe(500);
  });
});
