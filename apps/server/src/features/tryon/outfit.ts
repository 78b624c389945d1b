import { makeOutfit, type Look } from '@ar-clothing/contract';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError, invalidField } from '../../platform/errors.ts';
import { isListed, products } from '../catalog/tables.ts';
import { isOffered } from '../garments/outcome.ts';
import { garments } from '../garments/tables.ts';
import { tryOnJobs } from './tables.ts';

/** A refusal names the field, so that the app knows which half of an outfit is at fault. */
async function findWearable(db: Db, id: string, field: keyof Look) {
  const refuse = (code: 'not_found' | 'garment_unusable', message: string) =>
    new ApiError(code, message, { fields: { [field]: message } });
  const [product] = await db
    .select({
      id: products.id,
      name: products.name,
      garment: { id: garments.id, status: garments.status, kind: garments.kind },
    })
    .from(products)
    .leftJoin(garments, eq(garments.id, products.garmentId))
    .where(and(eq(products.id, id), isListed));
  if (!product) throw refuse('not_found', 'That product was not found');
  const { garment } = product;
  if (!garment || !isOffered(garment)) {
    throw refuse('garment_unusable', 'This product cannot be tried on');
  }
  return { ...product, garment };
}

/** The one or two garments of a look, as a job's columns. */
export async function findOutfit(db: Db, { productId, withProductId, bare = false }: Look) {
  const first = await findWearable(db, productId, 'productId');
  const second = withProductId ? await findWearable(db, withProductId, 'withProductId') : null;
  if (second && !makeOutfit(first.garment.kind, second.garment.kind)) {
    throw invalidField('withProductId', 'An outfit is a top with trousers or a skirt');
  }
  return {
    productId: first.id,
    productName: first.name,
    garmentId: first.garment.id,
    withProductId: second?.id ?? null,
    withProductName: second?.name ?? null,
    withGarmentId: second?.garment.id ?? null,
    bare,
  };
}
export type AskedOutfit = Awaited<ReturnType<typeof findOutfit>>;

type Pair = 'productId' | 'garmentId';
const OTHER_HALF = { productId: 'withProductId', garmentId: 'withGarmentId' } as const;

/** Whichever half was named first, the picture is the same. */
function hasSame(outfit: AskedOutfit, column: Pair) {
  const other = OTHER_HALF[column];
  const inOrder = (first: string | null, second: string | null) =>
    sql`(${tryOnJobs[column]} = ${first} and ${tryOnJobs[other]} is not distinct from ${second})`;
  return or(inOrder(outfit[column], outfit[other]), inOrder(outfit[other], outfit[column]));
}

/** Jobs that asked for these products. */
export const asksFor = (outfit: AskedOutfit) => hasSame(outfit, 'productId');

/** Jobs that draw this very picture. A retailer may have changed a try-on image since. */
export const draws = (outfit: AskedOutfit) =>
  and(asksFor(outfit), hasSame(outfit, 'garmentId'), eq(tryOnJobs.bare, outfit.bare));
