import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { publish } from '../../../__tests__/support/catalog.ts';
import { ok, PASSWORD } from '../../../__tests__/support/client.ts';
import { onPostgres } from '../../../__tests__/support/database.ts';
import { inboxOf } from '../../../__tests__/support/deliveries.ts';
import { paidOrder } from '../../../__tests__/support/orders.ts';
import { useShop } from '../../../__tests__/support/shop.ts';
import { changeProduct } from '../../catalog/save-product.ts';
import { notify } from '../notify.ts';
import { notifications, pushTokens } from '../tables.ts';

const shop = useShop();
const DAY = 24 * 3600;

async function received(client, kind) {
  await shop.idle();
  return (await inboxOf(client)).filter((message) => message.kind === kind);
}
const change = (retailer, { id }, patch) => ok(retailer.patch(`/products/${id}`, patch));

async function wisher(...products) {
  const customer = await shop.as('customer');
  for (const { id } of products) await ok(customer.put(`/wishlist/${id}`));
  return customer;
}

describe('a new arrival', () => {
  test('goes to customers at the first publish, and never again', async () => {
    const [customer, retailer] = [await shop.as('customer'), await shop.as('retailer')];
    const product = await publish(retailer, { name: 'Linen kurta', status: 'draft' });
    expect(await received(customer, 'new_arrival')).toEqual([]);

    await change(retailer, product, { status: 'active' });
    expect(await received(customer, 'new_arrival')).toMatchObject([
      { body: 'Linen kurta, PKR\u00a015', data: { productId: product.id }, readAt: null },
    ]);
    expect(await received(retailer, 'new_arrival')).toEqual([]);

    await shop.advanceClock(DAY);
    await change(retailer, product, { status: 'draft' });
    await change(retailer, product, { status: 'active' });
    expect(await received(customer, 'new_arrival')).toHaveLength(1);
  });

  test('comes at most once per shop and day', async () => {
    await shop.advanceClock(secondsUntilShopMorning());
    const customer = await shop.as('customer');
    const [busy, other] = [await shop.as('retailer'), await shop.as('retailer')];
    await Promise.all([publish(busy), publish(busy), publish(busy), publish(other)]);
    expect(await received(customer, 'new_arrival')).toHaveLength(2);
    // 04:00 to 06:00 in Karachi crosses midnight in UTC, but not the shop's.
    await shop.advanceClock(2 * 3600);
    await publish(busy);
    expect(await received(customer, 'new_arrival')).toHaveLength(2);
    await shop.advanceClock(19 * 3600);
    await publish(busy);
    expect(await received(customer, 'new_arrival')).toHaveLength(3);
  });

  test('is left to the worker, not written by the save', async () => {
    const [customer, retailer] = [await shop.as('customer'), await shop.as('retailer')];
    const { id } = await publish(retailer, { status: 'draft' });
    const held = [];
    const { platform } = shop.sandbox;
    const queue = { ...platform.queue, send: async (_tx, ...job) => void held.push(job) };
    await changeProduct({ ...platform, queue }, { retailerId: retailer.user.id }, id, {
      status: 'active',
    });
    expect(await received(customer, 'new_arrival')).toEqual([]);

    // A job may run twice after a crash.
    for (const job of [...held, ...held]) await platform.queue.send(shop.db, ...job);
    expect(await received(customer, 'new_arrival')).toHaveLength(1);
  });
});

/** To the next 04:00 in Karachi, which is 23:00 UTC. */
function secondsUntilShopMorning() {
  const now = shop.sandbox.platform.clock.now().getTime() / 1000;
  return DAY - ((now + 3600) % DAY);
}

describe('a deal', () => {
  test('is a price cut, for those who wishlisted the product, once per product and day', async () => {
    await shop.advanceClock(secondsUntilShopMorning());
    const retailer = await shop.as('retailer');
    const [tee, skirt] = [await publish(retailer), await publish(retailer)];
    const [both, skirtOnly, neither] = [
      await wisher(tee, skirt),
      await wisher(skirt),
      await wisher(),
    ];

    await change(retailer, tee, { priceMinor: 2000 });
    await change(retailer, tee, { name: 'Tee', priceMinor: 2000 });
    expect(await received(both, 'deal')).toEqual([]);

    await change(retailer, tee, { priceMinor: 1200 });
    await shop.idle();
    await change(retailer, tee, { priceMinor: 1100 });
    await change(retailer, skirt, { priceMinor: 900 });
    expect(await received(both, 'deal')).toMatchObject([
      { data: { productId: skirt.id } },
      { body: 'Tee is now PKR\u00a012, was PKR\u00a020', data: { productId: tee.id } },
    ]);
    expect(await received(skirtOnly, 'deal')).toMatchObject([{ data: { productId: skirt.id } }]);
    expect(await received(neither, 'deal')).toEqual([]);
  });

  test('made while off sale is told when the product is back', async () => {
    const retailer = await shop.as('retailer');
    const product = await publish(retailer);
    const customer = await wisher(product);
    await change(retailer, product, { priceMinor: 100, status: 'draft' });
    await change(retailer, product, { priceMinor: 250 });
    expect(await received(customer, 'deal')).toEqual([]);
    await change(retailer, product, { status: 'active' });
    expect(await received(customer, 'deal')).toMatchObject([
      { body: 'Plain tee is now PKR\u00a02.50, was PKR\u00a015' },
    ]);
  });

  test('is not made from a price that nobody saw', async () => {
    const retailer = await shop.as('retailer');
    const product = await publish(retailer);
    const customer = await wisher(product);
    await change(retailer, product, { priceMinor: 9000, status: 'draft' });
    await change(retailer, product, { priceMinor: 2000, status: 'active' });
    expect(await received(customer, 'deal')).toEqual([]);
  });
});

const KINDS = ['order_status', 'new_arrival', 'deal'];

test.each(KINDS)('the %s toggle stops that kind and no other', async (off) => {
  const [customer, retailer] = [await shop.as('customer'), await shop.as('retailer')];
  await ok(customer.patch('/me', { notifications: { [off]: false } }));
  const { product } = await paidOrder(shop, { customer, retailer });
  await ok(customer.put(`/wishlist/${product.id}`));
  await change(retailer, product, { priceMinor: 1000 });
  await shop.idle();
  const kinds = (await inboxOf(customer)).map(({ kind }) => kind);
  expect(kinds.sort()).toEqual(KINDS.filter((kind) => kind !== off).sort());
});

describe('the inbox', () => {
  async function partnerWith(count) {
    const partner = await shop.as('partner');
    const message = { userId: partner.user.id, kind: 'order_status', body: '', data: {} };
    for (let i = 0; i < count; i++) {
      await notify(shop.db, shop.sandbox.platform.clock.now(), { ...message, title: `${i}` });
    }
    return partner;
  }

  test('pages from the newest, and counts what is unread', async () => {
    const [partner, other] = [await partnerWith(22), await partnerWith(1)];
    const first = await ok(partner.get('/notifications'));
    const rest = await ok(partner.get(`/notifications?cursor=${first.nextCursor}`));
    expect([first.items[0].title, first.items.length, first.unreadCount]).toEqual(['21', 20, 22]);
    expect(rest).toMatchObject({ items: [{ title: '1' }, { title: '0' }], nextCursor: null });

    const unread = async (client) => (await ok(client.get('/notifications'))).unreadCount;
    await ok(partner.post(`/notifications/${first.items[0].id}/read`));
    await ok(partner.post(`/notifications/${first.items[0].id}/read`));
    expect(await unread(partner)).toBe(21);
    await ok(partner.post('/notifications/read'));
    expect([await unread(partner), await unread(other)]).toEqual([0, 1]);
  });

  test('keeps a notification for 90 days', async () => {
    const { user } = await partnerWith(1);
    const kept = () => shop.db.$count(notifications, eq(notifications.userId, user.id));
    await shop.advanceClock(89 * DAY);
    expect(await kept()).toBe(1);
    await shop.advanceClock(2 * DAY);
    expect(await kept()).toBe(0);
  });
});

describe('a push token', () => {
  const register = (client, token) => ok(client.post('/push-tokens', { token, platform: 'ios' }));
  const tokensOf = async ({ user }) =>
    (await shop.db.select().from(pushTokens).where(eq(pushTokens.userId, user.id)))
      .map(({ token }) => token)
      .sort();

  test('is one per signed-in phone, and goes at sign-out', async () => {
    const phone = await shop.signUp('customer');
    const credentials = { email: phone.user.email, password: PASSWORD };
    const tablet = shop.withSession(await ok(shop.nobody.post('/auth/login', credentials)));
    for (const token of ['old', 'new', 'new']) await register(phone, token);
    await register(tablet, 'tablet');
    expect(await tokensOf(phone)).toEqual(['new', 'tablet']);
    await ok(phone.post('/auth/logout'));
    expect(await tokensOf(phone)).toEqual(['tablet']);
  });

  test('moves to whoever signs in on that phone next', async () => {
    const [first, second] = [await shop.as('customer'), await shop.as('retailer')];
    await register(first, 'shared phone');
    await register(second, 'shared phone');
    expect([await tokensOf(first), await tokensOf(second)]).toEqual([[], ['shared phone']]);
  });

  test.runIf(onPostgres)('stays one when several are sent at once', async () => {
    const customer = await shop.as('customer');
    await Promise.all(['a', 'b', 'a', 'c', 'b'].map((token) => register(customer, token)));
    expect(await tokensOf(customer)).toHaveLength(1);
  });
});
