import { describe, expect, test } from 'vitest';
import { ok, PASSWORD } from '../../../__tests__/support/client.ts';
import { useShop } from '../../../__tests__/support/shop.ts';
import { sessions, users } from '../tables.ts';

const shop = useShop();
const { nobody } = shop;
const DAY = 86_400;

const signIn = (email, password = PASSWORD) => nobody.post('/auth/login', { email, password });
const googleToken = async (identity) =>
  (await ok(nobody.post('/sandbox/google', identity))).idToken;

describe('signing up and in', () => {
  test('a customer is approved at once, and other roles wait', async () => {
    expect((await shop.signUp('customer')).user.approval).toBe('approved');
    for (const role of ['retailer', 'partner']) {
      const account = await shop.signUp(role, { approval: 'approved' });
      expect((await ok(account.get('/me'))).approval).toBe('pending');
    }
  });

  test('an address is the same in any letter case and with stray spaces', async () => {
    const { user } = await shop.signUp('customer', { email: ' Mixed.Case@Example.com ' });
    expect(user.email).toBe('mixed.case@example.com');
    expect((await ok(signIn('MIXED.CASE@example.com\n'))).user.id).toBe(user.id);
    const again = { name: 'Customer', email: 'mixed.CASE@example.com', password: PASSWORD };
    const refusal = await nobody.post('/auth/signup', { ...again, role: 'customer' });
    expect(refusal).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  test('each bad field is named', async () => {
    const fields = { name: 'a\u0000', email: 'nope', password: 'short', role: 'admin' };
    const { status, body } = await nobody.post('/auth/signup', fields);
    expect(status).toBe(400);
    expect(Object.keys(body.fields)).toEqual(['name', 'email', 'password', 'role']);
  });

  test.each(['\u200b', '\u3164\u3164', '\u2800', '\u200d \ufe0f', '\u0301', '\u{e0041}', '\u0085'])(
    'the invisible name %j is refused',
    async (name) => {
      const fields = { name, email: 'unseen@example.com', password: PASSWORD, role: 'customer' };
      expect((await nobody.post('/auth/signup', fields)).body.fields).toEqual({
        name: 'Type at least one character that can be seen',
      });
    },
  );

  test.each(['عائشہ\u200cبی', 'प्रिया', '李'])('the name %j is kept', async (name) => {
    expect((await shop.signUp('customer', { name })).user.name).toBe(name);
  });

  test('a password matches however its accents are composed', async () => {
    const { user } = await shop.signUp('customer', { password: 'caf\u00e9 au lait' });
    expect((await signIn(user.email, 'cafe\u0301 au lait')).status).toBe(200);
  });

  test('a wrong password and an unknown address get the same answer, which is not a 401', async () => {
    const { user } = await shop.signUp('customer');
    const [wrong, unknown] = [await signIn(user.email, 'not it'), await signIn('no@example.com')];
    expect(wrong).toMatchObject({ status: 400, body: { code: 'invalid_credentials' } });
    expect(unknown.body).toEqual(wrong.body);
  });

  test('guesses are limited per account, even when sent at once, until the window ends', async () => {
    const { user } = await shop.signUp('customer');
    const guesses = await Promise.all(
      Array.from({ length: 15 }, () => signIn(user.email, 'guess')),
    );
    expect(guesses.filter(({ status }) => status === 400)).toHaveLength(10);
    expect((await signIn(user.email)).body).toMatchObject({
      code: 'rate_limited',
      resetsAt: expect.any(String),
    });
    await shop.advanceClock(15 * 60);
    expect((await signIn(user.email)).status).toBe(200);
  });

  test('passwords and tokens are stored hashed', async () => {
    const { token } = await shop.signUp('customer');
    const stored = JSON.stringify([
      await shop.db.select().from(users),
      await shop.db.select().from(sessions),
    ]);
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(PASSWORD);
  });

  test('signing out ends that session alone, and the rest end after 30 days', async () => {
    const first = await shop.signUp('customer');
    const second = shop.withSession(await ok(signIn(first.user.email)));
    await ok(first.post('/auth/logout', undefined, { 'content-type': 'application/json' }));
    expect((await first.get('/me')).status).toBe(401);
    await shop.advanceClock(29 * DAY);
    expect((await second.get('/me')).status).toBe(200);
    await shop.advanceClock(DAY);
    expect((await second.get('/me')).status).toBe(401);
  });
});

describe('Google', () => {
  const withGoogle = (body) => nobody.post('/auth/google', body);

  test('the stand-in is offered only to callers whom it answers', async () => {
    const offered = async (headers) => (await ok(nobody.get('/config', headers))).googleStandIn;
    expect((await nobody.get((await offered()).authorizationPath)).status).toBe(200);
    expect(await offered({ 'x-forwarded-for': '192.0.2.1' })).toBeNull();
  });

  test('a new user picks a role, and is known by subject after their address changes', async () => {
    const idToken = await googleToken({ email: 'first@example.com', sub: '1', name: 'Retailer' });
    expect((await withGoogle({ idToken })).body.code).toBe('role_required');
    const { user } = await ok(withGoogle({ idToken, role: 'retailer' }));
    expect(user).toMatchObject({ name: 'Retailer', approval: 'pending', hasPassword: false });

    const moved = await googleToken({ email: 'second@example.com', sub: '1' });
    expect((await ok(withGoogle({ idToken: moved }))).user.id).toBe(user.id);
    const successor = await googleToken({ email: 'first@example.com', sub: '2' });
    expect((await withGoogle({ idToken: successor })).body.code).toBe('email_taken');
  });

  test('a password account is linked only after its password is given', async () => {
    const { user } = await shop.signUp('customer');
    const idToken = await googleToken({ email: user.email });
    expect((await withGoogle({ idToken, role: 'customer' })).body.code).toBe('password_required');
    expect((await withGoogle({ idToken, password: 'no' })).body).toEqual({
      code: 'invalid_credentials',
      message: 'That password is not right',
    });
    await ok(withGoogle({ idToken, password: PASSWORD }));
    expect((await ok(withGoogle({ idToken }))).user).toMatchObject({
      id: user.id,
      hasGoogle: true,
    });
  });

  test('altered, foreign, unverified and expired tokens are refused', async () => {
    const email = 'refused@example.com';
    const expired = await googleToken({ email });
    await shop.advanceClock(3700);
    const [header, , signature] = (await googleToken({ email })).split('.');
    const otherClaims = (await googleToken({ email: 'other@example.com' })).split('.')[1];
    for (const idToken of [
      expired,
      [header, otherClaims, signature].join('.'),
      await googleToken({ email, aud: 'another-app' }),
      await googleToken({ email, emailVerified: false }),
      'not a token',
    ]) {
      const { body } = await withGoogle({ idToken, role: 'customer' });
      expect(body.code).toBe('invalid_google_token');
    }
  });

  test('deletion needs a fresh token of the same Google account', async () => {
    const identity = { email: 'leaving@example.com' };
    const old = await googleToken(identity);
    const account = shop.withSession(await ok(withGoogle({ idToken: old, role: 'customer' })));
    const confirm = (idToken) => account.post('/auth/delete-request', { idToken });
    await shop.advanceClock(6 * 60);
    expect((await confirm(old)).status).toBe(400);
    expect((await confirm(await googleToken({ ...identity, sub: 'other' }))).status).toBe(400);
    expect((await ok(confirm(await googleToken(identity)))).status).toBe('open');
    expect((await withGoogle({ idToken: await googleToken(identity) })).body.code).toBe(
      'account_closed',
    );
  });
});

describe('a forgotten password', () => {
  async function resetLink(email) {
    await ok(nobody.post('/auth/forgot', { email }));
    const mail = (await ok(nobody.get('/sandbox/mail'))).items.findLast(({ to }) => to === email);
    return mail && new URL(/http\S+/.exec(mail.text)[0]);
  }
  const submit = (link, password) =>
    nobody.post(
      link.pathname,
      new URLSearchParams(`${link.hash.slice(1)}${password ? `&password=${password}` : ''}`),
    );

  test('the answer is the same for any address, and only an account gets mail', async () => {
    const { user } = await shop.signUp('customer');
    for (const email of [user.email, 'stranger@example.com']) {
      expect(await ok(nobody.post('/auth/forgot', { email }))).toEqual({
        message: 'If the account exists, a link was sent',
      });
    }
    expect(await resetLink('stranger@example.com')).toBeUndefined();
  });

  test('the link works once, survives a short password, and ends all sessions', async () => {
    const account = await shop.signUp('customer');
    const link = await resetLink(account.user.email);
    expect(link.pathname + link.search).toBe('/auth/reset');
    expect(await ok(submit(link))).toContain('New password');
    expect((await submit(link, 'short')).body).toContain('at least 8');
    expect(await ok(submit(link, 'a new password'))).toContain('Password changed');

    expect((await submit(link, 'a third password')).status).toBe(410);
    expect((await account.get('/me')).status).toBe(401);
    expect((await signIn(account.user.email)).status).toBe(400);
    expect((await signIn(account.user.email, 'a new password')).status).toBe(200);
  });

  test('the link ends after an hour', async () => {
    const link = await resetLink((await shop.signUp('customer')).user.email);
    await shop.advanceClock(3600);
    expect((await submit(link)).status).toBe(410);
    expect((await submit(link, 'a new password')).status).toBe(410);
  });

  test('one address cannot be flooded', async () => {
    const ask = () => nobody.post('/auth/forgot', { email: 'flooded@example.com' });
    for (let i = 0; i < 5; i++) await ok(ask());
    expect(await ask()).toMatchObject({
      status: 429,
      body: { message: 'If the account exists, a link was sent' },
    });
  });
});
