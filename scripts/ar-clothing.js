// The `ar-clothing` command, from a checkout that may have nothing installed or built yet.
import { buildServer, buildWebApp, install } from './ready.js';

await install();
await buildServer();
if (process.argv[2] === 'serve') await buildWebApp();
await import('../apps/server/dist/ar-clothing.js');
