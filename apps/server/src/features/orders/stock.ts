import { asc, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError } from '../../platform/errors.ts';
import { variants } from '../catalog/tables.ts';
import { orderLines, type OrderRow } from './tables.ts';

interface Units {
  variantId: string;
  qty: number;
}

interface WantedUnits extends Units {
  name: string;
  size: string;
}

export function outOfStock(lines: (WantedUnits & { available: number })[]): ApiError {
  const faults = lines.map(
    ({ name, size, available }) =>
      `${name} (${size}) ${available > 0 ? `has only ${available} left` : 'is no longer available'}`,
  );
  return new ApiError('out_of_stock', faults.join('; '), {
    lines: lines.map(({ variantId, available }) => ({ variantId, available })),
  });
}

async function unitsOf(tx: Db, orders: OrderRow[]): Promise<Units[]> {
  if (orders.length === 0) return [];
  const ids = orders.map(({ id }) => id);
  return tx.select().from(orderLines).where(inArray(orderLines.orderId, ids));
}

/**
 * Puts the units of `returned` back and takes those `wanted`, all or nothing. Call it once in a
 * transaction, and last: it takes all its locks in one go, and other buyers wait for them.
 */
export async function moveStock(tx: Db, returned: OrderRow[], wanted: WantedUnits[] = []) {
  const back = await unitsOf(tx, returned);
  const ids = [...new Set([...back, ...wanted].map(({ variantId }) => variantId))];
  if (ids.length === 0) return;

  const locked = await tx
    .select({ id: variants.id, stock: variants.stock })
    .from(variants)
    .where(inArray(variants.id, ids))
    .orderBy(asc(variants.id))
    .for('no key update');
  const stock = new Map(locked.map((variant) => [variant.id, variant.stock]));
  const stockOf = (id: string) => stock.get(id) ?? 0;

  for (const { variantId, qty } of back) stock.set(variantId, stockOf(variantId) + qty);
  const short = wanted
    .map((line) => ({ ...line, available: stockOf(line.variantId) }))
    .filter(({ qty, available }) => qty > available);
  if (short.length > 0) throw outOfStock(short);
  for (const { variantId, qty } of wanted) stock.set(variantId, stockOf(variantId) - qty);

  const stockById = JSON.stringify(Object.fromEntries(stock));
  await tx
    .update(variants)
    .set({ stock: sql`(${stockById}::text::jsonb ->> ${variants.id}::text)::int` })
    .where(inArray(variants.id, ids));
}
