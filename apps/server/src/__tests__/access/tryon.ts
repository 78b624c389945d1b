import { publish, upload } from '../support/catalog.ts';
import { ok } from '../support/client.ts';
import { publishWearable, sendPhoto, setTryOnMode } from '../support/tryon.ts';

async function job(shop) {
  await setTryOnMode(shop, 'no_person');
  const owner = await shop.as('customer');
  const product = await publishWearable(await shop.as('retailer'));
  return { owner, path: `/tryon/${(await ok(sendPhoto(owner, product))).id}` };
}

async function garment(shop) {
  await setTryOnMode(shop, 'no_person');
  const owner = await shop.as('retailer');
  const imageKey = await upload(owner, 'garment');
  const { id } = await ok(
    owner.post('/garments', { imageKey, kind: 'top', sleeve: 'short', length: 'hip' }),
  );
  return { owner, path: `/garments/${id}` };
}

async function ownProduct(shop) {
  const owner = await shop.as('retailer');
  return { owner, path: `/shop/products/${(await publish(owner)).id}` };
}

export const tryOnRules = {
  'POST /tryon': { who: ['customer'] },
  'GET /tryon': { who: ['customer'] },
  'GET /tryon/allowance': { who: ['customer'] },
  'GET /tryon/:id': { who: ['customer'], owned: job },
  'DELETE /tryon/sending': { who: ['customer'] },
  'DELETE /tryon/:id': { who: ['customer'], owned: job },
  'POST /garments': { who: ['retailer'] },
  'GET /garments/:id': { who: ['retailer'], owned: garment },
  'POST /garment-images': { who: ['retailer'] },
  'GET /shop/products/:id': { who: ['retailer'], owned: ownProduct },
  'POST /sandbox/tryon': { who: 'loopback' },
};
