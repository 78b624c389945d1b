import {
  ACCOUNT,
  addressPositionProblem,
  type Address,
  type AddressInput,
} from '@ar-clothing/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError, invalidField, notFound } from '../../platform/errors.ts';
import { addresses } from './tables.ts';
import { lockUser } from './users.ts';

/** The default one first, then the newest. */
export const listAddresses = (db: Db, userId: string): Promise<Address[]> =>
  db
    .select()
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(desc(addresses.isDefault), desc(addresses.seq));

export async function savedAddress(db: Db, userId: string, id: string): Promise<Address> {
  const [address] = await db
    .select()
    .from(addresses)
    .where(and(eq(addresses.id, id), eq(addresses.userId, userId)));
  if (!address) throw notFound('address');
  return address;
}

/** Leaves exactly one default: the chosen address, or else the first of the list. */
async function settleDefault(tx: Db, userId: string, chosenId?: string): Promise<void> {
  const id = chosenId ?? (await listAddresses(tx, userId))[0]?.id;
  if (!id) return;
  await tx
    .update(addresses)
    .set({ isDefault: sql`${addresses.id} = ${id}` })
    .where(eq(addresses.userId, userId));
}

async function applyPatch(tx: Db, before: Address, patch: Partial<AddressInput>) {
  const { id, userId } = before;
  const { lat, lng, postcode } = { ...before, ...patch };
  const problem = addressPositionProblem({ lat, lng });
  if (problem) throw invalidField('lat', problem);
  await tx
    .update(addresses)
    .set({ ...patch, postcode: postcode || null })
    .where(eq(addresses.id, id));
  await settleDefault(tx, userId, patch.isDefault ? id : undefined);
  return savedAddress(tx, userId, id);
}

/** A repeat under the same `saveKey` saves over the first, since it may have been edited since. */
export const addAddress = (db: Db, userId: string, input: AddressInput, saveKey?: string) =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const saved = await tx.select().from(addresses).where(eq(addresses.userId, userId));
    const first = saved.find((address) => address.saveKey === saveKey);
    if (first) return applyPatch(tx, first, input);
    if (saved.length >= ACCOUNT.maxAddresses) {
      throw new ApiError('conflict', `You can save up to ${ACCOUNT.maxAddresses} addresses`);
    }
    const [{ id }] = await tx
      .insert(addresses)
      .values({ ...input, postcode: input.postcode || null, userId, saveKey })
      .returning();
    await settleDefault(tx, userId, input.isDefault ? id : undefined);
    return savedAddress(tx, userId, id);
  });

export const changeAddress = (db: Db, userId: string, id: string, patch: Partial<AddressInput>) =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId);
    return applyPatch(tx, await savedAddress(tx, userId, id), patch);
  });

export const removeAddress = (db: Db, userId: string, id: string) =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await savedAddress(tx, userId, id);
    await tx.delete(addresses).where(eq(addresses.id, id));
    await settleDefault(tx, userId);
  });
