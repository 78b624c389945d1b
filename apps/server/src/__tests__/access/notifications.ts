import { publish } from '../support/catalog.ts';
import { ok } from '../support/client.ts';

const everyone = ['customer', 'retailer', 'partner'];

async function newArrival(shop) {
  const owner = await shop.as('customer');
  await publish(await shop.as('retailer'));
  await shop.idle();
  const { items } = await ok(owner.get('/notifications'));
  return { owner, path: `/notifications/${items[0].id}/read` };
}

export const notificationRules = {
  'GET /notifications': { who: everyone },
  'POST /notifications/read': { who: everyone },
  'POST /notifications/:id/read': { who: everyone, owned: newArrival },
  'POST /push-tokens': { who: everyone },
};
