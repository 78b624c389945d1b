import { ADDRESS, SHOP } from './catalog.ts';
import { ok } from './client.ts';
import { readyOrder } from './orders.ts';

const KM_PER_DEGREE = 111.195;
let towns = 0;

/** A place some 50 km from the last one, so that no other test's partners are in reach. */
export const newTown = () => ({ lat: SHOP.lat, lng: SHOP.lng + 0.5 * ++towns });

export const kmNorthOf = ({ lat, lng }, km) => ({ lat: lat + km / KM_PER_DEGREE, lng });

/** An available partner, `km` north of the town's shop. */
export async function partnerIn(shop, town, km = 1, partner = undefined) {
  partner ??= await shop.as('partner');
  await ok(partner.put('/partner/status', { available: true, ...kmNorthOf(town, km) }));
  return partner;
}

/** A ready order that goes 3 km south from the town's shop. `path` is its delivery's. */
export async function parcelIn(shop, town, given) {
  const made = await readyOrder(shop, {
    ...given,
    pickup: { ...SHOP, ...town, ...given?.pickup },
    address: { ...ADDRESS, ...kmNorthOf(town, -3), ...given?.address },
  });
  const id = made.order.deliveryId;
  return { ...made, town, id, path: `/deliveries/${id}`, code: made.order.deliveryCode };
}

/** A parcel in a town of its own, offered to its one partner, who then takes the given steps. */
export async function jobAfter(shop, steps, given) {
  const town = given?.town ?? newTown();
  const partner = await partnerIn(shop, town, 1, given?.partner);
  const parcel = await parcelIn(shop, town, given);
  for (const step of steps) await ok(partner.post(`${parcel.path}/${step}`));
  return { ...parcel, partner };
}

export const listedFor = async (partner) =>
  (await ok(partner.get('/deliveries'))).items.map(({ id }) => id);

export const wrongCodeFor = (code) => (code === '0000' ? '0001' : '0000');

export const inboxOf = async (client) => (await ok(client.get('/notifications'))).items;
