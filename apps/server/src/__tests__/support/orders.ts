import { randomUUID } from 'node:crypto';
import { ADDRESS, publish, SHOP } from './catalog.ts';
import { ok } from './client.ts';

/** A customer with an address, whose id is their `addressId`. */
export async function shopper(shop, customer, address = ADDRESS) {
  customer ??= await shop.as('customer');
  return { ...customer, addressId: (await ok(customer.post('/addresses', address))).id };
}

/** The app asks any other customer for a number before they pay. */
export const withPhone = async (customer) => ({
  ...customer,
  user: await ok(customer.patch('/me', { phone: '+92 300 1234567' })),
});

export const putInCart = (customer, product, qty = 1) =>
  ok(customer.put(`/cart/lines/${product.variants[0].id}`, { qty }));

export const newChange = (by, seenUnitMinor = 1500) => ({ id: randomUUID(), by, seenUnitMinor });

export const sendChanges = (customer, product, changes) =>
  customer.post(`/cart/lines/${product.variants[0].id}/changes`, { changes });

/** Checks the cart out for the total that it shows. Gives the whole response. */
export async function checkOut(customer, headers) {
  const { totalMinor } = await ok(customer.get('/cart'));
  const body = { addressId: customer.addressId, expectedTotalMinor: totalMinor };
  return customer.post('/checkout', body, headers);
}

export const pay = (shop, { paymentRef }, outcome = 'approve') =>
  ok(shop.nobody.post(`/sandbox/payments/${paymentRef}`, { outcome }));

export const reread = (client, order) => ok(client.get(`/orders/${order.id}`));

export const stockOf = async (client, product) =>
  (await ok(client.get(`/products/${product.id}`))).variants[0].stock;

/** Two units at 1500, of five in stock, waiting for payment. Whatever is not given is made. */
export async function unpaidOrder(shop, { customer, retailer, product, address, qty = 2 } = {}) {
  retailer ??= await shop.as('retailer');
  product ??= await publish(retailer);
  if (!customer?.addressId) customer = await shopper(shop, customer, address);
  await putInCart(customer, product, qty);
  const { orders, paymentUrl } = await ok(checkOut(customer));
  return { customer, retailer, product, paymentUrl, order: orders[0] };
}

export async function paidOrder(shop, given) {
  const made = await unpaidOrder(shop, given);
  await pay(shop, made.order);
  return { ...made, order: await reread(made.customer, made.order) };
}

/** Accepted and ready, at the `pickup` point. */
export async function readyOrder(shop, { pickup = SHOP, ...given } = {}) {
  const made = await paidOrder(shop, given);
  const { customer, retailer, order } = made;
  await ok(retailer.put('/shop', pickup));
  await ok(retailer.post(`/orders/${order.id}/accept`));
  await ok(retailer.post(`/orders/${order.id}/ready`));
  return { ...made, order: await reread(customer, order) };
}

/** The titles of the notifications about orders, oldest first. */
export const orderNews = async (client) =>
  (await ok(client.get('/notifications'))).items
    .filter(({ kind }) => kind === 'order_status')
    .map(({ title }) => title)
    .reverse();
