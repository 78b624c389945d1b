import { findChromium } from './chromium.js';
import { buildAll, install } from './ready.js';
import { run, runTogether } from './run.js';

const WORKSPACES = [
  'packages/contract',
  'packages/tryon',
  'training',
  'apps/server',
  'apps/mobile',
];

/** These would only repeat themselves in the run on PostgreSQL. */
const NEVER_ON_POSTGRES = '**/{cli/**,contracts/**,platform/**,command.test.ts,upgrade.test.ts}';

const STAGES = {
  lint: () => runTogether(['npx eslint --max-warnings 0 .', 'npx prettier --check .']),
  types: () => runTogether(WORKSPACES.map((workspace) => `npx tsc -p ${workspace}`)),
  async server() {
    await buildAll();
    run('npx vitest run', { env: { TEST_DATABASE_URL: '' } });
    if (process.env.TEST_DATABASE_URL)
      run(`npx vitest run apps/server --exclude "${NEVER_ON_POSTGRES}"`);
    else console.log('Set TEST_DATABASE_URL to run the API and race tests on PostgreSQL too.');
  },
  app: () => run('npm test --workspace apps/mobile'),
  async browser() {
    await buildAll();
    run('npx playwright test', { env: { CHROMIUM_PATH: await findChromium() } });
  },
};

const asked = process.argv.slice(2);
if (asked.some((name) => !Object.hasOwn(STAGES, name))) {
  console.log(`Usage: npm test -- [${Object.keys(STAGES).join('] [')}]`);
  process.exit(asked.includes('--help') ? 0 : 1);
}

await install();
for (const name of asked.length > 0 ? asked : Object.keys(STAGES)) {
  console.log(`\n== ${name} ==`);
  await STAGES[name]();
}
