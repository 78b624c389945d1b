import type { Order } from '@ar-clothing/contract';
import type { SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import type { OrderRow } from './tables.ts';

/** What orders need of deliveries, which build on them. */
export interface Carrier {
  /** For a locked order that has just become ready. */
  open(tx: Db, now: Date, order: OrderRow): Promise<void>;
  /** For a locked order that has just been called off. */
  close(tx: Db, now: Date, orderId: string): Promise<void>;
  /** For a query of `orders`: each one's delivery. */
  deliverySql: SQL<(NonNullable<Order['delivery']> & { id: string }) | null>;
}

export interface OrderDesk extends Platform {
  carrier: Carrier;
}
