import { beforeAll, describe, expect, test } from 'vitest';
import { ACCESS_TABLES } from './access/tables.ts';
import { useShop } from './support/shop.ts';

const shop = useShop();
const ROLES = ['customer', 'retailer', 'partner'];
const SOME_ID = '00000000-0000-4000-8000-000000000000';
const rules = ACCESS_TABLES.flatMap(Object.entries);
const callers = {};

beforeAll(async () => {
  for (const role of ROLES) callers[role] = await shop.as(role);
  callers.pending = await shop.as('retailer', 'pending');
  callers.rejected = await shop.as('partner', 'rejected');
  callers.stale = shop.withSession({ token: 'no-such-session' });
});

function call(client, route, { path, body, headers } = {}) {
  const [method, pattern] = route.split(' ');
  const address = path ?? pattern.replace(/:\w+|\*/g, SOME_ID);
  return method === 'GET'
    ? client.get(address, headers)
    : client[method.toLowerCase()](address, body, headers);
}

const answer = async (...args) => {
  const { status, body } = await call(...args);
  return `${status} ${body.code}`;
};

test('every route has a rule, and every rule a route', () => {
  expect(rules.map(([route]) => route).sort()).toEqual([...shop.sandbox.shop.routes].sort());
});

test('every route that names a thing by id says how a wrong owner is tried', () => {
  const untried = rules.filter(
    ([route, rule]) =>
      route.includes(':') && Array.isArray(rule.who) && !rule.owned && !rule.shared,
  );
  expect(untried.map(([route]) => route)).toEqual([]);
});

describe.each(rules)('%s', (route, { who, owned }) => {
  const needsSession = who === 'account' || Array.isArray(who);
  const needsApproval = who === 'guest' || Array.isArray(who);

  test('nobody', async () => {
    expect((await answer(shop.nobody, route)) === '401 unauthenticated').toBe(needsSession);
  });

  if (needsSession || needsApproval) {
    test('an ended session', async () => {
      expect(await answer(callers.stale, route)).toBe('401 unauthenticated');
    });
  }

  if (needsApproval) {
    test.each(['pending', 'rejected'])('a %s account', async (approval) => {
      expect(await answer(callers[approval], route)).toBe('403 approval_required');
    });
  }

  if (who === 'account') {
    test('a pending account', async () => {
      const { status } = await call(await shop.as('partner', 'pending'), route);
      expect([401, 403]).not.toContain(status);
    });
  }

  if (Array.isArray(who)) {
    test.each(ROLES)('a %s', async (role) => {
      const isRefused = (await answer(callers[role], route)) === '403 forbidden';
      expect(isRefused).toBe(!who.includes(role));
    });
  }

  if (who === 'admin') {
    test('an app account', async () => {
      const { status, headers } = await call(callers.retailer, route);
      expect([status, headers.get('location')]).toEqual([303, '/admin']);
    });
  }

  if (who === 'loopback') {
    test.each([{ 'x-forwarded-for': '127.0.0.1' }, { origin: 'https://elsewhere.example' }])(
      'a caller with %o',
      async (headers) => {
        expect(await answer(shop.nobody, route, { headers })).toBe('404 not_found');
      },
    );
  }

  if (owned) {
    test('the wrong owner', async () => {
      const { owner, ...request } = await owned(shop);
      for (const role of Array.isArray(who) ? who : ROLES) {
        expect(await answer(callers[role], route, request)).toBe('404 not_found');
      }
      expect((await call(owner, route, request)).status).toBeLessThan(300);
    });
  }
});
