import type { Order, OrderEvent, OrderLine } from '@ar-clothing/contract';
import { and, asc, desc, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import { notFound } from '../../platform/errors.ts';
import { PAGE_FETCH } from '../../platform/paging.ts';
import { shopNameSql, users, type UserRow } from '../accounts/tables.ts';
import type { OrderDesk } from './desk.ts';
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
    'colour', colour, 'unitMinor', unit_minor, 'qty', qty, 'coverKey', cover_key) order by sort)
  from ${orderLines} where order_id = ${orders.id})`;

const timelineSql = sql<OrderEvent[]>`(
  select json_agg(json_build_object('status', status, 'at', at) order by seq)
  from ${orderEvents} where order_id = ${orders.id})`;

/** One statement, so that each order agrees with itself. */
const selectOrders = ({ db, carrier }: OrderDesk) =>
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
      delivery: carrier.deliverySql,
    })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.retailerId))
    .leftJoin(payments, and(eq(payments.ref, orders.paymentRef), isOpen))
    .leftJoin(refunds, eq(refunds.orderId, orders.id));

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
  deliveryId: row.delivery?.id ?? null,
  deliveryCode: viewer.role === 'customer' ? deliveryCode : undefined,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

/** A page's worth of the viewer's newest orders that match. */
export async function loadOrders(desk: OrderDesk, viewer: Party, where: SQL | undefined) {
  const rows = await selectOrders(desk)
    .where(and(isSeenBy(viewer), where))
    .orderBy(desc(orders.seq))
    .limit(PAGE_FETCH);
  return rows.map((row) => toOrder(row, viewer));
}

/** Makes the reader of all that a payment covers, as its customer sees it. */
export function prepareOrdersOf(desk: OrderDesk) {
  const query = selectOrders(desk)
    .where(eq(orders.paymentRef, sql.placeholder('ref')))
    .orderBy(asc(orders.seq))
    .prepare('checkout_orders');
  return async ({ ref, customerId }: PaymentRow): Promise<Order[]> =>
    (await query.execute({ ref })).map((row) => toOrder(row, { id: customerId, role: 'customer' }));
}

export async function viewOrder(desk: OrderDesk, viewer: Party, id: string): Promise<Order> {
  const [order] = await loadOrders(desk, viewer, eq(orders.id, id));
  if (!order) throw notFound('order');
  return order;
}
