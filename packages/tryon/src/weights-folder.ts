import { fileURLToPath } from 'node:url';

/** The project's own weights. This file lies as deep as the server's bundle, so one path serves both. */
export const OWN_WEIGHTS = fileURLToPath(
  new URL('../../../packages/tryon/weights', import.meta.url),
);
