import { once } from 'node:events';
import { createServer } from 'node:http';
import { ORDER } from '@ar-clothing/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { CLOSED_STATES } from '../../features/orders/late-charges.ts';
import { SAFEPAY_ADDRESSES, safePayClient } from '../../features/orders/safepay.ts';
import { startSafePayStandIn } from '../../sandbox/safepay/stand-in.ts';

const { env } = process;
const currency = env.CONTRACT_SAFEPAY_CURRENCY ?? 'PKR';
const smallestOrder = Number(env.CONTRACT_SAFEPAY_SMALLEST_MINOR ?? 1 + ORDER.deliveryFeeMinor);
const SHARES = [170_000, 90_000];
const TOTAL = SHARES[0] + SHARES[1];
const FOR_A_PERSON = { timeout: 10 * 60_000 };

async function openStandIn() {
  const webhooks = createServer((_request, response) => response.end());
  await once(webhooks.listen(0, '127.0.0.1'), 'listening');
  const standIn = await startSafePayStandIn({
    webhookUrl: () => `http://127.0.0.1:${webhooks.address().port}`,
  });
  const old = { token: 'track_old', amount: TOTAL, currency, charged: false, refunded: 0 };
  return {
    settings: standIn.settings,
    oldTracker: standIn.trackers.save({ ...old, state: 'TRACKER_EXPIRED' }).token,
    async usePage(url, outcome) {
      return (await fetch(url, { method: 'POST', body: new URLSearchParams({ outcome }) })).url;
    },
    close: () => (webhooks.close(), standIn.close()),
  };
}

/** SafePay's own test system, and never its live one. Its page needs a person with a test card. */
async function openRealService() {
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch({ headless: false, executablePath: env.CHROMIUM_PATH });
  return {
    settings: {
      ...SAFEPAY_ADDRESSES.sandbox,
      environment: 'sandbox',
      apiKey: env.CONTRACT_SAFEPAY_API_KEY,
      secretKey: env.CONTRACT_SAFEPAY_SECRET_KEY,
    },
    oldTracker: env.CONTRACT_SAFEPAY_OLD_TRACKER,
    async usePage(url, outcome) {
      process.stdout.write(
        `In the browser, ${outcome === 'approve' ? 'pay with a test card' : 'cancel'}.\n`,
      );
      const page = await browser.newPage();
      await page.goto(url);
      await page.waitForURL(({ pathname }) => pathname.includes('/external/'), FOR_A_PERSON);
      return page.url();
    },
    close: () => browser.close(),
  };
}

const SERVICES = {
  'the stand-in': openStandIn,
  "SafePay's test system": env.CONTRACT_SAFEPAY_SECRET_KEY && openRealService,
};

// One payment, as two shops would share it, goes through these tests in order.
for (const [name, open] of Object.entries(SERVICES)) {
  describe.runIf(open)(`SafePay: ${name}`, FOR_A_PERSON, () => {
    let service, client, session;
    const refund = (amount) => client.refund(session.ref, { amount, currency });
    const expectTracker = (fields) =>
      expect
        .poll(() => client.readTracker(session.ref), { timeout: 30_000, interval: 1000 })
        .toMatchObject(fields);

    async function expectPageToEnd(outcome, ending) {
      const { origin, pathname } = new URL(await service.usePage(client.pageUrl(session), outcome));
      expect(origin + pathname.replace(/\/$/, '')).toBe(
        `${service.settings.pageUrl}external/${ending}`,
      );
    }

    beforeAll(async () => {
      service = await open();
      client = safePayClient(service.settings);
      session = await client.startPayment({ amount: TOTAL, currency });
    });
    afterAll(() => service.close());

    test('Currency and amount: the smallest order can be started', async () => {
      const { ref } = await client.startPayment({ amount: smallestOrder, currency });
      expect(ref).toMatch(/^track_/);
    });

    test('Reading a tracker: an unpaid one is found', () =>
      expectTracker({ state: 'TRACKER_STARTED' }));

    test("The page's endings: giving up ends at error, and paying afterwards at complete", async () => {
      await expectPageToEnd('refuse', 'error');
      await expectPageToEnd('approve', 'complete');
    });

    test('Reading a tracker: a paid one shows its amount', () =>
      expectTracker({
        state: 'TRACKER_ENDED',
        purchase_totals: { quote_amount: { amount: TOTAL, currency } },
      }));

    test("Refund request and Early refund: one shop's share goes back on the day of payment", () =>
      expect(refund(SHARES[0])).resolves.toBeUndefined());

    test("What is refunded: the other shop's share is the balance", () =>
      expectTracker({
        state: 'TRACKER_PARTIAL_REFUND',
        charge: { balance: { amount: SHARES[1] } },
      }));

    test('Early refund: the rest can follow, and no more', async () => {
      await expect(refund(SHARES[1] + 1)).rejects.toThrow();
      await refund(SHARES[1]);
      await expectTracker({ state: 'TRACKER_REFUNDED' });
    });

    test('Very late payment: a tracker left unpaid for 85 days has closed', async ({ skip }) => {
      skip(!service.oldTracker, 'Set CONTRACT_SAFEPAY_OLD_TRACKER');
      expect(CLOSED_STATES).toContain((await client.readTracker(service.oldTracker)).state);
    });
  });
}
