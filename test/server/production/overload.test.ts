import { expect, test } from 'vitest';
import { setUpBackend } from '../../support/setUpBackend';
import { waitUntil } from '../../support/waitUntil';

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
