import {
  idParamsSchema,
  orderQuerySchema,
  orderSchema,
  pageSchema,
  reasonSchema,
} from '@ar-clothing/contract';
import { and, inArray } from 'drizzle-orm';
import type { Feature } from '../../platform/feature.ts';
import type { Api } from '../../platform/http/api.ts';
import { beforeCursor, toPage } from '../../platform/paging.ts';
import type { Platform } from '../../platform/platform.ts';
import { worker } from '../../platform/queue.ts';
import { signedIn } from '../accounts/access.ts';
import { acceptOrder, cancelOrder, readyOrder, rejectOrder } from './actions.ts';
import { addPaymentRoutes } from './payment-routes.ts';
import { SEND_REFUND, sendRefund, sweepRefunds } from './refunds.ts';
import type { SafePay } from './safepay.ts';
import { CHECK_PAYMENT, checkPayment, expirePayments, queueDueChecks } from './settle.ts';
import { orders } from './tables.ts';
import { loadOrders, viewOrder } from './view.ts';
import { addWebhookRoute } from './webhook.ts';

const schema = { params: idParamsSchema, response: { 200: orderSchema } };

function addReading(api: Api, { db }: Platform): void {
  const config = { access: ['customer', 'retailer'] } as const;
  const response = { 200: pageSchema(orderSchema) };

  api.get(
    '/orders',
    { config, schema: { querystring: orderQuerySchema, response } },
    async (request) => {
      const { cursor, status } = request.query;
      const where = and(beforeCursor(orders.seq, cursor), status && inArray(orders.status, status));
      return toPage(await loadOrders(db, signedIn(request), where));
    },
  );

  api.get('/orders/:id', { config, schema }, (request) =>
    viewOrder(db, signedIn(request), request.params.id),
  );
}

function addActions(api: Api, platform: Platform): void {
  const plainActions = [
    ['accept', 'retailer', acceptOrder],
    ['ready', 'retailer', readyOrder],
    ['cancel', 'customer', cancelOrder],
  ] as const;

  for (const [name, role, act] of plainActions) {
    api.post(`/orders/:id/${name}`, { config: { access: [role] }, schema }, async (request) => {
      await act(platform, signedIn(request), request.params.id);
      return viewOrder(platform.db, signedIn(request), request.params.id);
    });
  }

  api.post(
    '/orders/:id/reject',
    { config: { access: ['retailer'] }, schema: { ...schema, body: reasonSchema } },
    async (request) => {
      await rejectOrder(platform, signedIn(request), request.params.id, request.body.reason);
      return viewOrder(platform.db, signedIn(request), request.params.id);
    },
  );
}

export const ordersFeature = (platform: Platform, safePay: SafePay): Feature => ({
  workers: [
    worker(SEND_REFUND, ({ orderId }) => sendRefund(platform, safePay, orderId)),
    worker(CHECK_PAYMENT, ({ ref }) => checkPayment(platform, safePay, ref)),
  ],
  sweeps: [expirePayments, queueDueChecks, sweepRefunds].map((sweep) => () => sweep(platform)),

  async routes(api) {
    addReading(api, platform);
    addActions(api, platform);
    addPaymentRoutes(api, platform, safePay);
    await addWebhookRoute(api, platform, safePay);
  },
});
