import { defineConfig } from 'vitest/config';

const testsOf = (workspace: string) => [`${workspace}/src/**/__tests__/**/*.test.ts`];

export default defineConfig({
  test: {
    projects: [
      { extends: true, test: { name: 'packages', include: testsOf('packages/*') } },
      { extends: true, test: { name: 'server', include: testsOf('apps/server') } },
    ],
    globalSetup: 'scripts/vitest-setup.js',
    // The engine's child process inherits these, so it runs from source too.
    execArgv: ['--import', 'tsx'],
    // Through Vite, every call between the engine's modules is a property look-up, which doubles its time.
    server: { deps: { external: [/packages\/tryon\/src\/(?!.*__tests__)/] } },
    // Each file has a shop of its own. Loading the server, PGlite or the models again would double the time.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
