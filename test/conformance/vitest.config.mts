import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/conformance/operatorSystem.ts'],
    reporters: 'verbose',
    testTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 500 } },
  },
});
