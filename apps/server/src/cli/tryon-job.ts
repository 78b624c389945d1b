import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  garmentCutSchema,
  hangsFromShoulders,
  LENGTHS_BY_KIND,
  USUAL_CUT,
} from '@ar-clothing/contract';
import type { Engine } from '@ar-clothing/tryon';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

const REMEMBERED_GARMENT_BYTES = 96 * 1024 * 1024;

const path = z.string().min(1);

export const tryonJobSchema = garmentCutSchema
  .partial()
  .extend({ person: path, garment: path, out: path })
  .transform(({ kind = 'top', sleeve = 'short', length, ...files }) => ({
    ...files,
    kind,
    sleeve: hangsFromShoulders(kind) ? sleeve : ('none' as const),
    length: length ?? USUAL_CUT[kind].length,
  }))
  .superRefine(({ kind, length }, context) => {
    if (LENGTHS_BY_KIND[kind].includes(length)) return;
    context.addIssue(`the length for kind ${kind} is one of ${LENGTHS_BY_KIND[kind].join(', ')}`);
  });
export type TryonJob = z.infer<typeof tryonJobSchema>;

const digest = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** Renders jobs to JPEG. As in the shop, each garment and each photo is read only once. */
export function createJobRunner(engine: Engine): (job: TryonJob) => Promise<Uint8Array> {
  const garments = new LRUCache<string, Uint8Array>({
    maxSize: REMEMBERED_GARMENT_BYTES,
    sizeCalculation: (stored) => stored.length,
  });
  return async ({ person, garment, kind, sleeve, length }) => {
    const [photo, image] = await Promise.all([readFile(person), readFile(garment)]);
    const key = [digest(image), kind, sleeve, length].join();
    const stored =
      garments.get(key) ?? (await engine.readGarment(image, { kind, sleeve, length })).stored;
    garments.set(key, stored);
    return (await engine.render({ photoId: digest(photo), photo, garment: stored })).picture;
  };
}
