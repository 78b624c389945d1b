import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';

export const SAFEPAY_ADDRESSES = {
  production: { apiUrl: 'https://api.getsafepay.com', pageUrl: 'https://getsafepay.com/embedded/' },
  sandbox: {
    apiUrl: 'https://sandbox.api.getsafepay.com',
    pageUrl: 'https://sandbox.api.getsafepay.com/embedded/',
  },
};

export interface SafePayKeys {
  apiKey: string;
  secretKey: string;
  webhookSecret: string;
}

export interface SafePaySettings extends SafePayKeys {
  environment: keyof typeof SAFEPAY_ADDRESSES;
  apiUrl: string;
  /** The hosted payment page. A bare path is one on the shop's own origin. */
  pageUrl: string;
}

export interface Money {
  /** In minor units. */
  amount: number;
  currency: string;
}

export const SECRET_HEADER = 'x-sfpy-merchant-secret';
export const SIGNATURE_HEADER = 'x-sfpy-signature';

/** Well inside the app's own timeout, as a customer waits for two of these calls. */
const CALL_TIMEOUT_MS = 10_000;
export const REFUND_TIMEOUT_MS = 30_000;

/** Failures that come before a request's first byte is sent. */
const NOT_CONNECTED = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];

export class SafePayError extends Error {
  constructor(
    /** Only after `unknown` can SafePay have acted on the call. */
    readonly outcome: 'not_sent' | 'refused' | 'unknown',
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

const answerSchema = z.object({
  data: z.unknown().optional(),
  status: z
    .object({ errors: z.array(z.string()).nullish() })
    .optional()
    .catch(undefined),
  error: z.string().optional().catch(undefined),
  message: z.string().optional().catch(undefined),
});

const moneySchema = z.object({ amount: z.number(), currency: z.string() });

const trackerSchema = z.object({
  state: z.string(),
  purchase_totals: z.object({ quote_amount: moneySchema }).optional().catch(undefined),
  /** The balance is what is left of the charge after its refunds. */
  charge: z.object({ balance: moneySchema }).optional().catch(undefined),
});
export type Tracker = z.infer<typeof trackerSchema>;

// Integrators report the tracker in either place.
const trackerAnswerSchema = z.union([
  z.object({ tracker: trackerSchema }).transform(({ tracker }) => tracker),
  trackerSchema,
]);
const sessionSchema = z.object({ tracker: z.object({ token: z.string().min(1) }) });
const refundSchema = z.object({
  tracker: z.object({ state: z.enum(['TRACKER_PARTIAL_REFUND', 'TRACKER_REFUNDED']) }),
});

export const signWebhook = (secret: string, body: Buffer | string): string =>
  createHmac('sha512', secret).update(body).digest('hex');

function connectionError(error: Error): SafePayError {
  const code = (error.cause as NodeJS.ErrnoException | undefined)?.code ?? error.name;
  return NOT_CONNECTED.includes(code)
    ? new SafePayError('not_sent', `SafePay could not be reached (${code})`)
    : new SafePayError('unknown', `SafePay did not answer (${code})`);
}

async function readAnswer<Data>(response: Response, schema: z.ZodType<Data>): Promise<Data> {
  const { status, ok } = response;
  const answer = answerSchema.safeParse(await response.json().catch(() => null)).data;
  const errors = answer?.status?.errors?.join('; ');
  const data = schema.safeParse(answer?.data);
  if (ok && !errors && data.success) return data.data;

  const said = errors || answer?.error || answer?.message || 'nothing readable';
  const outcome = status >= 400 && status < 500 && status !== 408 ? 'refused' : 'unknown';
  throw new SafePayError(outcome, `SafePay answered ${status}: ${said.slice(0, 200)}`, status);
}

/** SafePay's v3 API: the four calls of a hosted checkout, its page, and its webhooks' signature. */
export function safePayClient(settings: SafePaySettings) {
  async function call<Data>(
    path: string,
    schema: z.ZodType<Data>,
    body?: object,
    timeoutMs = CALL_TIMEOUT_MS,
  ) {
    const response = await fetch(new URL(path, settings.apiUrl), {
      method: body ? 'POST' : 'GET',
      headers: { [SECRET_HEADER]: settings.secretKey, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
      // Following one would hand the secret to wherever it leads.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    }).catch((error: Error) => Promise.reject(connectionError(error)));
    return readAnswer(response, schema);
  }

  return {
    async startPayment(money: Money) {
      const session = { merchant_api_key: settings.apiKey, intent: 'CYBERSOURCE', mode: 'payment' };
      const [{ tracker }, pageToken] = await Promise.all([
        call('/order/payments/v3/', sessionSchema, { ...session, ...money }),
        call('/client/passport/v1/token', z.string().min(1), {}),
      ]);
      return { ref: tracker.token, pageToken };
    },

    pageUrl({ ref, pageToken }: { ref: string; pageToken: string }, shopOrigin: string): string {
      const { environment, pageUrl } = settings;
      const query = { environment, tracker: ref, tbt: pageToken, source: 'mobile' };
      return `${new URL(pageUrl, shopOrigin)}?${new URLSearchParams(query)}`;
    },

    /** SafePay's PHP SDK has moved this call to v2, while its Node SDK still asks v1. */
    readTracker(ref: string): Promise<Tracker> {
      const read = (version: string) =>
        call(`/reporter/api/${version}/payments/${encodeURIComponent(ref)}`, trackerAnswerSchema);
      return read('v2').catch((error: SafePayError) =>
        error.status === 404 ? read('v1') : Promise.reject(error),
      );
    },

    /** Has no idempotency key: sent twice, it pays twice. */
    async refund(ref: string, money: Money): Promise<void> {
      const path = `/order/payments/v3/${encodeURIComponent(ref)}/refund`;
      await call(path, refundSchema, money, REFUND_TIMEOUT_MS);
    },

    isSigned(body: Buffer, signature: string): boolean {
      const given = Buffer.from(signature.toLowerCase());
      const expected = Buffer.from(signWebhook(settings.webhookSecret, body));
      return given.length === expected.length && timingSafeEqual(given, expected);
    },
  };
}

export type SafePay = ReturnType<typeof safePayClient>;

/** For the `catch` of a call: gives SafePay's failure as a value, and throws any other. */
export function asFailure(error: unknown): SafePayError {
  if (error instanceof SafePayError) return error;
  throw error;
}
