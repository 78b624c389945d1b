import { publish, upload } from '../support/catalog.ts';

const draft = (body) => async (shop) => {
  const owner = await shop.as('retailer');
  const { id } = await publish(owner, { status: 'draft' });
  return { owner, path: `/products/${id}`, body };
};

async function avatar(shop) {
  const owner = await shop.as('customer');
  return { owner, path: `/media/${await upload(owner, 'avatar')}` };
}

export const catalogRules = {
  'POST /media': { who: ['customer', 'retailer', 'partner'] },
  'GET /media/:key': { who: 'guest', owned: avatar },
  'GET /categories': { who: 'guest' },
  'GET /products': { who: 'guest' },
  'GET /products/:id': { who: 'guest', owned: draft() },
  'GET /shop/products': { who: ['retailer'] },
  'POST /products': { who: ['retailer'] },
  'PATCH /products/:id': { who: ['retailer'], owned: draft({ name: 'Renamed' }) },
  'GET /wishlist': { who: ['customer'] },
  'PUT /wishlist/:productId': { who: ['customer'], shared: true },
  'DELETE /wishlist/:productId': { who: ['customer'], shared: true },
};
