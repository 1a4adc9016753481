import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{packages,apps/server,tools}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'api',
          include: ['dev/server/**/*.test.ts'],
          globalSetup: 'dev/server/src/testing/require-database.ts',
        },
      },
    ],
    // Each test server has a pool, and a stock PostgreSQL takes 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    // Generous, since tests recognize text and start servers, on machines of any speed.
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 120_000 } },
  },
});
