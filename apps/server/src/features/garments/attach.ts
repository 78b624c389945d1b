import {
  hangsFromShoulders,
  LENGTHS_BY_KIND,
  USUAL_CUT,
  type GarmentCheckInput,
  type GarmentCut,
  type GarmentInput,
} from '@ar-clothing/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { invalidField } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { claimMedia, holdMedia, keepMedia } from '../media/store.ts';
import { queueChecks } from './check.ts';
import { filesMadeFor } from './outcome.ts';
import { garments, type GarmentRow } from './tables.ts';

function completeCut(given: Partial<GarmentCut>, categoryCut: GarmentCut): GarmentCut {
  const { kind = categoryCut.kind } = given;
  const usual = kind === categoryCut.kind ? categoryCut : USUAL_CUT[kind];
  const { sleeve = usual.sleeve, length = usual.length } = given;
  if (!LENGTHS_BY_KIND[kind].includes(length)) {
    throw invalidField('tryOn.length', `Choose a length from: ${LENGTHS_BY_KIND[kind].join(', ')}`);
  }
  return { kind, sleeve: hangsFromShoulders(kind) ? sleeve : 'none', length };
}

async function findOrAdd(platform: Platform, tx: Db, imageKey: string, cut: GarmentCut) {
  const [garment] = await tx
    .insert(garments)
    .values({ imageKey, ...cut })
    .onConflictDoUpdate({
      target: [garments.imageKey, garments.kind, garments.sleeve, garments.length],
      set: { imageKey },
    })
    .returning();
  const [queued] = await queueChecks(platform, tx, eq(garments.id, garment.id));
  return queued ?? garment;
}

/** The garment for a product's try-on image, which is kept from now on. */
export async function attachGarment(
  platform: Platform,
  tx: Db,
  retailerId: string,
  { imageKey, ...given }: GarmentInput,
  categoryCut: GarmentCut,
): Promise<GarmentRow> {
  const claim = { keys: [imageKey], ownerId: retailerId, field: 'tryOn.imageKey' };
  await claimMedia(tx, platform.clock.now(), { ...claim, purpose: 'garment' });
  const cuts = await tx.select().from(garments).where(eq(garments.imageKey, imageKey));
  await keepMedia(tx, cuts.flatMap(filesMadeFor), null);
  return findOrAdd(platform, tx, imageKey, completeCut(given, categoryCut));
}

/** The garment for an upload that no product may use yet. It lasts as long as the upload. */
export const draftGarment = (
  platform: Platform,
  retailerId: string,
  { imageKey, ...cut }: GarmentCheckInput,
): Promise<GarmentRow> =>
  platform.db.transaction(async (tx) => {
    const claim = { keys: [imageKey], ownerId: retailerId, field: 'imageKey' };
    await holdMedia(tx, platform.clock.now(), { ...claim, purpose: 'garment' });
    return findOrAdd(platform, tx, imageKey, completeCut(cut, cut));
  });
