import { applyChanges, type CartChange } from '@ar-clothing/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { setCartLine } from './cart.ts';
import { cartChanges, cartLines } from './tables.ts';

/** Far more than a customer makes on other devices while one waits to resend. */
const IDS_KEPT = 1000;

/** Gives the changes that are new, and remembers them. Its lock makes a customer's calls take turns. */
async function claimNew(tx: Db, userId: string, changes: CartChange[]): Promise<CartChange[]> {
  const [known] = await tx
    .insert(cartChanges)
    .values({ userId })
    .onConflictDoUpdate({ target: cartChanges.userId, set: { userId } })
    .returning();
  const byId = new Map(changes.map((change) => [change.id.toLowerCase(), change]));
  for (const id of known.ids) byId.delete(id);
  const ids = [...byId.keys(), ...known.ids].slice(0, IDS_KEPT);
  await tx.update(cartChanges).set({ ids }).where(eq(cartChanges.userId, userId));
  return [...byId.values()];
}

/** Applies changes to the line as it is now, so they undo neither a purchase nor another's edit. */
export const changeCartLine = (db: Db, userId: string, variantId: string, sent: CartChange[]) =>
  db.transaction(async (tx) => {
    const changes = await claimNew(tx, userId, sent);
    if (changes.length === 0) return;
    const [line] = await tx
      .select()
      .from(cartLines)
      .where(and(eq(cartLines.userId, userId), eq(cartLines.variantId, variantId)))
      .for('update');
    await setCartLine(tx, userId, variantId, applyChanges(line, changes));
  });
