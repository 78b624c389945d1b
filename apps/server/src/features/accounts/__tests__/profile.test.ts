import { describe, expect, test } from 'vitest';
import { ADDRESS, publish, SHOP, upload } from '../../../__tests__/support/catalog.ts';
import { ok, PASSWORD } from '../../../__tests__/support/client.ts';
import { useShop } from '../../../__tests__/support/shop.ts';
import { findTraces } from '../../../__tests__/support/traces.ts';

const shop = useShop();
const DAY = 86_400;

describe('the profile', () => {
  test('a change leaves the other fields and toggles as they were', async () => {
    const account = await shop.as('customer');
    await ok(account.patch('/me', { phone: '+92 300 1234567', notifications: { deal: false } }));
    expect(await ok(account.patch('/me', { name: ' Customer ', role: 'retailer' }))).toMatchObject({
      name: 'Customer',
      role: 'customer',
      phone: '+92 300 1234567',
      notifications: { order_status: true, new_arrival: true, deal: false },
    });
  });

  test.each([
    ['\u202a+92 300 1234567\u202c', '+92 300 1234567'],
    ['۰۳۰۰\u2011۱۲۳۴۵۶۷', '0300-1234567'],
    ['(042) 111 222 333 ', '(042) 111 222 333'],
    ['', null],
  ])('the phone number %j is kept as %j', async (phone, kept) => {
    const account = await shop.as('customer');
    expect((await ok(account.patch('/me', { phone }))).phone).toBe(kept);
  });

  test('a replaced avatar is gone', async () => {
    const account = await shop.as('customer');
    const setAvatar = async () =>
      ok(account.patch('/me', { avatarKey: await upload(account, 'avatar') }));
    const [first, second] = [await setAvatar(), await setAvatar()];
    expect((await account.get(first.avatarUrl)).status).toBe(404);
    expect((await account.get(second.avatarUrl)).status).toBe(200);
  });

  test('exactly one address is the default', async () => {
    const account = await shop.as('customer');
    const defaults = async () =>
      (await ok(account.get('/addresses'))).items.filter((a) => a.isDefault).map((a) => a.label);
    const home = await ok(account.post('/addresses', ADDRESS));
    const work = await ok(account.post('/addresses', { ...ADDRESS, label: 'Work' }));
    expect(await defaults()).toEqual(['Home']);
    await ok(account.patch(`/addresses/${work.id}`, { isDefault: true }));
    expect(await defaults()).toEqual(['Work']);
    await ok(account.delete(`/addresses/${work.id}`));
    await ok(account.patch(`/addresses/${home.id}`, { isDefault: false }));
    expect(await defaults()).toEqual(['Home']);
  });

  test('an address needs no position, and can gain and lose one', async () => {
    const account = await shop.as('customer');
    const { lat, lng, ...written } = ADDRESS;
    const saved = await ok(account.post('/addresses', written));
    expect(saved).toMatchObject({ ...written, lat: null, lng: null });
    const change = (patch) => account.patch(`/addresses/${saved.id}`, patch);
    expect((await change({ lat })).status).toBe(400);
    expect(await ok(change({ lat, lng }))).toMatchObject({ lat, lng });
    expect(await ok(change({ lat: null, lng: null }))).toEqual(saved);
  });

  test('a save sent again under its key, at once or corrected, makes one address', async () => {
    const [account, other] = [await shop.as('customer'), await shop.as('customer')];
    const save = (client, fields) =>
      ok(client.post('/addresses', { ...ADDRESS, ...fields }, { 'idempotency-key': 'one' }));
    await Promise.all([save(account), save(account), save(other, { label: 'Theirs' })]);
    await save(account, { label: 'Corrected' });
    expect((await ok(account.get('/addresses'))).items).toMatchObject([
      { label: 'Corrected', isDefault: true },
    ]);
  });

  test('a position must be whole and real', async () => {
    const retailer = await shop.as('retailer');
    for (const position of [{ lat: 0, lng: 0 }, { lat: 91 }, { lng: undefined }]) {
      expect((await retailer.post('/addresses', { ...ADDRESS, ...position })).status).toBe(400);
      expect((await retailer.put('/shop', { ...SHOP, ...position })).status).toBe(400);
    }
    const { id } = await ok(retailer.post('/addresses', ADDRESS));
    const moved = await retailer.patch(`/addresses/${id}`, { lat: 0, lng: 0 });
    expect(moved.body.fields).toEqual({ lat: '0, 0 is not a real location' });
    await ok(retailer.put('/shop', SHOP));
    expect(await ok(retailer.put('/shop', { name: 'Renamed' }))).toEqual({
      ...SHOP,
      name: 'Renamed',
    });
    expect((await ok(retailer.put('/shop', { ...SHOP, name: undefined }))).name).toBe('Renamed');
  });
});

describe('deleting an account', () => {
  test('a wrong password changes nothing and is not a 401', async () => {
    const account = await shop.signUp('partner');
    expect(await account.post('/auth/delete-request', { password: 'not it' })).toMatchObject({
      status: 400,
      body: { message: 'That password is not right' },
    });
    expect(await ok(shop.nobody.get(`/auth/deleted/${account.user.id}`))).toEqual({
      deleted: false,
    });
    expect((await account.get('/me')).status).toBe(200);
  });

  test('it closes the account at once, and after 7 days no detail of it is left', async () => {
    const office = await shop.office();
    const retailer = await shop.signUp('retailer', { name: 'Leaving retailer' });
    const { id, email } = retailer.user;
    await office.act('approvals', 'approve', id);
    const avatarKey = await upload(retailer, 'avatar');
    await ok(retailer.patch('/me', { phone: '0300 7654321', avatarKey }));
    await ok(retailer.post('/addresses', { ...ADDRESS, line1: '7 Private Lane', lat: 31.123456 }));
    await ok(retailer.put('/shop', { ...SHOP, name: 'Leaving shop', line1: '8 Pickup Street' }));
    await ok(shop.nobody.post('/auth/forgot', { email }));
    const product = await publish(retailer);
    const details = [
      email,
      'Leaving retailer',
      '0300 7654321',
      avatarKey,
      '7 Private Lane',
      '31.123456',
      'Leaving shop',
      '8 Pickup Street',
    ];

    const request = await ok(retailer.post('/auth/delete-request', { password: PASSWORD }));
    expect(request).toMatchObject({ userId: id, status: 'open' });
    expect((await retailer.get('/me')).status).toBe(401);
    const signIn = await shop.nobody.post('/auth/login', { email, password: PASSWORD });
    expect(signIn.body.code).toBe('account_closed');
    expect((await shop.nobody.get(`/products/${product.id}`)).status).toBe(404);
    expect(await office.read('deletions')).toContain('>open</td>');

    await shop.advanceClock(6 * DAY);
    expect((await findTraces(shop, details)).length).toBeGreaterThanOrEqual(details.length);
    await shop.advanceClock(DAY);
    expect(await findTraces(shop, details)).toEqual([]);
    expect(await ok(shop.nobody.get(`/auth/deleted/${id}`))).toEqual({ deleted: true });
    expect(await (await shop.office()).read('deletions')).toContain('>done</td>');
    expect((await shop.signUp('customer', { email })).user.id).not.toBe(id);
  });
});
