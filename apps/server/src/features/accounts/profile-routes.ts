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
import { claimMedia, discardMedia } from '../media/store.ts';
import { media } from '../media/tables.ts';
import { signedIn } from './access.ts';
import { users, type UserRow } from './tables.ts';
import { lockUser, toUser } from './users.ts';

const NO_PICKUP = { line1: null, city: null, lat: null, lng: null };

const toShop = ({ shopName, name, pickup }: UserRow): Shop => ({
  name: shopName ?? name,
  ...(pickup ?? NO_PICKUP),
});

const updateProfile = ({ db, clock }: Platform, userId: string, patch: ProfilePatch) =>
  db.transaction(async (tx) => {
    const before = await lockUser(tx, userId);
    const { name, phone, avatarKey } = patch;
    if (avatarKey) {
      const claim = { keys: [avatarKey], ownerId: userId, field: 'avatarKey' };
      await claimMedia(tx, clock.now(), { ...claim, purpose: 'avatar' });
    }
    if (before.avatarKey && avatarKey !== undefined && avatarKey !== before.avatarKey) {
      await discardMedia(tx, eq(media.key, before.avatarKey));
    }
    const notifications = { ...before.notifications, ...patch.notifications };
    const [after] = await tx
      .update(users)
      .set({ name, phone: phone === '' ? null : phone, avatarKey, notifications })
      .where(eq(users.id, userId))
      .returning();
    return after;
  });

/** Runs in the transaction that saves a retailer's pickup point. */
export type OnPickupSaved = (tx: Db, retailerId: string, pickup: Place) => Promise<void>;

const saveShop = (db: Db, retailerId: string, input: ShopInput, onPickupSaved: OnPickupSaved) =>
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
    if (pickup) await onPickupSaved(tx, retailerId, pickup);
    return retailer;
  });

export function addProfileRoutes(api: Api, platform: Platform, onPickupSaved: OnPickupSaved): void {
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
    async (request) => toUser(await updateProfile(platform, signedIn(request).id, request.body)),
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
    async (request) =>
      toShop(await saveShop(platform.db, signedIn(request).id, request.body, onPickupSaved)),
  );
}
