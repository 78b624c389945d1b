// The `ar-clothing` command, from a checkout that may have nothing installed or built yet.
import { buildAll, buildServer, install } from './ready.js';

await install();
await (process.argv[2] === 'serve' ? buildAll() : buildServer());
await import('../apps/server/dist/ar-clothing.js');
