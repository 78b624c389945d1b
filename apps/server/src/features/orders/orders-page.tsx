import {
  formatMoney,
  ORDER,
  orderLabel,
  reasonSchema,
  UNDER_WAY_STATUSES,
} from '@ar-clothing/contract';
import { subHours } from 'date-fns';
import { and, asc, desc, eq, inArray, lte, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { invalidField } from '../../platform/errors.ts';
import { shopNameSql, users } from '../accounts/tables.ts';
import { Action, ROWS_SHOWN, shopTime, Table, type OfficePage } from '../admin/office-page.tsx';
import { cancelAndRefund } from './cancel.ts';
import type { OrderDesk } from './desk.ts';
import { orders } from './tables.ts';

const customers = alias(users, 'customers');
const isUnderWay = inArray(orders.status, UNDER_WAY_STATUSES);

const hasClosedParty = sql<boolean>`exists (
  select from ${users} party
  where party.id in (${orders.customerId}, ${orders.retailerId}) and party.closed_at is not null)`;

/** The shop has the next step, and after accepting, the customer can no longer cancel. */
const isNeglected = (now: Date) =>
  sql<boolean>`${and(
    inArray(orders.status, ['paid', 'accepted']),
    lte(orders.updatedAt, subHours(now, ORDER.alertAfterHours)),
  )}`;

const matches = (typed: string) =>
  sql`starts_with(${orders.id}::text, ${typed.replace('#', '').toLowerCase()})
    or ${customers.email} = ${typed.toLowerCase()}`;

export function ordersPage(desk: OrderDesk): OfficePage {
  const { db, clock, settings } = desk;
  return {
    slug: 'orders',
    title: 'Orders',
    waiting: () =>
      db.$count(
        orders,
        or(and(eq(orders.status, 'picked_up'), hasClosedParty), isNeglected(clock.now())),
      ),

    actions: {
      async cancel(id, fields) {
        const { data } = reasonSchema.safeParse(fields);
        if (!data)
          throw invalidField('reason', `Give a reason, up to ${ORDER.maxReason} characters`);
        await db.transaction((tx) => cancelAndRefund(desk, tx, id, data.reason));
        return { did: `Cancelled order ${orderLabel(id)} and started its refund` };
      },
    },

    async render({ q }) {
      const neglected = isNeglected(clock.now());
      const found = await db
        .select({
          order: orders,
          shop: shopNameSql,
          shopEmail: users.email,
          email: customers.email,
          hasClosedParty,
          neglected,
        })
        .from(orders)
        .innerJoin(users, eq(users.id, orders.retailerId))
        .innerJoin(customers, eq(customers.id, orders.customerId))
        .where(and(isUnderWay, q ? sql`(${matches(q)})` : undefined))
        .orderBy(desc(hasClosedParty), desc(neglected), asc(orders.seq))
        .limit(ROWS_SHOWN);
      return (
        <>
          <form>
            <p>
              <input
                name="q"
                value={q}
                aria-label="Order number or e-mail"
                placeholder="Order number or e-mail"
              />{' '}
              <button class="secondary">Find</button>
            </p>
          </form>
          <Table
            empty={q ? 'No order under way matches.' : 'No order is under way.'}
            headings={['Order', 'Customer and shop', 'Status', 'Total', 'Decision']}
            rows={found.map(({ order, shop, shopEmail, email, hasClosedParty, neglected }) => [
              <>
                {orderLabel(order.id)}
                <br />
                {shopTime(order.createdAt, settings)}
              </>,
              <>
                {email}
                <br />
                {shop}
              </>,
              <>
                {order.status.replace('_', ' ')}
                {hasClosedParty && <strong> (an account is being deleted)</strong>}
                {neglected && (
                  <>
                    <br />
                    <strong>
                      Waiting for the shop since {shopTime(order.updatedAt, settings)}
                    </strong>
                    <br />
                    {shopEmail}
                  </>
                )}
              </>,
              formatMoney(order.totalMinor, order.currency),
              <Action name="cancel" id={order.id} label="Cancel and refund" secondary>
                <input
                  name="reason"
                  aria-label="Reason"
                  placeholder="Reason to customer"
                  maxLength={ORDER.maxReason}
                  required
                />
              </Action>,
            ])}
          />
        </>
      );
    },
  };
}
