import { buildServer, buildWebApp } from './ready.js';

await buildServer();
await buildWebApp();
