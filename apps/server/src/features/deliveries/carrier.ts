import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Carrier } from '../orders/desk.ts';
import { orders } from '../orders/tables.ts';
import { closeDelivery, openDelivery } from './order-hooks.ts';
import { deliveries, isHeld } from './tables.ts';

export const carrier: Carrier = {
  open: openDelivery,
  close: closeDelivery,
  deliverySql: sql`(
    select json_build_object(
      'id', deliveries.id, 'status', deliveries.status, 'partnerName', partner.name)
    from ${deliveries} left join ${users} partner on partner.id = deliveries.partner_id and ${isHeld}
    where deliveries.order_id = ${orders.id})`,
};
