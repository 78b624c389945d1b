import { accountRules } from './accounts.ts';
import { catalogRules } from './catalog.ts';
import { deliveryRules } from './deliveries.ts';
import { notificationRules } from './notifications.ts';
import { openRules } from './open.ts';
import { orderRules } from './orders.ts';
import { tryOnRules } from './tryon.ts';

/**
 * Who may call each route. `who` is a list of roles, 'account', 'guest', 'public', 'admin' or
 * 'loopback'. `owned(shop)` makes something of one user's and gives `{ owner, path, body }`: a
 * request that works for them and is a 404 for others. `shared` marks an id that nobody owns.
 */
export const ACCESS_TABLES = [
  openRules,
  accountRules,
  catalogRules,
  orderRules,
  deliveryRules,
  notificationRules,
  tryOnRules,
];
