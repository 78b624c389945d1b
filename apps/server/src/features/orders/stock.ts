import { asc, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError } from '../../platform/errors.ts';
import { endHolds } from '../catalog/holds/holds.ts';
import { stockHolds } from '../catalog/holds/tables.ts';
import { variants } from '../catalog/tables.ts';
import { orderLines, type OrderRow, type PaymentRow } from './tables.ts';

interface Item {
  variantId: string;
  name: string;
  size: string;
}

interface Wanted {
  payment: PaymentRow;
  lines: (Item & { qty: number })[];
}

export function outOfStock(lines: (Item & { available: number })[]): ApiError {
  const faults = lines.map(
    ({ name, size, available }) =>
      `${name} (${size}) ${available > 0 ? `has only ${available} left` : 'is no longer available'}`,
  );
  return new ApiError('out_of_stock', faults.join('; '), {
    lines: lines.map(({ variantId, available }) => ({ variantId, available })),
  });
}

async function linesOf(tx: Db, orders: OrderRow[]) {
  if (orders.length === 0) return [];
  const ids = orders.map(({ id }) => id);
  return tx.select().from(orderLines).where(inArray(orderLines.orderId, ids));
}

/** Gives the units of each size that these orders held, and that were taken off sale meanwhile. */
async function releaseHolds(tx: Db, orders: OrderRow[]): Promise<Map<string, number>> {
  const refs = orders.filter(({ paidAt }) => !paidAt).map(({ paymentRef }) => paymentRef);
  const withdrawn = new Map<string, number>();
  for (const hold of refs.length > 0 ? await endHolds(tx, refs) : []) {
    addTo(withdrawn, hold.variantId, hold.withdrawn);
  }
  return withdrawn;
}

function addTo(counts: Map<string, number>, id: string, units: number): void {
  counts.set(id, (counts.get(id) ?? 0) + units);
}

/**
 * Puts the units of `returned` back and holds those `wanted`, all or nothing. Call it once in a
 * transaction, and last: it takes all its locks in one go, and other buyers wait for them.
 */
export async function moveStock(tx: Db, returned: OrderRow[], wanted?: Wanted) {
  const back = await linesOf(tx, returned);
  const lines = wanted?.lines ?? [];
  const ids = [...new Set([...back, ...lines].map(({ variantId }) => variantId))];
  if (ids.length === 0) return;

  const locked = await tx
    .select({ id: variants.id, stock: variants.stock })
    .from(variants)
    .where(inArray(variants.id, ids))
    .orderBy(asc(variants.id))
    .for('no key update');
  const stock = new Map(locked.map((variant) => [variant.id, variant.stock]));
  const withdrawn = await releaseHolds(tx, returned);

  for (const { variantId, qty } of back) addTo(stock, variantId, qty);
  const short = lines
    .map((line) => ({ ...line, available: stock.get(line.variantId) ?? 0 }))
    .filter(({ qty, available }) => qty > available);
  if (short.length > 0) throw outOfStock(short);

  // Withdrawn units pass to their holder's next checkout, and are otherwise gone.
  const holds = wanted?.lines.map(({ variantId, qty }) => ({
    customerId: wanted.payment.customerId,
    paymentRef: wanted.payment.ref,
    variantId,
    qty,
    withdrawn: Math.min(qty, withdrawn.get(variantId) ?? 0),
  }));
  for (const [variantId, units] of withdrawn) addTo(stock, variantId, -units);
  for (const hold of holds ?? []) addTo(stock, hold.variantId, hold.withdrawn - hold.qty);

  const stockById = JSON.stringify(Object.fromEntries(stock));
  await (holds ? tx.with(tx.$with('held').as(tx.insert(stockHolds).values(holds))) : tx)
    .update(variants)
    .set({ stock: sql`(${stockById}::text::jsonb ->> ${variants.id}::text)::int` })
    .where(inArray(variants.id, ids));
}
