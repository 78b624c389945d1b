// Checks as much of the phone builds as can be checked without Apple's or Google's tools.
import { install } from './ready.js';
import { run } from './run.js';

await install();
run('node --test-reporter=spec apps/mobile/scripts/check-phone-builds.mjs', { env: { CI: '1' } });
