import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { categoryNamed, publish } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();
let office, retailer;

beforeAll(async () => {
  [office, retailer] = [await shop.office(), await shop.as('retailer')];
});

const found = async (q) =>
  (await ok(shop.nobody.get(`/products?q=${q}`))).items.map(({ id }) => id);

describe('categories', () => {
  const listed = async () => (await ok(shop.nobody.get('/categories'))).items;
  const names = async () => (await listed()).map(({ name }) => name);
  const act = (action, id, fields) => office.act('categories', action, id, fields);

  async function add(name, kind = 'top') {
    await ok(act('add', randomUUID(), { name, kind }));
    return (await listed()).at(-1);
  }

  test('one is added last, moved and renamed, and search follows its name', async () => {
    const { id, ...added } = await add('  Party   wear ', 'dress');
    expect(added).toMatchObject({ name: 'Party wear', defaultCut: { kind: 'dress' } });
    const product = await publish(retailer, { categoryId: id });

    await ok(act('up', id));
    await ok(act('rename', id, { name: 'Formals <b>' }));
    expect((await names()).slice(-2)).toEqual(['Formals <b>', 'Skirts']);
    expect([await found('formal'), await found('party')]).toEqual([[product.id], []]);
    await ok(act('down', id));
    expect((await names()).at(-1)).toBe('Formals <b>');
    expect((await act('down', id)).body).toContain('cannot move any further');
    expect(await office.read('decisions')).toContain('Party wear to Formals &lt;b>');
  });

  test.each([
    [' tops ', 'already a category named Tops'],
    [' ', 'cannot be empty'],
    ['x'.repeat(41), 'at most 40'],
  ])('the name %j is refused', async (name, reason) => {
    const before = await listed();
    expect((await act('add', randomUUID(), { name, kind: 'top' })).body).toContain(reason);
    expect((await act('rename', before[1].id, { name })).body).toContain(reason);
    expect(await listed()).toEqual(before);
  });

  test('a hidden one takes no more products, and keeps those that it has on sale', async () => {
    const { id: categoryId } = await add('Eid');
    const [inside, outside] = [await publish(retailer, { categoryId }), await publish(retailer)];
    const move = ({ id }) => retailer.patch(`/products/${id}`, { categoryId, name: 'Moved' });
    await ok(act('hide', categoryId));
    expect(await names()).not.toContain('Eid');
    await expect(publish(retailer, { categoryId })).rejects.toThrow('Choose one of the categories');
    expect([(await move(outside)).status, (await move(inside)).status]).toEqual([400, 200]);
    expect(await found('moved')).toEqual([inside.id]);

    await ok(act('show', categoryId));
    await ok(move(outside));
  });

  test('the last one cannot be hidden, even by two admins at once', async () => {
    const all = await listed();
    await Promise.all(all.map(({ id }) => act('hide', id)));
    expect(await listed()).toHaveLength(1);
    for (const { id } of all) await ok(act('show', id));
    expect(await categoryNamed(retailer, 'Tops')).toBeDefined();
  });
});

describe('taking a listing down', () => {
  const takeDown = ({ id }, reason = 'Counterfeit') =>
    office.act('listings', 'take-down', id, { reason });
  const putBack = ({ id }) => office.act('listings', 'put-back', id);
  const change = ({ id }, patch) => retailer.patch(`/products/${id}`, patch);
  const newest = async (client) => (await ok(client.get('/notifications'))).items[0];

  test('hides it and tells its retailer, who cannot publish it until it is put back', async () => {
    await ok(retailer.patch('/me', { notifications: { order_status: false } }));
    const product = await publish(retailer, { name: 'Replica polo' });
    const wisher = await shop.as('customer');
    await ok(wisher.put(`/wishlist/${product.id}`));
    expect(await office.read('listings?q=replica')).toContain(product.id);
    expect((await takeDown(product, ' ')).body).toContain('Reason: This cannot be empty');

    await ok(takeDown(product));
    expect(await found('replica')).toEqual([]);
    expect((await shop.nobody.get(product.photos[0])).status).toBe(404);
    expect(await newest(retailer)).toMatchObject({
      kind: 'listing',
      body: 'Replica polo: Counterfeit',
      data: { productId: product.id },
    });
    expect(await ok(change(product, { priceMinor: 1000 }))).toMatchObject({
      status: 'draft',
      takenDownReason: 'Counterfeit',
    });
    await ok(change(product, { status: 'archived' }));
    await ok(change(product, { status: 'draft' }));
    expect(await change(product, { status: 'active' })).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('Counterfeit') },
    });
    expect((await takeDown(product, 'Again')).status).toBe(409);

    await ok(putBack(product));
    await shop.idle();
    expect(await found('replica')).toEqual([product.id]);
    expect((await newest(retailer)).body).toBe('Replica polo is on sale again.');
    expect((await ok(wisher.get('/notifications'))).items).toContainEqual(
      expect.objectContaining({ kind: 'deal' }),
    );
    expect((await putBack(product)).status).toBe(409);
  });

  test.each([{ status: 'archived' }, { variants: [] }, { photoKeys: [] }])(
    'putting back leaves it off sale after its retailer saved %j',
    async (patch) => {
      const product = await publish(retailer);
      await ok(takeDown(product));
      await ok(change(product, patch));
      await ok(putBack(product));
      expect((await shop.nobody.get(`/products/${product.id}`)).status).toBe(404);
      expect((await ok(retailer.get(`/products/${product.id}`))).takenDownReason).toBeNull();
    },
  );

  test('a save at the same moment does not undo it', async () => {
    const product = await publish(retailer);
    const save = () => change(product, { status: 'active' });
    await Promise.all([save(), ok(takeDown(product)), save(), save()]);
    expect((await shop.nobody.get(`/products/${product.id}`)).status).toBe(404);
  });
});
