import { defineConfig } from 'vitest/config';

const testsOf = (workspace: string) => [`${workspace}/src/**/__tests__/**/*.test.ts`];

export default defineConfig({
  test: {
    projects: [
      { extends: true, test: { name: 'packages', include: testsOf('packages/*') } },
      // Each file has a shop of its own. Loading the server and PGlite again would double the time.
      { extends: true, test: { name: 'server', include: testsOf('apps/server'), isolate: false } },
    ],
    globalSetup: 'scripts/vitest-setup.js',
    // The engine's child process inherits these, so it runs from source too.
    execArgv: ['--import', 'tsx'],
    // Through Vite, every call between the engine's modules is a property look-up, which doubles its time.
    server: { deps: { external: [/packages\/tryon\/src\/(?!.*__tests__)/] } },
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
