import {
  positionOf,
  profilePatchSchema,
  ROLES,
  shopInputSchema,
  shopSchema,
  userSchema,
  type Place,
  type ProfilePatch,
  type Shop,
  type ShopInput,
} from '@ar-clothing/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Platform } from '../../platform/platform.ts';
import { signedIn } from './access.ts';
import { users, type UserRow } from './tables.ts';
import { lockUser, toUser } from './users.ts';

/** What other features do in the transaction that saves a change. */
export interface ProfileHooks {
  onAvatarChosen(tx: Db, before: UserRow, avatarKey: string | null): Promise<void>;
  onPickupSaved(tx: Db, retailerId: string, pickup: Place): Promise<void>;
}

const NO_PICKUP = { line1: null, city: null, lat: null, lng: null };

const toShop = ({ shopName, name, pickup }: UserRow): Shop => ({
  name: shopName ?? name,
  ...(pickup ?? NO_PICKUP),
});

const updateProfile = (db: Db, userId: string, patch: ProfilePatch, hooks: ProfileHooks) =>
  db.transaction(async (tx) => {
    const before = await lockUser(tx, userId);
    const { name, phone, avatarKey } = patch;
    if (avatarKey !== undefined) await hooks.onAvatarChosen(tx, before, avatarKey);
    const notifications = { ...before.notifications, ...patch.notifications };
    const [after] = await tx
      .update(users)
      .set({ name, phone: phone === '' ? null : phone, avatarKey, notifications })
      .where(eq(users.id, userId))
      .returning();
    return after;
  });

const saveShop = (db: Db, retailerId: string, input: ShopInput, hooks: ProfileHooks) =>
  db.transaction(async (tx) => {
    const { name, line1, city } = input;
    const position = positionOf(input);
    const pickup = line1 && city && position ? { line1, city, ...position } : undefined;
    const before = await lockUser(tx, retailerId);
    const [retailer] = await tx
      .update(users)
      .set({ shopName: name ?? before.shopName, pickup })
      .where(eq(users.id, retailerId))
      .returning();
    if (pickup) await hooks.onPickupSaved(tx, retailerId, pickup);
    return retailer;
  });

export function addProfileRoutes(api: Api, { db }: Platform, hooks: ProfileHooks): void {
  api.get(
    '/me',
    { config: { access: 'account' }, schema: { response: { 200: userSchema } } },
    (request) => toUser(signedIn(request)),
  );

  api.patch(
    '/me',
    {
      config: { access: ROLES },
      schema: { body: profilePatchSchema, response: { 200: userSchema } },
    },
    async (request) => toUser(await updateProfile(db, signedIn(request).id, request.body, hooks)),
  );

  api.get(
    '/shop',
    { config: { access: ['retailer'] }, schema: { response: { 200: shopSchema } } },
    (request) => toShop(signedIn(request)),
  );

  api.put(
    '/shop',
    {
      config: { access: ['retailer'] },
      schema: { body: shopInputSchema, response: { 200: shopSchema } },
    },
    async (request) => toShop(await saveShop(db, signedIn(request).id, request.body, hooks)),
  );
}
