import { DELIVERY, isActiveJob, type Position } from '@ar-clothing/contract';
import { addMilliseconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError, notFound } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { tellCustomer, tellRetailer } from '../orders/announce.ts';
import { moveOrder } from '../orders/transition.ts';
import { availablePartners, deliveries, type DeliveryRow } from './tables.ts';
import { lockParcel, moveDelivery, wrongStatus, type Parcel } from './transition.ts';

/** Runs one step of a partner's job, with its order and delivery locked. */
const onOwnJob = <Result>(
  db: Db,
  partnerId: string,
  id: string,
  step: (tx: Db, parcel: Parcel) => Promise<Result>,
) =>
  db.transaction(async (tx) => {
    const parcel = await lockParcel(tx, id);
    if (parcel.delivery.partnerId !== partnerId) throw notFound('delivery');
    return step(tx, parcel);
  });

export const pickUp = (platform: Platform, partnerId: string, id: string) =>
  onOwnJob(platform.db, partnerId, id, async (tx, { order, delivery }) => {
    await moveDelivery(tx, platform.clock.now(), delivery, { status: 'picked_up' });
    await moveOrder(platform, tx, order.id, 'picked_up');
  });

function codeLocked(now: Date, until: Date): ApiError {
  const minutes = Math.ceil((until.getTime() - now.getTime()) / 60_000);
  return new ApiError('code_locked', `Too many wrong codes. Try again in ${minutes} min.`, {
    resetsAt: until.toISOString(),
  });
}

async function countWrongCode(tx: Db, now: Date, delivery: DeliveryRow): Promise<ApiError> {
  const wrongCodes = delivery.wrongCodes + 1;
  const triesLeft = DELIVERY.maxWrongCodes - wrongCodes;
  const lockedUntil = addMilliseconds(now, DELIVERY.lockMs);
  await tx
    .update(deliveries)
    .set(triesLeft > 0 ? { wrongCodes } : { wrongCodes: 0, lockedUntil })
    .where(eq(deliveries.id, delivery.id));
  if (triesLeft === 0) return codeLocked(now, lockedUntil);
  const tries = triesLeft === 1 ? '1 try' : `${triesLeft} tries`;
  return new ApiError('wrong_code', `Wrong code. ${tries} left.`);
}

export async function deliver(platform: Platform, partnerId: string, id: string, code: string) {
  const refusal = await onOwnJob(platform.db, partnerId, id, async (tx, { order, delivery }) => {
    const now = platform.clock.now();
    const { status, lockedUntil } = delivery;
    if (status !== 'picked_up') throw wrongStatus(delivery);
    if (lockedUntil && lockedUntil > now) throw codeLocked(now, lockedUntil);
    // Returned, because throwing it here would roll the count back.
    if (code !== order.deliveryCode) return countWrongCode(tx, now, delivery);
    await moveDelivery(tx, now, delivery, { status: 'delivered' });
    await moveOrder(platform, tx, order.id, 'delivered');
    return undefined;
  });
  if (refusal) throw refusal;
}

/** Ends a partner's job and hands the locked parcel to the back office. The order stays as it is. */
export async function handToOffice(platform: Platform, tx: Db, parcel: Parcel, reason: string) {
  const now = platform.clock.now();
  await moveDelivery(tx, now, parcel.delivery, { status: 'failed', alertedAt: now, reason });
  await tellCustomer(platform, tx, parcel.order, [
    'Delivery problem',
    'is held up. Our team is looking into it.',
  ]);
  if (parcel.order.status !== 'picked_up') return;
  await tellRetailer(platform, tx, parcel.order, [
    'Parcel coming back',
    'could not be delivered, and is coming back to your shop.',
  ]);
}

export const giveUp = (platform: Platform, partnerId: string, id: string, reason: string) =>
  onOwnJob(platform.db, partnerId, id, (tx, parcel) => handToOffice(platform, tx, parcel, reason));

export const reportLocation = (
  { db, clock }: Platform,
  partnerId: string,
  id: string,
  position: Position,
) =>
  onOwnJob(db, partnerId, id, async (tx, { delivery }) => {
    if (!isActiveJob(delivery)) throw wrongStatus(delivery);
    const seenAt = clock.now();
    await tx
      .update(deliveries)
      .set({ lastPosition: position, lastSeenAt: seenAt, alertedAt: null })
      .where(eq(deliveries.id, id));
    // The partner is then active, from the right place, as soon as this job ends.
    await tx
      .update(availablePartners)
      .set({ ...position, seenAt })
      .where(eq(availablePartners.partnerId, partnerId));
  });
