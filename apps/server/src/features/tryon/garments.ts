import {
  hangsFromShoulders,
  LENGTHS_BY_KIND,
  type GarmentCut,
  type GarmentInput,
  type GarmentKind,
} from '@ar-clothing/contract';
import type { Db } from '../../platform/database.ts';
import { invalidField } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { claimMedia } from '../media/store.ts';
import { garments, type GarmentRow } from './tables.ts';

const USUAL_CUT: Record<GarmentKind, GarmentCut> = {
  top: { kind: 'top', sleeve: 'short', length: 'hip' },
  dress: { kind: 'dress', sleeve: 'short', length: 'knee' },
  trousers: { kind: 'trousers', sleeve: 'none', length: 'ankle' },
  skirt: { kind: 'skirt', sleeve: 'none', length: 'knee' },
};

function completeCut(given: Partial<GarmentCut>, categoryCut: GarmentCut): GarmentCut {
  const { kind = categoryCut.kind } = given;
  const usual = kind === categoryCut.kind ? categoryCut : USUAL_CUT[kind];
  const { sleeve = usual.sleeve, length = usual.length } = given;
  if (!LENGTHS_BY_KIND[kind].includes(length)) {
    throw invalidField('tryOn.length', `Choose a length from: ${LENGTHS_BY_KIND[kind].join(', ')}`);
  }
  return { kind, sleeve: hangsFromShoulders(kind) ? sleeve : 'none', length };
}

/** The garment for a product's try-on image, which is kept from now on. */
export async function attachGarment(
  { clock }: Platform,
  tx: Db,
  retailerId: string,
  { imageKey, ...given }: GarmentInput,
  categoryCut: GarmentCut,
): Promise<GarmentRow> {
  const claim = { keys: [imageKey], ownerId: retailerId, field: 'tryOn.imageKey' };
  await claimMedia(tx, clock.now(), { ...claim, purpose: 'garment' });
  const [garment] = await tx
    .insert(garments)
    .values({ imageKey, ...completeCut(given, categoryCut) })
    .onConflictDoUpdate({
      target: [garments.imageKey, garments.kind, garments.sleeve, garments.length],
      set: { imageKey },
    })
    .returning();
  return garment;
}
