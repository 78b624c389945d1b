import type { PartnerStatusInput } from '@ar-clothing/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError, notFound } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { lockUser } from '../accounts/users.ts';
import { makeDueOffers, offerNext } from './dispatch.ts';
import { tellPartner } from './messages.ts';
import { activeSince, findAvailability, heldBy } from './partners.ts';
import { availablePartners, deliveries, offers, type DeliveryRow } from './tables.ts';
import { lockParcel, moveDelivery, wrongStatus } from './transition.ts';

export async function setAvailability(
  platform: Platform,
  { partnerId, sessionHash }: { partnerId: string; sessionHash: string },
  status: PartnerStatusInput,
): Promise<void> {
  const now = platform.clock.now();
  const hasTurnedUp = await platform.db.transaction(async (tx) => {
    await lockUser(tx, partnerId);
    if (!status.available) {
      await tx.delete(availablePartners).where(eq(availablePartners.partnerId, partnerId));
      return false;
    }
    const before = await findAvailability(tx, partnerId);
    const seen = { sessionHash, lat: status.lat, lng: status.lng, seenAt: now };
    await tx
      .insert(availablePartners)
      .values({ partnerId, ...seen })
      .onConflictDoUpdate({ target: availablePartners.partnerId, set: seen });
    return !before || before.seenAt < activeSince(now);
  });
  // So that a parcel that is already waiting is in their very first list.
  if (hasTurnedUp) await makeDueOffers(platform);
}

const openOffer = (deliveryId: string, partnerId: string) =>
  and(
    eq(offers.deliveryId, deliveryId),
    eq(offers.partnerId, partnerId),
    isNull(offers.declinedAt),
  );

/** The caller has locked the partner's account, so that they cannot take two jobs at once. */
async function assign(tx: Db, now: Date, delivery: DeliveryRow, partnerId: string, busy: string) {
  if ((await tx.$count(deliveries, heldBy(partnerId))) > 0) throw new ApiError('conflict', busy);
  const seen = await findAvailability(tx, partnerId);
  return moveDelivery(tx, now, delivery, {
    status: 'assigned',
    partnerId,
    lastPosition: seen ? { lat: seen.lat, lng: seen.lng } : null,
    lastSeenAt: seen?.seenAt ?? null,
  });
}

export const acceptOffer = ({ db, clock }: Platform, partnerId: string, id: string) =>
  db.transaction(async (tx) => {
    await lockUser(tx, partnerId);
    const { delivery } = await lockParcel(tx, id);
    if ((await tx.$count(offers, openOffer(id, partnerId))) === 0) throw notFound('delivery');
    if (delivery.status !== 'offered') {
      const isAnothers = delivery.partnerId !== null && delivery.partnerId !== partnerId;
      throw isAnothers
        ? new ApiError('conflict', 'Another partner has taken this delivery')
        : wrongStatus(delivery);
    }
    if (!(await findAvailability(tx, partnerId))) {
      throw new ApiError('conflict', 'Switch Available on to accept deliveries');
    }
    await assign(tx, clock.now(), delivery, partnerId, 'Finish your current delivery first');
  });

export const declineOffer = ({ db, clock }: Platform, partnerId: string, id: string) =>
  db.transaction(async (tx) => {
    const now = clock.now();
    const { delivery } = await lockParcel(tx, id);
    const declined = await tx
      .update(offers)
      .set({ declinedAt: now })
      .where(openOffer(id, partnerId))
      .returning();
    if (declined.length === 0) throw notFound('delivery');
    if (delivery.partnerId === partnerId) throw wrongStatus(delivery);
    if (delivery.status === 'offered') await offerNext(tx, now, delivery);
  });

async function takeFromSilentPartner(tx: Db, now: Date, delivery: DeliveryRow) {
  if (delivery.status !== 'assigned' || !delivery.partnerId) return delivery;
  await tellPartner(tx, now, delivery.partnerId, delivery, 'reassigned');
  return moveDelivery(tx, now, delivery, { status: 'failed', reason: 'Given to another partner' });
}

/** The back office's choice needs no offer, and may be of a partner who is far away or off duty. */
export const assignByOffice = ({ db, clock }: Platform, partnerId: string, id: string) =>
  db.transaction(async (tx) => {
    const now = clock.now();
    const { role, approval, name } = await lockUser(tx, partnerId);
    if (role !== 'partner' || approval !== 'approved') throw notFound('partner');
    const { order, delivery } = await lockParcel(tx, id);
    if (order.status !== 'ready' || !delivery.alertedAt) {
      throw new ApiError('conflict', 'That parcel is no longer waiting at the shop for a partner');
    }
    const waiting = await takeFromSilentPartner(tx, now, delivery);
    await assign(tx, now, waiting, partnerId, 'That partner already has a delivery');
    await tellPartner(tx, now, partnerId, delivery, 'assigned');
    return { orderId: order.id, partner: { id: partnerId, name } };
  });
