import { buildServer, buildWebApp, install } from './ready.js';

await install();
await buildServer();
await buildWebApp();
