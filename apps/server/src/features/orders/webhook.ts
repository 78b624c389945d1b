import { messageSchema } from '@ar-clothing/contract';
import { and, arrayContains, eq, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../platform/errors.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Platform } from '../../platform/platform.ts';
import { returnLateCharge } from './late-charges.ts';
import { SIGNATURE_HEADER, type SafePay } from './safepay.ts';
import { acceptCharge, isExactly } from './settle.ts';
import { isOpen, payments } from './tables.ts';
import { lockPayments } from './transition.ts';

const envelopeSchema = z.looseObject({ type: z.string() });
const paymentEventSchema = z.object({
  token: z.string(),
  data: z.object({
    tracker: z.string(),
    amount: z.number().optional(),
    currency: z.string().optional(),
  }),
});
type PaymentEvent = z.infer<typeof paymentEventSchema>;

/** The payment's own state tells a repeat, so no event is stored, nor the e-mail that it holds. */
const applySuccess = (platform: Platform, { data }: PaymentEvent) =>
  platform.db.transaction(async (tx) => {
    const [payment] = await lockPayments(tx, eq(payments.ref, data.tracker));
    if (!payment) return;
    if (!isExactly(payment, data)) {
      platform.log.warn({ ref: payment.ref }, 'webhook for another amount or currency');
      throw new ApiError('invalid_request', "The amount or currency is not this payment's");
    }
    if (payment.status === 'open') await acceptCharge(platform, tx, payment);
    else await returnLateCharge(platform, tx, payment.ref);
  });

/** A refusal is one attempt. The payment stays open, and the customer may try again. */
async function applyRefusal({ db }: Platform, { token, data }: PaymentEvent): Promise<void> {
  const isNew = not(arrayContains(payments.refusals, [token]));
  await db
    .update(payments)
    .set({ refusals: sql`array_append(${payments.refusals}, ${token})` })
    .where(and(eq(payments.ref, data.tracker), isOpen, isNew));
}

const HANDLERS = new Map([
  ['payment.succeeded', applySuccess],
  ['payment.failed', applyRefusal],
]);

function readEvent(body: Buffer) {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(body.toString()));
    const apply = HANDLERS.get(envelope.type);
    return apply && { apply, event: paymentEventSchema.parse(envelope) };
  } catch {
    throw new ApiError('invalid_request', 'This is not a SafePay event of version 2.0.0');
  }
}

/** Events of other types, or for trackers that the shop did not start, are acknowledged. */
export async function addWebhookRoute(api: Api, platform: Platform, safePay: SafePay) {
  await api.register(async (raw: Api) => {
    // The signature covers the bytes as they were sent.
    raw.removeAllContentTypeParsers();
    raw.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );

    raw.post(
      '/webhooks/safepay',
      { config: { access: 'public' }, schema: { response: { 200: messageSchema } } },
      async ({ body, headers }) => {
        if (!(
          body instanceof Buffer && safePay.isSigned(body, String(headers[SIGNATURE_HEADER]))
        )) {
          throw new ApiError('invalid_signature', 'The signature does not match');
        }
        const known = readEvent(body);
        await known?.apply(platform, known.event);
        return { message: 'Received' };
      },
    );
  });
}
