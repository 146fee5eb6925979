import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/browser/**', 'test/native/**'],
    // Each file opens up to 30 connections, and a stock PostgreSQL allows 100.
    maxWorkers: 2,
    // Importing the server takes longer than most files run, and each has its own database.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
