import {
  checkoutInputSchema,
  checkoutSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  type Checkout,
} from '@ar-clothing/contract';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../platform/errors.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Platform } from '../../platform/platform.ts';
import { signedIn } from '../accounts/access.ts';
import { checkOut } from './checkout.ts';
import type { SafePay } from './safepay.ts';
import { isOpen, payments, type PaymentRow } from './tables.ts';
import { loadOrdersOf, viewOrder } from './view.ts';

export function addPaymentRoutes(api: Api, platform: Platform, safePay: SafePay): void {
  const { db } = platform;
  const config = { access: ['customer'] } as const;

  async function toCheckout(request: FastifyRequest, payment: PaymentRow): Promise<Checkout> {
    return {
      paymentUrl: safePay.pageUrl(payment, `${request.protocol}://${request.host}`),
      paymentRef: payment.ref,
      orders: await loadOrdersOf(db, payment),
    };
  }

  const schema = { body: checkoutInputSchema, headers: idempotencyHeadersSchema };
  api.post(
    '/checkout',
    { config, schema: { ...schema, response: { 201: checkoutSchema } } },
    async (request, reply) => {
      const key = request.headers['idempotency-key'];
      const payment = await checkOut(platform, safePay, signedIn(request), request.body, key);
      return reply.status(201).send(await toCheckout(request, payment));
    },
  );

  api.get(
    '/orders/:id/payment',
    { config, schema: { params: idParamsSchema, response: { 200: checkoutSchema } } },
    async (request) => {
      const { paymentRef } = await viewOrder(db, signedIn(request), request.params.id);
      const [open] = await db
        .select()
        .from(payments)
        .where(and(eq(payments.ref, paymentRef), isOpen));
      if (!open) throw new ApiError('conflict', 'This order is no longer waiting for payment');
      return toCheckout(request, open);
    },
  );
}
