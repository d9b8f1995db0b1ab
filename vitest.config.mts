import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker runs its own servers; three stay within PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'server',
          include: ['{contract,server,dev}/**/*.test.ts'],
          testTimeout: 30_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'slow',
          include: ['test/slow/**/*.test.ts'],
          testTimeout: 600_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
