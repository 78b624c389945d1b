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
import { worker } from '../../platform/queue.ts';
import { signedIn } from '../accounts/access.ts';
import { acceptOrder, cancelOrder, readyOrder, rejectOrder } from './actions.ts';
import type { OrderDesk } from './desk.ts';
import { CHECK_PAYMENT, checkPayment, queueDueChecks } from './late-charges.ts';
import { addPaymentRoutes } from './payment-routes.ts';
import { runRefundJob, SEND_REFUND, sweepRefunds } from './refunds.ts';
import type { SafePay } from './safepay.ts';
import { expirePayments } from './settle.ts';
import { orders } from './tables.ts';
import { loadOrders, viewOrder } from './view.ts';
import { addWebhookRoute } from './webhook.ts';

const schema = { params: idParamsSchema, response: { 200: orderSchema } };

function addReading(api: Api, desk: OrderDesk): void {
  const config = { access: ['customer', 'retailer'] } as const;
  const response = { 200: pageSchema(orderSchema) };

  api.get(
    '/orders',
    { config, schema: { querystring: orderQuerySchema, response } },
    async (request) => {
      const { cursor, status } = request.query;
      const where = and(beforeCursor(orders.seq, cursor), status && inArray(orders.status, status));
      return toPage(await loadOrders(desk, signedIn(request), where));
    },
  );

  api.get('/orders/:id', { config, schema }, (request) =>
    viewOrder(desk, signedIn(request), request.params.id),
  );
}

function addActions(api: Api, desk: OrderDesk): void {
  const plainActions = [
    ['accept', 'retailer', acceptOrder],
    ['ready', 'retailer', readyOrder],
    ['cancel', 'customer', cancelOrder],
  ] as const;

  for (const [name, role, act] of plainActions) {
    api.post(`/orders/:id/${name}`, { config: { access: [role] }, schema }, async (request) => {
      await act(desk, signedIn(request), request.params.id);
      return viewOrder(desk, signedIn(request), request.params.id);
    });
  }

  api.post(
    '/orders/:id/reject',
    { config: { access: ['retailer'] }, schema: { ...schema, body: reasonSchema } },
    async (request) => {
      await rejectOrder(desk, signedIn(request), request.params.id, request.body.reason);
      return viewOrder(desk, signedIn(request), request.params.id);
    },
  );
}

export const ordersFeature = (desk: OrderDesk, safePay: SafePay): Feature => ({
  workers: [
    worker(SEND_REFUND, (job) => runRefundJob(desk, safePay, job)),
    worker(CHECK_PAYMENT, ({ ref }) => checkPayment(desk, safePay, ref)),
  ],
  sweeps: [expirePayments, queueDueChecks, sweepRefunds].map((sweep) => () => sweep(desk)),

  async routes(api) {
    addReading(api, desk);
    addActions(api, desk);
    addPaymentRoutes(api, desk, safePay);
    await addWebhookRoute(api, desk, safePay);
  },
});
