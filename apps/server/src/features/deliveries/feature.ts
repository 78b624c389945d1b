import { and, eq, inArray, or } from 'drizzle-orm';
import type { Feature } from '../../platform/feature.ts';
import type { Platform } from '../../platform/platform.ts';
import type { DeletionPart } from '../accounts/deletion.ts';
import { orders } from '../orders/tables.ts';
import { alertStalled, makeDueOffers } from './dispatch.ts';
import { handToOffice } from './job.ts';
import { heldBy } from './partners.ts';
import { addDeliveryRoutes } from './routes.ts';
import { availablePartners, deliveries, deliveryEvents, isAlerted, offers } from './tables.ts';
import { lockParcel } from './transition.ts';

export const deliveriesFeature = (platform: Platform): Feature => ({
  routes: (api) => addDeliveryRoutes(api, platform),
  sweeps: [() => makeDueOffers(platform), () => alertStalled(platform)],
});

export const deliveriesDeletion = (platform: Platform): DeletionPart => ({
  async onRequest(tx, { id }) {
    const [job] = await tx.select().from(deliveries).where(heldBy(id));
    const parcel = job && (await lockParcel(tx, job.id));
    // It may have ended while the lock was awaited.
    if (parcel && (await tx.$count(deliveries, heldBy(id))) > 0) {
      await handToOffice(platform, tx, parcel, "The partner's account was closed");
    }
    await tx.delete(availablePartners).where(eq(availablePartners.partnerId, id));
  },

  /** The back office may still have to reach a partner about a parcel. */
  isUnderWay: async (tx, { id }) =>
    (await tx.$count(deliveries, and(isAlerted, eq(deliveries.partnerId, id)))) > 0,

  async onErase(tx, { id }) {
    const ordersOf = (party: typeof orders.customerId | typeof orders.retailerId) =>
      inArray(deliveries.orderId, tx.select({ id: orders.id }).from(orders).where(eq(party, id)));
    const theirParcels = tx
      .select({ id: deliveries.id })
      .from(deliveries)
      .where(or(ordersOf(orders.customerId), ordersOf(orders.retailerId)));

    await tx.update(deliveries).set({ pickup: null }).where(ordersOf(orders.retailerId));
    // A typed reason may name anyone on the trip.
    await tx
      .update(deliveryEvents)
      .set({ reason: null })
      .where(
        or(eq(deliveryEvents.partnerId, id), inArray(deliveryEvents.deliveryId, theirParcels)),
      );
    await tx.delete(offers).where(eq(offers.partnerId, id));
  },
});
