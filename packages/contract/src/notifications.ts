import { z } from 'zod';
import { NOTIFICATION_KINDS } from './accounts.ts';
import { idSchema, pageSchema, requiredText, timeSchema } from './common.ts';
import { NOTIFICATION } from './limits.ts';

/** What a notification is about, and so what tapping it opens. */
export const notificationDataSchema = z
  .object({ orderId: idSchema, status: z.string(), productId: idSchema, deliveryId: idSchema })
  .partial();
export type NotificationData = z.infer<typeof notificationDataSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** A `listing` message tells a retailer what happened to a product, and has no toggle. */
  kind: z.enum([...NOTIFICATION_KINDS, 'listing']),
  title: z.string(),
  body: z.string(),
  data: notificationDataSchema,
  readAt: timeSchema.nullable(),
  createdAt: timeSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

/** `GET /notifications`, newest first. */
export const inboxSchema = pageSchema(notificationSchema).extend({ unreadCount: z.int() });
export type InboxPage = z.infer<typeof inboxSchema>;

/** `POST /push-tokens`. */
export const pushTokenSchema = z.object({
  token: requiredText(NOTIFICATION.maxPushToken),
  platform: requiredText(NOTIFICATION.maxPlatform),
});
export type PushToken = z.infer<typeof pushTokenSchema>;
