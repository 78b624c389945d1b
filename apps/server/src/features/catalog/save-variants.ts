import type { VariantInput } from '@ar-clothing/contract';
import { asc, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { invalidField } from '../../platform/errors.ts';
import { variants } from './tables.ts';

/** Applies the retailer's change to today's stock, so that sales made meanwhile stay sold. */
const stockAfterEdit = (current: number, { stock, stockSeen }: VariantInput): number =>
  stockSeen === undefined ? stock : Math.max(0, current + stock - stockSeen);

/** Makes the product's sizes those given. One left out is archived, as orders point at it. */
export async function saveVariants(tx: Db, productId: string, rows: VariantInput[]) {
  const stored = await tx
    .select()
    .from(variants)
    .where(eq(variants.productId, productId))
    .orderBy(asc(variants.id))
    .for('no key update');
  const unused = new Map(stored.map((variant) => [variant.id, variant]));
  const namedIds = new Set(rows.map(({ id }) => id));

  for (const [sort, row] of rows.entries()) {
    const { size } = row;
    // A size sent again without its id is still the same size, in carts and orders too.
    const current = row.id
      ? unused.get(row.id)
      : [...unused.values()].find(
          (old) => !namedIds.has(old.id) && old.size.toLowerCase() === size.toLowerCase(),
        );
    if (current) {
      unused.delete(current.id);
      await tx
        .update(variants)
        .set({ size, sort, stock: stockAfterEdit(current.stock, row), archived: false })
        .where(eq(variants.id, current.id));
    } else if (row.id) {
      throw invalidField(`variants.${sort}.id`, `Size ${size} is not one of this product's`);
    } else {
      await tx.insert(variants).values({ productId, size, sort, stock: row.stock });
    }
  }
  if (unused.size > 0) {
    await tx
      .update(variants)
      .set({ archived: true })
      .where(inArray(variants.id, [...unused.keys()]));
  }
}
