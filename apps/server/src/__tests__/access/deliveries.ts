import { jobAfter } from '../support/deliveries.ts';

const partners = ['partner'];

const step = (name, earlierSteps, bodyOf) => ({
  who: partners,
  async owned(shop) {
    const job = await jobAfter(shop, earlierSteps);
    return { owner: job.partner, path: `${job.path}/${name}`, body: bodyOf?.(job) };
  },
});

async function tracked(shop) {
  const { customer, path } = await jobAfter(shop, ['accept', 'pickup']);
  return { owner: customer, path };
}

export const deliveryRules = {
  'GET /partner/status': { who: partners },
  'PUT /partner/status': { who: partners },
  'GET /deliveries': { who: partners },
  'GET /deliveries/history': { who: partners },
  'GET /deliveries/:id': { who: ['customer', 'partner'], owned: tracked },
  'POST /deliveries/:id/accept': step('accept', []),
  'POST /deliveries/:id/decline': step('decline', []),
  'POST /deliveries/:id/pickup': step('pickup', ['accept']),
  'POST /deliveries/:id/location': step('location', ['accept'], ({ town }) => town),
  'POST /deliveries/:id/fail': step('fail', ['accept'], () => ({ reason: 'Flat tyre' })),
  'POST /deliveries/:id/deliver': step('deliver', ['accept', 'pickup'], ({ code }) => ({ code })),
};
