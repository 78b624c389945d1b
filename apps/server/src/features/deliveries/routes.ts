import {
  deliverSchema,
  deliverySchema,
  idParamsSchema,
  locationSchema,
  pageQuerySchema,
  pageSchema,
  partnerStatusInputSchema,
  partnerStatusSchema,
  reasonSchema,
} from '@ar-clothing/contract';
import type { Api } from '../../platform/http/api.ts';
import { wholeList } from '../../platform/paging.ts';
import type { Platform } from '../../platform/platform.ts';
import { digest } from '../../platform/tokens.ts';
import { bearerToken, signedIn } from '../accounts/access.ts';
import { deliver, giveUp, pickUp, reportLocation } from './job.ts';
import { acceptOffer, declineOffer, setAvailability } from './offers.ts';
import { findAvailability } from './partners.ts';
import { listCurrent, listHistory, viewDelivery } from './views.ts';

const config = { access: ['partner'] } as const;
const params = idParamsSchema;
const oneDelivery = { params, response: { 200: deliverySchema } };

function addStatusRoutes(api: Api, platform: Platform): void {
  const response = { 200: partnerStatusSchema };

  api.get('/partner/status', { config, schema: { response } }, async (request) => ({
    available: (await findAvailability(platform.db, signedIn(request).id)) !== undefined,
  }));

  api.put(
    '/partner/status',
    { config, schema: { body: partnerStatusInputSchema, response } },
    async (request) => {
      const phone = { partnerId: signedIn(request).id, sessionHash: digest(bearerToken(request)) };
      await setAvailability(platform, phone, request.body);
      return request.body;
    },
  );
}

function addReadRoutes(api: Api, platform: Platform): void {
  const response = { 200: pageSchema(deliverySchema) };

  api.get('/deliveries', { config, schema: { response } }, async (request) =>
    wholeList(await listCurrent(platform, signedIn(request).id)),
  );

  api.get(
    '/deliveries/history',
    { config, schema: { querystring: pageQuerySchema, response } },
    (request) => listHistory(platform.db, signedIn(request).id, request.query.cursor),
  );

  api.get(
    '/deliveries/:id',
    { config: { access: ['customer', 'partner'] }, schema: oneDelivery },
    (request) => viewDelivery(platform, signedIn(request).id, request.params.id),
  );
}

function addStepRoutes(api: Api, platform: Platform): void {
  for (const [name, step] of Object.entries({ accept: acceptOffer, pickup: pickUp })) {
    api.post(`/deliveries/:id/${name}`, { config, schema: oneDelivery }, async (request) => {
      await step(platform, signedIn(request).id, request.params.id);
      return viewDelivery(platform, signedIn(request).id, request.params.id);
    });
  }

  api.post(
    '/deliveries/:id/deliver',
    { config, schema: { ...oneDelivery, body: deliverSchema } },
    async (request) => {
      await deliver(platform, signedIn(request).id, request.params.id, request.body.code);
      return viewDelivery(platform, signedIn(request).id, request.params.id);
    },
  );

  api.post(
    '/deliveries/:id/fail',
    { config, schema: { ...oneDelivery, body: reasonSchema } },
    async (request) => {
      await giveUp(platform, signedIn(request).id, request.params.id, request.body.reason);
      return viewDelivery(platform, signedIn(request).id, request.params.id);
    },
  );

  api.post('/deliveries/:id/decline', { config, schema: { params } }, async (request, reply) => {
    await declineOffer(platform, signedIn(request).id, request.params.id);
    return reply.status(204).send();
  });

  api.post(
    '/deliveries/:id/location',
    { config, schema: { params, body: locationSchema } },
    async (request, reply) => {
      await reportLocation(platform, signedIn(request).id, request.params.id, request.body);
      return reply.status(204).send();
    },
  );
}

export function addDeliveryRoutes(api: Api, platform: Platform): void {
  addStatusRoutes(api, platform);
  addReadRoutes(api, platform);
  addStepRoutes(api, platform);
}
