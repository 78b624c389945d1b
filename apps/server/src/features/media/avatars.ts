import { eq, sql } from 'drizzle-orm';
import type { Platform } from '../../platform/platform.ts';
import type { DeletionPart } from '../accounts/deletion.ts';
import type { ProfileHooks } from '../accounts/profile-routes.ts';
import { claimMedia, discardMedia, purgeMedia } from './store.ts';
import { media } from './tables.ts';

export const swapAvatar =
  ({ clock }: Platform): ProfileHooks['onAvatarChosen'] =>
  async (tx, { id: ownerId, avatarKey: oldKey }, key) => {
    if (key) {
      await claimMedia(tx, clock.now(), {
        keys: [key],
        ownerId,
        field: 'avatarKey',
        purpose: 'avatar',
      });
    }
    if (oldKey && key !== oldKey) await discardMedia(tx, eq(media.key, oldKey));
  };

export const mediaDeletion = (platform: Platform): DeletionPart => ({
  afterRequest: () => purgeMedia(platform),
  onErase: (tx, { id }) =>
    discardMedia(tx, sql`${media.ownerId} = ${id} and ${media.purpose} = 'avatar'`),
});
