import {
  checkoutInputSchema,
  checkoutSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  type Checkout,
} from '@ar-clothing/contract';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../../platform/http/api.ts';
import { signedIn } from '../accounts/access.ts';
import { checkOut } from './checkout.ts';
import type { OrderDesk } from './desk.ts';
import { reopenPayment } from './reopen.ts';
import type { SafePay } from './safepay.ts';
import type { PaymentRow } from './tables.ts';
import { prepareOrdersOf, viewOrder } from './view.ts';

export function addPaymentRoutes(api: Api, desk: OrderDesk, safePay: SafePay): void {
  const ordersOf = prepareOrdersOf(desk);
  const config = { access: ['customer'] } as const;

  async function toCheckout(request: FastifyRequest, payment: PaymentRow): Promise<Checkout> {
    return {
      paymentUrl: safePay.pageUrl(payment, `${request.protocol}://${request.host}`),
      paymentRef: payment.ref,
      orders: await ordersOf(payment),
    };
  }

  const schema = { body: checkoutInputSchema, headers: idempotencyHeadersSchema };
  api.post(
    '/checkout',
    { config, schema: { ...schema, response: { 201: checkoutSchema } } },
    async (request, reply) => {
      const key = request.headers['idempotency-key'];
      const payment = await checkOut(desk, safePay, signedIn(request), request.body, key);
      return reply.status(201).send(await toCheckout(request, payment));
    },
  );

  api.get(
    '/orders/:id/payment',
    { config, schema: { params: idParamsSchema, response: { 200: checkoutSchema } } },
    async (request) => {
      const { paymentRef } = await viewOrder(desk, signedIn(request), request.params.id);
      return toCheckout(request, await reopenPayment(desk, paymentRef));
    },
  );
}
