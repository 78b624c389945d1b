import { ORDER } from '@ar-clothing/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { publish } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import { newChange, sendChanges, shopper, stockOf } from '../../../__tests__/support/orders.ts';
import { chargeSilently } from '../../../__tests__/support/safepay.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();
const STOCK = 100;

const sum = (items, of) => items.reduce((total, item) => total + of(item), 0);
const unitsOf = (items) => sum(items, ({ qty }) => qty);

/** Sends what a device has queued. If the answer is lost, the device keeps it all to send again. */
async function sync(world, device, isAnswerLost) {
  const sent = [...device.queue];
  const cart = await ok(
    sent.length > 0
      ? sendChanges(world.customer, world.product, sent)
      : world.customer.get('/cart'),
  );
  const fresh = sent.filter((change) => !world.arrived.has(change));
  for (const change of fresh) world.arrived.add(change);
  world.tally(sum(fresh, ({ by }) => by));
  if (isAnswerLost) return;
  device.queue = device.queue.filter((change) => !sent.includes(change));
  device.cart = cart;
}

/** What a device shows: its last copy of the cart, however stale, with its own taps on top. */
const shownOn = ({ cart, queue }) => unitsOf(cart.lines) + sum(queue, ({ by }) => by);

const STEPS = {
  add(world, device) {
    // Units past the cart's limit are left out on purpose.
    if (world.added++ < ORDER.maxQty) device.queue.push(newChange(1));
  },
  fewer: (_world, device) => shownOn(device) > 0 && device.queue.push(newChange(-1)),
  remove: (_world, device) =>
    shownOn(device) > 0 && device.queue.push(newChange(-Math.min(shownOn(device), ORDER.maxQty))),
  sync: (world, device) => sync(world, device, false),
  syncUnanswered: (world, device) => sync(world, device, true),

  /** Pays for the copy that it holds. The webhook comes with a later step. */
  async pay(world, { cart }) {
    const { status, body } = await world.customer.post('/checkout', {
      addressId: world.customer.addressId,
      expectedTotalMinor: cart.totalMinor,
      expectedLines: cart.lines,
    });
    expect([201, 409]).toContain(status);
    if (status !== 201) return;
    expect(unitsOf(body.orders[0].lines)).toBe(unitsOf(cart.lines));
    world.events.push(chargeSilently(shop, body));
  },
  async webhook(world) {
    const event = world.events.at(-1);
    if (event) expect(await shop.sandbox.safePay.deliver(event)).toBe(200);
  },
  expire: () => shop.advanceClock(ORDER.paymentWindowMs / 1000),
};

const stepOf = (...kinds) => fc.record({ kind: fc.constantFrom(...kinds), device: fc.nat(1) });
const USUAL = ['add', 'add', 'sync', 'sync', 'syncUnanswered', 'pay', 'pay', 'webhook', 'webhook'];

/** `wanted` counts the units that should be in the cart, from the taps and purchases alone. */
async function openWorld(retailer) {
  const product = await publish(retailer, { variants: [{ size: 'M', stock: STOCK }] });
  const world = {
    product,
    customer: await shopper(shop),
    devices: [0, 1].map(() => ({ queue: [], cart: { lines: [], totalMinor: 0 } })),
    arrived: new Set(),
    events: [],
    added: 0,
    bought: 0,
    wanted: 0,
    tally: (units) => (world.wanted = Math.max(world.wanted + units, 0)),
  };
  return world;
}

async function audit(world) {
  const { customer, product } = world;
  await shop.advanceClock(0);
  const [{ items }, cart] = await Promise.all([
    ok(customer.get('/orders')),
    ok(customer.get('/cart')),
  ]);
  const unitsIn = (wanted) =>
    sum(items, ({ status, lines }) => (status === wanted ? unitsOf(lines) : 0));
  world.tally(world.bought - unitsIn('paid'));
  world.bought = unitsIn('paid');
  expect(unitsOf(cart.lines)).toBe(world.wanted);
  expect(unitsOf(cart.holds)).toBe(unitsIn('pending_payment'));
  expect(await stockOf(customer, product)).toBe(STOCK - world.bought - unitsOf(cart.holds));
}

/** The steps of one moment run at the same time. Gives the units bought in all the stories. */
async function play(moment, minLength) {
  const retailer = await shop.as('retailer');
  let bought = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(moment, { minLength, maxLength: minLength + 6 }), async (moments) => {
      const world = await openWorld(retailer);
      for (const steps of moments) {
        await Promise.all(
          steps.map(({ kind, device }) => STEPS[kind](world, world.devices[device])),
        );
        if (steps.some(({ kind }) => kind === 'webhook')) await audit(world);
      }
      for (const device of world.devices) await sync(world, device, false);
      await audit(world);
      bought += world.bought;
    }),
    { seed: 20_270_111, numRuns: 12, endOnFailure: true },
  );
  return bought;
}

test("two devices' edits, payments and lost answers, in any order, each count once", async () => {
  const step = stepOf(...USUAL, ...USUAL, 'fewer', 'fewer', 'remove', 'expire');
  expect(await play(fc.tuple(step), 30)).toBeGreaterThan(5);
});

test('when they all come at once, each unit added is in the cart or bought, once', async () => {
  expect(
    await play(fc.array(stepOf(...USUAL), { minLength: 2, maxLength: 4 }), 10),
  ).toBeGreaterThan(5);
});
