import { formatMoney } from '@ar-clothing/contract';
import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { worker, type JobKind, type Worker } from '../../platform/queue.ts';
import { users } from '../accounts/tables.ts';
import { loadProducts } from '../catalog/products.ts';
import { isListed, products, wishlistItems, type ProductRow } from '../catalog/tables.ts';
import { notifyAll } from './notify.ts';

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

export const queueNewArrival = (platform: Platform, tx: Db, productId: string) =>
  platform.queue.send(tx, NEW_ARRIVAL, newsOf(platform, productId));

export const queueDeal = (platform: Platform, tx: Db, before: ProductRow) =>
  platform.queue.send(tx, DEAL, { ...newsOf(platform, before.id), wasMinor: before.priceMinor });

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
