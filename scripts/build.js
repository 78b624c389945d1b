import { buildAll, install } from './ready.js';

await install();
await buildAll();
