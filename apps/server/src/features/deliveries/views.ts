import {
  distanceKm,
  isActiveJob,
  type Delivery,
  type ListPage,
  type Position,
  type Stop,
} from '@ar-clothing/contract';
import { and, desc, eq, gt, inArray, isNull, notExists, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database.ts';
import { notFound } from '../../platform/errors.ts';
import { beforeCursor, PAGE_FETCH, toPage } from '../../platform/paging.ts';
import type { Platform } from '../../platform/platform.ts';
import { shopNameSql, users } from '../accounts/tables.ts';
import { orders } from '../orders/tables.ts';
import { findAvailability, heldBy } from './partners.ts';
import { deliveries, deliveryEvents, isOffered, offers } from './tables.ts';

const laterEvents = alias(deliveryEvents, 'later_events');

const parcelColumns = {
  delivery: deliveries,
  customerId: orders.customerId,
  address: orders.addressSnapshot,
  shopName: shopNameSql,
  shopPhone: users.phone,
};

const selectParcels = (db: Db) =>
  db
    .select(parcelColumns)
    .from(deliveries)
    .innerJoin(orders, eq(orders.id, deliveries.orderId))
    .innerJoin(users, eq(users.id, orders.retailerId));
type ParcelRow = Awaited<ReturnType<typeof selectParcels>>[number];

const UNTOLD: Stop = {
  name: null,
  phone: null,
  line1: null,
  city: null,
  postcode: null,
  lat: null,
  lng: null,
};

/** Exact distances from several shops would give the customer's door away. */
const roughly = (km: number) => Math.round(km * 10) / 10;

/** What anyone who may see a delivery at all is told. Each view below adds to it. */
const outline = ({ delivery, address, shopName }: ParcelRow): Delivery => ({
  id: delivery.id,
  orderId: delivery.orderId,
  partnerId: delivery.partnerId,
  status: delivery.status,
  feeMinor: delivery.feeMinor,
  pickup: { ...UNTOLD, name: shopName, city: delivery.pickup?.city ?? null },
  dropoff: { ...UNTOLD, city: address?.city ?? null },
  distanceKm: delivery.distanceKm && roughly(delivery.distanceKm),
  pickupDistanceKm: null,
  lastLat: null,
  lastLng: null,
  lastSeenAt: null,
  lockedUntil: null,
  lockLeftMs: 0,
  failReason: null,
  updatedAt: delivery.updatedAt.toISOString(),
});

const lastSeen = ({ delivery: { lastPosition, lastSeenAt } }: ParcelRow) => ({
  lastLat: lastPosition?.lat ?? null,
  lastLng: lastPosition?.lng ?? null,
  lastSeenAt: lastSeenAt?.toISOString() ?? null,
});

function asOffer(row: ParcelRow, partnerAt: Position): Delivery {
  const { pickup } = row.delivery;
  return {
    ...outline(row),
    pickup: { ...UNTOLD, ...pickup, name: row.shopName },
    pickupDistanceKm: pickup && roughly(distanceKm(partnerAt, pickup)),
  };
}

function asJob(row: ParcelRow, now: Date): Delivery {
  const { pickup, lockedUntil } = row.delivery;
  const lock = lockedUntil && lockedUntil > now ? lockedUntil : null;
  return {
    ...outline(row),
    ...lastSeen(row),
    pickup: { ...UNTOLD, ...pickup, name: row.shopName, phone: row.shopPhone },
    dropoff: { ...UNTOLD, ...row.address },
    lockedUntil: lock?.toISOString() ?? null,
    lockLeftMs: lock ? lock.getTime() - now.getTime() : 0,
  };
}

const asCustomers = (row: ParcelRow): Delivery => ({
  ...outline(row),
  ...(row.delivery.status === 'picked_up' && lastSeen(row)),
  dropoff: { ...UNTOLD, ...row.address },
});

/** The partner's job if they hold one; otherwise, while they are available, their open offers. */
export async function listCurrent({ db, clock }: Platform, partnerId: string): Promise<Delivery[]> {
  const [job] = await selectParcels(db).where(heldBy(partnerId));
  if (job) return [asJob(job, clock.now())];

  const partnerAt = await findAvailability(db, partnerId);
  if (!partnerAt) return [];
  const rows = await selectParcels(db)
    .innerJoin(offers, eq(offers.deliveryId, deliveries.id))
    .where(and(isOffered, eq(offers.partnerId, partnerId), isNull(offers.declinedAt)))
    // Oldest first, so that a new offer never moves a button from under a thumb.
    .orderBy(deliveries.createdAt, deliveries.id);
  return rows.map((row) => asOffer(row, partnerAt));
}

/** Each job as it ended for this partner, even if another partner has had it since. */
async function loadEnded(db: Db, partnerId: string, filter: SQL | undefined) {
  const { deliveryId, seq, status } = deliveryEvents;
  const takenUpAgain = db
    .select()
    .from(laterEvents)
    .where(
      and(
        eq(laterEvents.deliveryId, deliveryId),
        eq(laterEvents.partnerId, partnerId),
        gt(laterEvents.seq, seq),
      ),
    );
  const rows = await db
    .select({ ...parcelColumns, event: deliveryEvents })
    .from(deliveryEvents)
    .innerJoin(deliveries, eq(deliveries.id, deliveryId))
    .innerJoin(orders, eq(orders.id, deliveries.orderId))
    .innerJoin(users, eq(users.id, orders.retailerId))
    .where(
      and(
        eq(deliveryEvents.partnerId, partnerId),
        inArray(status, ['delivered', 'failed']),
        notExists(takenUpAgain),
        filter,
      ),
    )
    .orderBy(desc(seq))
    .limit(PAGE_FETCH);
  return rows.map(({ event, ...row }) => ({
    ...outline(row),
    seq: event.seq,
    partnerId,
    status: event.status,
    failReason: event.reason,
    updatedAt: event.at.toISOString(),
  }));
}

export const listHistory = async (
  db: Db,
  partnerId: string,
  cursor?: string,
): Promise<ListPage<Delivery>> =>
  toPage(await loadEnded(db, partnerId, beforeCursor(deliveryEvents.seq, cursor)));

/** For the order's customer, or a partner who holds, has held or is offered the job. */
export async function viewDelivery(
  platform: Platform,
  viewerId: string,
  id: string,
): Promise<Delivery> {
  const { db, clock } = platform;
  const [row] = await selectParcels(db).where(eq(deliveries.id, id));
  if (!row) throw notFound('delivery');
  if (row.customerId === viewerId) return asCustomers(row);
  if (row.delivery.partnerId === viewerId && isActiveJob(row.delivery)) {
    return asJob(row, clock.now());
  }
  const seen =
    row.delivery.status === 'offered'
      ? await listCurrent(platform, viewerId)
      : await loadEnded(db, viewerId, eq(deliveries.id, id));
  const delivery = seen.find((item) => item.id === id);
  if (!delivery) throw notFound('delivery');
  return delivery;
}
