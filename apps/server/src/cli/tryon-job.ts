import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  garmentCutSchema,
  hangsFromShoulders,
  LENGTHS_BY_KIND,
  USUAL_CUT,
} from '@ar-clothing/contract';
import type { Engine, GarmentReading, Rendering } from '@ar-clothing/tryon';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

const REMEMBERED_GARMENT_BYTES = 96 * 1024 * 1024;

const path = z.string().min(1);

const wornSchema = garmentCutSchema
  .partial()
  .extend({ garment: path })
  .transform(({ garment, kind = 'top', sleeve = 'short', length }) => ({
    garment,
    kind,
    sleeve: hangsFromShoulders(kind) ? sleeve : ('none' as const),
    length: length ?? USUAL_CUT[kind].length,
  }))
  .superRefine(({ kind, length }, context) => {
    if (LENGTHS_BY_KIND[kind].includes(length)) return;
    context.addIssue(`the length for kind ${kind} is one of ${LENGTHS_BY_KIND[kind].join(', ')}`);
  });
type Worn = z.infer<typeof wornSchema>;

const isOutfit = (kinds: string[]) =>
  kinds.includes('top') && (kinds.includes('trousers') || kinds.includes('skirt'));

export const tryonJobSchema = z
  .object({
    person: path,
    out: path,
    bare: z.boolean().default(false),
    with: wornSchema.optional(),
  })
  .and(wornSchema)
  .refine(
    (job) => !job.with || isOutfit([job.kind, job.with.kind]),
    'an outfit is a top with trousers or a skirt',
  );
export type TryonJob = z.infer<typeof tryonJobSchema>;

const digest = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

type Reading = Pick<GarmentReading, 'stored' | 'doubt'>;

export interface JobResult extends Rendering {
  /** Why a shop would hold a garment of this job back until its retailer had checked it. */
  doubt?: string;
}

/** Renders jobs. As in the shop, each garment and each photo is read only once. */
export function createJobRunner(engine: Engine): (job: TryonJob) => Promise<JobResult> {
  const garments = new LRUCache<string, Reading>({
    maxSize: REMEMBERED_GARMENT_BYTES,
    sizeCalculation: ({ stored }) => stored.length,
  });
  async function read({ garment, kind, sleeve, length }: Worn): Promise<Reading> {
    const image = await readFile(garment);
    const key = [digest(image), kind, sleeve, length].join();
    const { stored, doubt } =
      garments.get(key) ?? (await engine.readGarment(image, { kind, sleeve, length }));
    garments.set(key, { stored, doubt });
    return { stored, doubt };
  }
  return async (job) => {
    const photo = await readFile(job.person);
    const [first, other] = [await read(job), job.with && (await read(job.with))];
    const rendering = await engine.render({
      photoId: digest(photo),
      photo,
      garment: first.stored,
      withGarment: other?.stored,
      bare: job.bare,
    });
    return { ...rendering, doubt: (first.doubt ?? other?.doubt)?.message };
  };
}
