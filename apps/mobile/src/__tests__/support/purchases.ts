const AT = '2027-01-01T10:00:00.000Z';

export const sampleLine = (changes = {}) => ({
  variantId: 'variant-1',
  productId: 'product-1',
  retailerId: 'retailer-1',
  shopName: 'Test Shop',
  name: 'Striped tee',
  size: 'M',
  colour: 'Navy',
  coverKey: null,
  unitMinor: 1500,
  seenUnitMinor: 1500,
  available: 5,
  qty: 1,
  ...changes,
});

export const sampleCart = (lines, changes = {}) => ({
  lines,
  holds: [],
  parcelFeeMinor: 200,
  ...changes,
});

/** An order that has had these statuses since it was placed. */
export function orderThrough(statuses, changes = {}) {
  const timeline = ['pending_payment', ...statuses].map((status) => ({ status, at: AT }));
  return {
    id: 'order-1',
    shopName: 'Test Shop',
    addressSnapshot: null,
    lines: [{ ...sampleLine({ qty: 2 }), nameSnapshot: 'Striped tee' }],
    itemsMinor: 3000,
    deliveryFeeMinor: 200,
    totalMinor: 3200,
    currency: 'PKR',
    status: timeline.at(-1).status,
    timeline,
    paymentRef: 'track_1',
    openPayment: statuses.length > 0 ? null : { amountMinor: 3200, expiresAt: AT, refusals: 0 },
    refund: null,
    deliveryId: null,
    delivery: null,
    createdAt: AT,
    ...changes,
  };
}
