import { afterAll, afterEach, beforeAll } from 'vitest';
import { startTestBackend, type TestBackend, type TestBackendOptions } from './testBackend';

/** Gives a test file its own backend. The returned object is filled in before the first test. */
export function setUpBackend(options?: TestBackendOptions): TestBackend {
  const harness = {} as TestBackend;
  beforeAll(async () => {
    Object.assign(harness, await startTestBackend(options));
  });
  afterEach(() => {
    for (const faultSwitch of Object.values(harness.backend.faults)) faultSwitch.mode = null;
    harness.backend.payments.controls.setRefundOutcome('succeeded');
  });
  afterAll(() => harness.close?.());
  return harness;
}
