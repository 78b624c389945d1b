import {
  profilePatchSchema,
  ROLES,
  shopInputSchema,
  shopSchema,
  userSchema,
  type ProfilePatch,
  type Shop,
} from '@ar-clothing/contract';
import { eq } from 'drizzle-orm';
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

export function addProfileRoutes(api: Api, platform: Platform): void {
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
    async (request) => {
      const { name, line1, city, lat, lng } = request.body;
      const isWhole = line1 && city && lat !== undefined && lng !== undefined;
      const [retailer] = await platform.db
        .update(users)
        .set({ shopName: name, pickup: isWhole ? { line1, city, lat, lng } : undefined })
        .where(eq(users.id, signedIn(request).id))
        .returning();
      return toShop(retailer);
    },
  );
}
