import { PRODUCT, type VariantInput } from '@ar-clothing/contract';
import { asc, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { invalidField } from '../../platform/errors.ts';
import { withdrawHolds } from './holds/holds.ts';
import { variants } from './tables.ts';

const isSameSize = (a: string, b: string) => a.toLowerCase() === b.toLowerCase();

/**
 * Applies the retailer's change to today's stock, so that sales made meanwhile stay sold. A size
 * that is set to 0, or lowered by more than is left, is taken off sale with its held units too.
 */
function stockAfterEdit(current: number, { stock, stockSeen }: VariantInput) {
  const left = stockSeen === undefined ? stock : current + stock - stockSeen;
  const isWithdrawn = left < 0 || (stock === 0 && stockSeen !== 0);
  return { stock: isWithdrawn ? 0 : left, isWithdrawn };
}

/**
 * Makes the product's sizes those given. A size is its label: carts and orders point at it, so one
 * that is left out or typed over is archived, and comes back as itself. With `sizesSeen`, those
 * that another device has added or removed since stay so.
 */
export async function saveVariants(
  tx: Db,
  productId: string,
  rows: VariantInput[],
  sizesSeen?: string[],
) {
  const stored = await tx
    .select()
    .from(variants)
    .where(eq(variants.productId, productId))
    .orderBy(asc(variants.id))
    .for('no key update');
  const wasSeen = (size: string) => sizesSeen?.some((seen) => isSameSize(seen, size));
  const unlisted = stored.filter(
    ({ size, archived }) => !archived && !rows.some((row) => isSameSize(row.size, size)),
  );
  const removed = unlisted.filter(({ size }) => wasSeen(size) ?? true).map(({ id }) => id);
  if (rows.length + unlisted.length - removed.length > PRODUCT.maxSizes) {
    throw invalidField(
      'variants',
      `With those added elsewhere, that is over ${PRODUCT.maxSizes} sizes`,
    );
  }

  const withdrawn = [...removed];
  for (const [sort, row] of rows.entries()) {
    const { size } = row;
    if (row.id && !stored.some(({ id }) => id === row.id)) {
      throw invalidField(`variants.${sort}.id`, `Size ${size} is not one of this product's`);
    }
    const namesakes = stored.filter((old) => isSameSize(old.size, size));
    const current = namesakes.find(({ archived }) => !archived) ?? namesakes.at(0);
    if (!current) {
      await tx.insert(variants).values({ productId, size, sort, stock: row.stock });
    } else if (!(current.archived && wasSeen(size) && row.stock === row.stockSeen)) {
      const isTypedOver = row.id && row.id !== current.id;
      const edit = isTypedOver ? { size, stock: row.stock } : row;
      const { stock, isWithdrawn } = stockAfterEdit(current.stock, edit);
      if (isWithdrawn) withdrawn.push(current.id);
      await tx
        .update(variants)
        .set({ size, sort, stock, archived: false })
        .where(eq(variants.id, current.id));
    }
  }
  if (removed.length > 0) {
    await tx.update(variants).set({ archived: true }).where(inArray(variants.id, removed));
  }
  await withdrawHolds(tx, withdrawn);
}
