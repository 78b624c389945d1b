import { ADDRESS } from '../support/catalog.ts';
import { ok } from '../support/client.ts';

const ALL = ['customer', 'retailer', 'partner'];

const address = (body) => async (shop) => {
  const owner = await shop.as('customer');
  const { id } = await ok(owner.post('/addresses', ADDRESS));
  return { owner, path: `/addresses/${id}`, body };
};

export const accountRules = {
  'POST /auth/signup': { who: 'public' },
  'POST /auth/login': { who: 'public' },
  'POST /auth/google': { who: 'public' },
  'POST /auth/forgot': { who: 'public' },
  'GET /auth/reset': { who: 'public' },
  'GET /auth/reset.js': { who: 'public' },
  'POST /auth/reset': { who: 'public' },
  'POST /auth/logout': { who: 'account' },
  'POST /auth/delete-request': { who: 'account' },
  'GET /auth/deleted/:id': { who: 'public' },
  'GET /me': { who: 'account' },
  'PATCH /me': { who: ALL },
  'GET /shop': { who: ['retailer'] },
  'PUT /shop': { who: ['retailer'] },
  'GET /addresses': { who: ALL },
  'POST /addresses': { who: ALL },
  'PATCH /addresses/:id': { who: ALL, owned: address({ label: 'Work' }) },
  'DELETE /addresses/:id': { who: ALL, owned: address() },
};
