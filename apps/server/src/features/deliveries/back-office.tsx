import {
  distanceKm,
  formatDistance,
  idSchema,
  isActiveJob,
  orderLabel,
} from '@ar-clothing/contract';
import { and, asc, desc, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database.ts';
import { invalidField } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { shopNameSql, users } from '../accounts/tables.ts';
import { Action, ROWS_SHOWN, shopTime, Table, type OfficePage } from '../admin/office-page.tsx';
import { orders } from '../orders/tables.ts';
import { assignByOffice } from './offers.ts';
import { activeSince, holdsNoJob } from './partners.ts';
import { availablePartners, deliveries, deliveryEvents, isAlerted } from './tables.ts';

const PARTNERS_SHOWN = 50;
const partners = alias(users, 'partners');

function loadAlerted(db: Db) {
  const lastReason = db
    .select({ reason: deliveryEvents.reason })
    .from(deliveryEvents)
    .where(eq(deliveryEvents.deliveryId, deliveries.id))
    .orderBy(desc(deliveryEvents.seq))
    .limit(1);
  return db
    .select({
      delivery: deliveries,
      order: orders,
      shop: shopNameSql,
      partner: { name: partners.name, phone: partners.phone },
      reason: sql<string | null>`(${lastReason})`,
    })
    .from(deliveries)
    .innerJoin(orders, eq(orders.id, deliveries.orderId))
    .innerJoin(users, eq(users.id, orders.retailerId))
    .leftJoin(partners, eq(partners.id, deliveries.partnerId))
    .where(isAlerted)
    .orderBy(asc(deliveries.alertedAt))
    .limit(ROWS_SHOWN);
}
type Alerted = Awaited<ReturnType<typeof loadAlerted>>[number];

const loadFreePartners = (db: Db) =>
  db
    .select({ id: users.id, name: users.name, phone: users.phone, seen: availablePartners })
    .from(users)
    .leftJoin(availablePartners, eq(availablePartners.partnerId, users.id))
    .where(
      and(
        eq(users.role, 'partner'),
        eq(users.approval, 'approved'),
        isNull(users.closedAt),
        holdsNoJob(db, users.id),
      ),
    )
    .orderBy(asc(users.name));
type FreePartner = Awaited<ReturnType<typeof loadFreePartners>>[number];

/** Active partners by distance from the pickup, then those who are off duty. */
const choicesFor = ({ delivery: { pickup } }: Alerted, free: FreePartner[], now: Date) =>
  free
    .map(({ id, name, phone, seen }) => {
      const isActive = seen && pickup && seen.seenAt >= activeSince(now);
      const km = isActive ? distanceKm(seen, pickup) : Number.MAX_VALUE;
      const label = [name, isActive ? formatDistance(km) : 'off duty', phone].filter(Boolean);
      return { id, km, label: label.join(' · ') };
    })
    .sort((a, b) => a.km - b.km)
    .slice(0, PARTNERS_SHOWN);

function Problem({ delivery, order, partner, reason }: Alerted) {
  if (!partner) return <strong>Nobody has accepted</strong>;
  return (
    <>
      <strong>
        {isActiveJob(delivery) ? 'Partner silent' : 'Given up'}{' '}
        {order.status === 'ready' ? 'before' : 'after'} pickup
      </strong>
      <div>{[partner.name, partner.phone].filter(Boolean).join(', ')}</div>
      <div>{reason}</div>
    </>
  );
}

function NextStep({ row, choices }: { row: Alerted; choices: ReturnType<typeof choicesFor> }) {
  const { order, delivery } = row;
  return (
    <>
      {order.status === 'ready' && choices.length === 0 && <div>No partner is free.</div>}
      {order.status === 'ready' && choices.length > 0 && (
        <Action name="assign" id={delivery.id} label="Assign">
          <select name="partnerId" aria-label="Partner" required style="width: 190px">
            <option value="">Choose a partner</option>
            {choices.map(({ id, label }) => (
              <option value={id}>{label}</option>
            ))}
          </select>
        </Action>
      )}
      <div>
        <a href={`/admin/orders?q=${order.id}`}>Cancel and refund…</a>
      </div>
    </>
  );
}

export function deliveriesPage(platform: Platform): OfficePage {
  const { db, clock, settings } = platform;
  return {
    slug: 'deliveries',
    title: 'Deliveries',
    waiting: () => db.$count(deliveries, isAlerted),

    actions: {
      async assign(id, fields) {
        const { data: partnerId } = idSchema.safeParse(fields.partnerId);
        if (!partnerId) throw invalidField('partnerId', 'Choose a partner');
        const { orderId, partner } = await assignByOffice(platform, partnerId, id);
        return { did: `Assigned order ${orderLabel(orderId)} to`, person: partner };
      },
    },

    async render() {
      const alerted = await loadAlerted(db);
      const free = await loadFreePartners(db);
      return (
        <Table
          empty="No delivery needs a person."
          headings={['Order', 'Trip', 'Problem', 'Next step']}
          rows={alerted.map((row) => [
            <>
              <div>{orderLabel(row.order.id)}</div>
              Ready {shopTime(row.delivery.createdAt, settings)}
            </>,
            <>
              <div>{row.shop}</div>
              {row.delivery.pickup?.city} to {row.order.addressSnapshot?.city}
              {row.delivery.distanceKm !== null && `, ${formatDistance(row.delivery.distanceKm)}`}
            </>,
            <Problem {...row} />,
            <NextStep row={row} choices={choicesFor(row, free, clock.now())} />,
          ])}
        />
      );
    },
  };
}
