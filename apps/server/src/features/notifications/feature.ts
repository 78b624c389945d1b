import { eq, or } from 'drizzle-orm';
import type { Feature } from '../../platform/feature.ts';
import type { Platform } from '../../platform/platform.ts';
import type { DeletionPart } from '../accounts/deletion.ts';
import { dropOldNotifications } from './inbox.ts';
import { addNotificationRoutes } from './routes.ts';
import { notifications } from './tables.ts';

export const notificationsFeature = (platform: Platform): Feature => ({
  routes: (api) => addNotificationRoutes(api, platform),
  sweeps: [() => dropOldNotifications(platform)],
});

/** Push tokens need no step here: they go with the sessions, at the request. */
export const notificationsDeletion: DeletionPart = {
  async onErase(tx, { id }) {
    await tx
      .delete(notifications)
      .where(or(eq(notifications.userId, id), eq(notifications.retailerId, id)));
  },
};
