import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The engine's program: once built, one file with all its code and the hashes of its weights. */
export const ENGINE_PROGRAM = new URL(
  `./engine-child${path.extname(import.meta.url)}`,
  import.meta.url,
);

/** Changes whenever that program does, and stored garments are then read again. It has no order. */
export const ENGINE_VERSION =
  createHash('sha256').update(readFileSync(ENGINE_PROGRAM)).digest().readUInt32BE() >>> 1;
