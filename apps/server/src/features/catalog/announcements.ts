import { formatMoney } from '@ar-clothing/contract';
import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { worker, type JobKind, type Worker } from '../../platform/queue.ts';
import { users } from '../accounts/tables.ts';
import { notifyAll } from '../notifications/notify.ts';
import { loadProducts } from './products.ts';
import { isListed, products, wishlistItems, type ProductRow } from './tables.ts';

/** `day` is fixed when the job is queued, so that a retry after midnight tells nobody twice. */
interface News {
  productId: string;
  day: string;
}

interface PriceCut extends News {
  wasMinor: number;
}

const NEW_ARRIVAL: JobKind<News> = { name: 'announce-new-arrival' };
const DEAL: JobKind<PriceCut> = { name: 'announce-deal' };

const newsOf = ({ clock, settings }: Platform, productId: string): News => ({
  productId,
  day: format(clock.now(), 'yyyy-MM-dd', { in: tz(settings.timeZone) }),
});

/** Call when a change leaves a product on sale. A cut counts from the last price that was on show. */
export async function announceListing(
  platform: Platform,
  tx: Db,
  { id, firstPublishedAt, listedPriceMinor: wasMinor }: ProductRow,
  priceMinor: number,
): Promise<void> {
  if (priceMinor === wasMinor) return;
  await tx
    .update(products)
    .set({
      listedPriceMinor: priceMinor,
      firstPublishedAt: firstPublishedAt ?? platform.clock.now(),
    })
    .where(eq(products.id, id));
  const news = newsOf(platform, id);
  if (!firstPublishedAt) await platform.queue.send(tx, NEW_ARRIVAL, news);
  else if (wasMinor && priceMinor < wasMinor) {
    await platform.queue.send(tx, DEAL, { ...news, wasMinor });
  }
}

const stillListed = async (db: Db, id: string) =>
  (await loadProducts(db, and(eq(products.id, id), isListed), 1)).at(0);

async function announceNewArrival({ db, clock }: Platform, { productId, day }: News) {
  const product = await stillListed(db, productId);
  if (!product) return;
  await notifyAll(db, clock.now(), eq(users.role, 'customer'), {
    kind: 'new_arrival',
    title: `New from ${product.shopName}`,
    body: `${product.name}, ${formatMoney(product.priceMinor, product.currency)}`,
    data: { productId },
    retailerId: product.retailerId,
    day,
  });
}

async function announceDeal({ db, clock }: Platform, { productId, day, wasMinor }: PriceCut) {
  const product = await stillListed(db, productId);
  if (!product || product.priceMinor >= wasMinor) return;
  const { name, priceMinor, currency, retailerId } = product;
  const wishers = db
    .select({ userId: wishlistItems.userId })
    .from(wishlistItems)
    .where(eq(wishlistItems.productId, productId));
  await notifyAll(db, clock.now(), inArray(users.id, wishers), {
    kind: 'deal',
    title: 'Price drop on your wishlist',
    body: `${name} is now ${formatMoney(priceMinor, currency)}, was ${formatMoney(wasMinor, currency)}`,
    data: { productId },
    retailerId,
    day,
  });
}

export const announcers = (platform: Platform): Worker[] => [
  worker(NEW_ARRIVAL, (news) => announceNewArrival(platform, news)),
  worker(DEAL, (cut) => announceDeal(platform, cut)),
];
