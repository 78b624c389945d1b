import type { Order, OrderEvent, OrderLine } from '@ar-clothing/contract';
import { and, asc, desc, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { notFound } from '../../platform/errors.ts';
import { PAGE_FETCH } from '../../platform/paging.ts';
import { prepared } from '../../platform/prepared.ts';
import { shopNameSql, users, type UserRow } from '../accounts/tables.ts';
import { deliveries } from '../deliveries/tables.ts';
import {
  isOpen,
  orderEvents,
  orderLines,
  orders,
  payments,
  refunds,
  type PaymentRow,
} from './tables.ts';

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

/** One statement, so that each order agrees with itself. */
const selectOrders = (db: Db) =>
  db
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
    .leftJoin(deliveries, eq(deliveries.orderId, orders.id));

type Selected = Awaited<ReturnType<typeof selectOrders>>[number];

const toOrder = (
  { payment, refundStatus, deliveryCode, ...row }: Selected,
  viewer: Party,
): Order & { seq: number } => ({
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
});

/** A page's worth of the viewer's newest orders that match. */
export async function loadOrders(db: Db, viewer: Party, where: SQL | undefined) {
  const rows = await selectOrders(db)
    .where(and(isSeenBy(viewer), where))
    .orderBy(desc(orders.seq))
    .limit(PAGE_FETCH);
  return rows.map((row) => toOrder(row, viewer));
}

const checkoutQuery = prepared((db) =>
  selectOrders(db)
    .where(eq(orders.paymentRef, sql.placeholder('ref')))
    .orderBy(asc(orders.seq))
    .prepare('checkout_orders'),
);

/** All that a payment covers, as its customer sees it. */
export async function loadOrdersOf(db: Db, { ref, customerId }: PaymentRow): Promise<Order[]> {
  const rows = await checkoutQuery(db).execute({ ref });
  return rows.map((row) => toOrder(row, { id: customerId, role: 'customer' }));
}

export async function viewOrder(db: Db, viewer: Party, id: string): Promise<Order> {
  const [order] = await loadOrders(db, viewer, eq(orders.id, id));
  if (!order) throw notFound('order');
  return order;
}
