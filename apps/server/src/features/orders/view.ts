import type { Order, OrderEvent, OrderLine } from '@ar-clothing/contract';
import { and, desc, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { notFound } from '../../platform/errors.ts';
import { PAGE_FETCH } from '../../platform/paging.ts';
import { shopNameSql, users, type UserRow } from '../accounts/tables.ts';
import { deliveries } from '../deliveries/tables.ts';
import { isOpen, payments, refunds } from '../payments/tables.ts';
import { orderEvents, orderLines, orders } from './tables.ts';

export type Party = Pick<UserRow, 'id' | 'role'>;

/** A customer's orders, or those of a retailer that were paid for. */
export const isSeenBy = ({ id, role }: Party): SQL | undefined =>
  role === 'customer'
    ? eq(orders.customerId, id)
    : and(eq(orders.retailerId, id), isNotNull(orders.paidAt));

const linesSql = sql<OrderLine[]>`(
  select json_agg(json_build_object(
    'orderId', order_id, 'variantId', variant_id, 'nameSnapshot', name_snapshot, 'size', size,
    'unitMinor', unit_minor, 'qty', qty, 'coverKey', cover_key) order by sort)
  from ${orderLines} where order_id = ${orders.id})`;

const timelineSql = sql<OrderEvent[]>`(
  select json_agg(json_build_object('status', status, 'at', at) order by seq)
  from ${orderEvents} where order_id = ${orders.id})`;

/** The viewer's newest orders that match. One statement, so that each order agrees with itself. */
export async function loadOrders(
  db: Db,
  viewer: Party,
  where: SQL | undefined,
  limit = PAGE_FETCH,
): Promise<(Order & { seq: number })[]> {
  const rows = await db
    .select({
      ...getTableColumns(orders),
      shopName: shopNameSql,
      lines: linesSql,
      timeline: timelineSql,
      payment: {
        amountMinor: payments.amountMinor,
        expiresAt: payments.expiresAt,
        refusals: payments.refusals,
      },
      refundStatus: refunds.status,
      deliveryId: deliveries.id,
    })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.retailerId))
    .leftJoin(payments, and(eq(payments.ref, orders.paymentRef), isOpen))
    .leftJoin(refunds, eq(refunds.orderId, orders.id))
    .leftJoin(deliveries, eq(deliveries.orderId, orders.id))
    .where(and(isSeenBy(viewer), where))
    .orderBy(desc(orders.seq))
    .limit(limit);

  return rows.map(({ payment, refundStatus, deliveryCode, ...row }) => ({
    ...row,
    timeline: row.timeline.map(({ status, at }) => ({ status, at: new Date(at).toISOString() })),
    openPayment: payment && {
      amountMinor: payment.amountMinor,
      expiresAt: payment.expiresAt.toISOString(),
      refusals: payment.refusals.length,
    },
    refund: refundStatus && { status: refundStatus, amountMinor: row.totalMinor },
    deliveryCode: viewer.role === 'customer' ? deliveryCode : undefined,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
}

export async function viewOrder(db: Db, viewer: Party, id: string): Promise<Order> {
  const [order] = await loadOrders(db, viewer, eq(orders.id, id));
  if (!order) throw notFound('order');
  return order;
}
