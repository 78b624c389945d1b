import {
  formatMoney,
  isShort,
  ORDER,
  type AddressSnapshot,
  type CheckoutInput,
} from '@ar-clothing/contract';
import { addMilliseconds, min } from 'date-fns';
import { and, arrayContains, asc, eq, gt, inArray, or, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { digest } from '../../platform/tokens.ts';
import { savedAddress } from '../accounts/addresses.ts';
import { users, type UserRow } from '../accounts/tables.ts';
import { lockUser } from '../accounts/users.ts';
import { loadCart } from '../cart/cart.ts';
import { cancelPayment } from './cancel.ts';
import { placeOrders } from './place.ts';
import type { SafePay } from './safepay.ts';
import { moveStock, outOfStock } from './stock.ts';
import { isOpen, payments, type PaymentRow } from './tables.ts';
import { lockPayments } from './transition.ts';

interface Attempt extends CheckoutInput {
  customer: UserRow;
  /** The digest of its idempotency key, if it has one. */
  keys: string[];
}

type Quote = Awaited<ReturnType<typeof quoteCart>>;

const MAX_KEYS = 100;

const tooManyTries = (unpaid: PaymentRow[]) =>
  new ApiError('rate_limited', 'Too many unpaid checkouts. Try again in a few minutes.', {
    resetsAt: min(unpaid.map(({ expiresAt }) => expiresAt)).toISOString(),
  });

/** The customer's open payment, those abandoned within their window, and any with this key. */
const bearsOn = ({ customer, keys }: Attempt, now: Date) =>
  and(
    eq(payments.customerId, customer.id),
    or(
      isOpen,
      and(eq(payments.status, 'cancelled'), gt(payments.expiresAt, now)),
      ...keys.map((key) => arrayContains(payments.requestKeys, [key])),
    ),
  );

const findRepeated = (earlier: PaymentRow[], { keys }: Attempt) =>
  earlier.find(({ requestKeys }) => keys.some((key) => requestKeys.includes(key)));

async function snapshotAddress(db: Db, { customer, addressId }: Attempt): Promise<AddressSnapshot> {
  const { label, line1, city, postcode, lat, lng } = await savedAddress(db, customer.id, addressId);
  return { name: customer.name, phone: customer.phone, label, line1, city, postcode, lat, lng };
}

const cartChanged = () =>
  new ApiError('price_changed', 'Your cart has changed. Look it over, then pay.');

const itemsOf = (lines: NonNullable<CheckoutInput['expectedLines']>) =>
  lines.map(({ variantId, qty, unitMinor }) => [variantId, qty, unitMinor]).sort();

/** The cart as it can be bought now for the agreed total, or the reason why it cannot. */
async function quoteCart(platform: Platform, db: Db, attempt: Attempt, address: AddressSnapshot) {
  const cart = await loadCart(platform, db, attempt.customer.id);
  if (cart.lines.length === 0) throw new ApiError('cart_empty', 'Your cart is empty');
  const items = itemsOf(cart.lines);
  const expected = attempt.expectedLines && itemsOf(attempt.expectedLines);
  if (expected && expected.join() !== items.join()) throw cartChanged();
  if (cart.lines.some(isShort)) throw outOfStock(cart.lines.filter(isShort));
  if (cart.totalMinor !== attempt.expectedTotalMinor) {
    const total = formatMoney(cart.totalMinor, platform.settings.currency);
    throw new ApiError('price_changed', `Price updated: the total is now ${total}`);
  }
  // The address's random id keeps its details from being guessed back out of the digest.
  const basket = digest(JSON.stringify([items, attempt.addressId, address]));
  return { ...cart, address, basket };
}

/** The open payment, if it is for this same cart. It then answers this attempt's key too. */
async function resume(db: Db, now: Date, earlier: PaymentRow[], { keys }: Attempt, quote: Quote) {
  const same = earlier.find(
    ({ status, basket, amountMinor, expiresAt }) =>
      status === 'open' &&
      basket === quote.basket &&
      amountMinor === quote.totalMinor &&
      expiresAt > now,
  );
  if (!same) return undefined;
  for (const key of keys) {
    if (same.requestKeys.length >= MAX_KEYS) throw tooManyTries([same]);
    await db
      .update(payments)
      .set({ requestKeys: sql`array_append(${payments.requestKeys}, ${key})` })
      .where(eq(payments.ref, same.ref));
  }
  return same;
}

/** Until `tx` ends, these retailers can neither change a price nor close their shop. */
async function holdRetailers(tx: Db, { groups }: Quote): Promise<void> {
  const ids = groups.map(({ retailerId }) => retailerId);
  await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ids))
    .orderBy(asc(users.id))
    .for('share');
}

/** Checks everything again under locks, then takes the stock and writes payment and orders. */
const reserve = (
  platform: Platform,
  attempt: Attempt,
  quoted: Quote,
  session: Pick<PaymentRow, 'ref' | 'pageToken'>,
) =>
  platform.db.transaction(async (tx) => {
    await lockUser(tx, attempt.customer.id);
    await holdRetailers(tx, quoted);
    const now = platform.clock.now();
    const earlier = await lockPayments(tx, bearsOn(attempt, now));
    const repeated = findRepeated(earlier, attempt);
    if (repeated) return repeated;

    const quote = await quoteCart(platform, tx, attempt, quoted.address);
    if (quote.basket !== quoted.basket) throw cartChanged();
    const resumed = await resume(tx, now, earlier, attempt, quote);
    if (resumed) return resumed;

    const open = earlier.find(({ status }) => status === 'open');
    const replaced = open
      ? await cancelPayment(platform, tx, open, 'A newer checkout replaced it')
      : [];
    const [payment] = await tx
      .insert(payments)
      .values({
        ...session,
        customerId: attempt.customer.id,
        amountMinor: quote.totalMinor,
        currency: platform.settings.currency,
        status: 'open',
        basket: quote.basket,
        requestKeys: attempt.keys,
        expiresAt: addMilliseconds(now, ORDER.paymentWindowMs),
      })
      .returning();
    await placeOrders(tx, now, payment, quote.groups, quote.address);
    await moveStock(tx, replaced, { payment, lines: quote.lines });
    return payment;
  });

async function startSession({ settings, log }: Platform, safePay: SafePay, amount: number) {
  try {
    return await safePay.startPayment({ amount, currency: settings.currency });
  } catch (err) {
    log.error({ err }, 'payment not started');
    throw new ApiError('unavailable', 'SafePay cannot be reached. Nothing was charged; try again.');
  }
}

/**
 * SafePay is called before any stock is taken, so no lock waits on it, and neither its failure nor
 * a crash leaves anything to undo. A session that then goes unused is never shown to anyone.
 */
export async function checkOut(
  platform: Platform,
  safePay: SafePay,
  customer: UserRow,
  input: CheckoutInput,
  idempotencyKey?: string,
): Promise<PaymentRow> {
  const { db, clock } = platform;
  const attempt = { ...input, customer, keys: idempotencyKey ? [digest(idempotencyKey)] : [] };
  const earlier = await db.select().from(payments).where(bearsOn(attempt, clock.now()));
  const repeated = findRepeated(earlier, attempt);
  if (repeated) return repeated;

  const quote = await quoteCart(platform, db, attempt, await snapshotAddress(db, attempt));
  const resumed = await resume(db, clock.now(), earlier, attempt, quote);
  if (resumed) return resumed;

  if (earlier.length >= ORDER.maxAbandonedPayments) throw tooManyTries(earlier);
  return reserve(platform, attempt, quote, await startSession(platform, safePay, quote.totalMinor));
}
