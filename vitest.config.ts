import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server}/src/**/__tests__/**/*.test.ts'],
    globalSetup: 'scripts/vitest-setup.js',
    // The engine's child process inherits these, so it runs from source too.
    execArgv: ['--import', 'tsx'],
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
