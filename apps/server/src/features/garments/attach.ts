import { statedBy, type GarmentCut, type GarmentInput } from '@ar-clothing/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { claimMedia, keepMedia } from '../media/store.ts';
import { queueCheck } from './check.ts';
import { filesMadeFor, WITHOUT_DOUBT } from './outcome.ts';
import { findOrAdd, settledChoices } from './request.ts';
import { garments, type GarmentRow } from './tables.ts';

/** The product that is being saved. */
interface Listing {
  retailerId: string;
  /** Its garment until now. */
  garmentId: string | null;
  categoryCut: GarmentCut;
  hasNewCategory: boolean;
}

/** For the image that the product already has, whatever a save leaves out stays as it is. */
async function withKnownAnswers(tx: Db, input: GarmentInput, listing: Listing) {
  const { garmentId, categoryCut, hasNewCategory } = listing;
  const [current] = garmentId
    ? await tx
        .select()
        .from(garments)
        .where(and(eq(garments.id, garmentId), eq(garments.imageKey, input.imageKey)))
    : [];
  const kind = input.kind ?? (current && !hasNewCategory ? current : categoryCut).kind;
  const choices = current?.kind === kind && settledChoices(current);
  const stated = kind === categoryCut.kind && statedBy(categoryCut);
  return { ...stated, ...choices, corrections: current?.corrections, ...input, kind };
}

async function confirm(tx: Db, { id, status }: GarmentRow): Promise<void> {
  await tx
    .update(garments)
    .set({ confirmed: true, ...(status === 'doubtful' && WITHOUT_DOUBT) })
    .where(eq(garments.id, id));
}

/** Gives the id of the garment for a product's try-on image, which is kept from now on. */
export async function attachGarment(
  platform: Platform,
  tx: Db,
  input: GarmentInput,
  listing: Listing,
): Promise<string> {
  const { retailerId, categoryCut } = listing;
  const claim = { keys: [input.imageKey], ownerId: retailerId, field: 'tryOn.imageKey' };
  await claimMedia(tx, platform.clock.now(), { ...claim, purpose: 'garment' });
  const garment = await findOrAdd(
    tx,
    await withKnownAnswers(tx, input, listing),
    categoryCut,
    null,
  );
  await keepMedia(tx, filesMadeFor(garment), null);
  if (input.confirmed) await confirm(tx, garment);
  await queueCheck(platform, tx, garment, retailerId);
  return garment.id;
}
