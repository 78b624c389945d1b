import type { Feature } from '../../platform/feature.ts';
import type { Platform } from '../../platform/platform.ts';
import { worker } from '../../platform/queue.ts';
import { addAddressRoutes } from './address-routes.ts';
import { addAuthRoutes } from './auth-routes.ts';
import { addDeletionRoutes } from './deletion-routes.ts';
import { finishDueDeletions, type DeletionPart } from './deletion.ts';
import type { GoogleTrust } from './google.ts';
import { mailResetLink, RESET_MAIL } from './password-reset.ts';
import { addProfileRoutes, type ProfileHooks } from './profile-routes.ts';
import { reapplyDeletions } from './reapply-deletions.ts';
import { addResetRoutes } from './reset-routes.tsx';
import { dropExpiredTokens } from './sessions.ts';

export const accountsFeature = (
  platform: Platform,
  google: GoogleTrust,
  deletionParts: DeletionPart[],
  profileHooks: ProfileHooks,
): Feature => ({
  open: () => reapplyDeletions(platform, deletionParts),
  workers: [worker(RESET_MAIL, ({ userId }) => mailResetLink(platform, userId))],
  sweeps: [() => dropExpiredTokens(platform), () => finishDueDeletions(platform, deletionParts)],

  async routes(api) {
    addAuthRoutes(api, platform, google);
    addProfileRoutes(api, platform, profileHooks);
    addAddressRoutes(api, platform);
    addDeletionRoutes(api, platform, google, deletionParts);
    await addResetRoutes(api, platform);
  },
});
