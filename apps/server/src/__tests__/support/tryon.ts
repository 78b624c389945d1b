import { setTimeout as pause } from 'node:timers/promises';
import { plainPicture, publish } from './catalog.ts';
import { form, ok } from './client.ts';

const LOOK_EVERY_MS = 25;

export const setTryOnMode = (shop, mode) => ok(shop.nobody.post('/sandbox/tryon', { mode }));

/** A product with a try-on image: a plain one, which only a stand-in can use, unless given. */
export const publishWearable = async (retailer, garment, fields) =>
  publish(retailer, { garment: garment ?? { image: await plainPicture() }, ...fields });

export const sendPhoto = async (customer, product, photo, headers) =>
  customer.post(
    '/tryon',
    form({ productId: product.id, photo: photo ?? (await plainPicture()) }),
    headers,
  );

export const reusePhoto = (customer, product, { inputPhotoKey }, headers) =>
  customer.post('/tryon', { productId: product.id, inputPhotoKey }, headers);

async function getUntil(client, path, isReached) {
  for (;;) {
    const body = await ok(client.get(path));
    if (isReached(body)) return body;
    await pause(LOOK_EVERY_MS);
  }
}

/** The job, once it has one of these statuses. */
export const untilStatus = (customer, { id }, ...statuses) =>
  getUntil(customer, `/tryon/${id}`, ({ status }) => statuses.includes(status));

export const untilEnded = (customer, { id }) =>
  getUntil(customer, `/tryon/${id}?wait=2`, ({ status }) => ['done', 'failed'].includes(status));

/** A look (`productId`, and perhaps `withProductId` and `bare`) on an earlier job's photo. */
export const sendLook = (customer, look, { inputPhotoKey }, headers) =>
  customer.post('/tryon', { ...look, inputPhotoKey }, headers);

/** What the worker makes of a try-on image. */
export async function untilChecked(retailer, { imageKey, kind, sleeve, length, corrections }) {
  const query = { imageKey, kind, sleeve, length, corrections };
  const { id } = await ok(retailer.post('/garments', query));
  return getUntil(retailer, `/garments/${id}`, ({ pending }) => !pending);
}
