import { SHOP } from '../support/catalog.ts';
import { ok } from '../support/client.ts';
import { paidOrder, unpaidOrder } from '../support/orders.ts';

const own =
  (make, role, action = '', body) =>
  async (shop) => {
    const made = await make(shop);
    return { owner: made[role], path: `/orders/${made.order.id}${action}`, body };
  };

async function acceptedOrder(shop) {
  const made = await paidOrder(shop);
  await ok(made.retailer.put('/shop', SHOP));
  await ok(made.retailer.post(`/orders/${made.order.id}/accept`));
  return made;
}

export const orderRules = {
  'GET /cart': { who: ['customer'] },
  'PUT /cart/lines/:variantId': { who: ['customer'], shared: true },
  'POST /cart/lines/:variantId/changes': { who: ['customer'], shared: true },
  'POST /checkout': { who: ['customer'] },
  'GET /orders': { who: ['customer', 'retailer'] },
  'GET /orders/:id': { who: ['customer', 'retailer'], owned: own(paidOrder, 'customer') },
  'GET /orders/:id/payment': { who: ['customer'], owned: own(unpaidOrder, 'customer', '/payment') },
  'POST /orders/:id/cancel': { who: ['customer'], owned: own(unpaidOrder, 'customer', '/cancel') },
  'POST /orders/:id/accept': { who: ['retailer'], owned: own(paidOrder, 'retailer', '/accept') },
  'POST /orders/:id/reject': {
    who: ['retailer'],
    owned: own(paidOrder, 'retailer', '/reject', { reason: 'Damaged' }),
  },
  'POST /orders/:id/ready': { who: ['retailer'], owned: own(acceptedOrder, 'retailer', '/ready') },
  'GET /dashboard': { who: ['retailer'] },
  'POST /webhooks/safepay': { who: 'public' },
  'POST /sandbox/payments/:paymentRef': { who: 'loopback' },
  'GET /sandbox/safepay/embedded/': { who: 'public' },
  'POST /sandbox/safepay/embedded/': { who: 'public' },
  'GET /sandbox/safepay/embedded/external/complete': { who: 'public' },
  'GET /sandbox/safepay/embedded/external/error': { who: 'public' },
};
