import { dashboardSchema, ORDER, PRODUCT, type Dashboard, type Sales } from '@ar-clothing/contract';
import { tz } from '@date-fns/tz';
import { format, startOfDay, subDays } from 'date-fns';
import { and, asc, count, eq, gte, lt, notInArray, sql, sum } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Feature } from '../../platform/feature.ts';
import type { Platform } from '../../platform/platform.ts';
import { signedIn } from '../accounts/access.ts';
import { coverKeySql } from '../catalog/products.ts';
import { isListed, products, variants } from '../catalog/tables.ts';
import { orders } from '../orders/tables.ts';
import { garments } from '../garments/tables.ts';

const NO_SALES: Sales = { revenueMinor: 0, orderCount: 0 };

async function dailySales({ db, clock, settings }: Platform, retailerId: string) {
  const inShopTime = { in: tz(settings.timeZone) };
  const now = clock.now();
  const starts = Array.from({ length: ORDER.dashboardDays }, (_, daysAgo) =>
    startOfDay(subDays(now, daysAgo, inShopTime)),
  ).reverse();
  const startList = `{${starts.map((start) => start.toISOString())}}`;
  // As a subquery, the list is parsed once and not for every order.
  const bounds = sql`(select ${startList}::text::timestamptz[])`;

  const sold = await db
    .select({
      day: sql<number>`width_bucket(${orders.paidAt}, ${bounds}) - 1`,
      revenueMinor: sum(orders.itemsMinor).mapWith(Number),
      orderCount: count(),
    })
    .from(orders)
    .where(
      and(
        eq(orders.retailerId, retailerId),
        gte(orders.paidAt, starts[0]),
        notInArray(orders.status, ['rejected', 'cancelled']),
      ),
    )
    .groupBy(sql`1`);
  return starts.map((start, index) => ({
    ...(sold.find(({ day }) => day === index) ?? NO_SALES),
    date: format(start, 'yyyy-MM-dd'),
  }));
}

const lowStockOf = (db: Db, retailerId: string) =>
  db
    .select({
      productId: products.id,
      variantId: variants.id,
      name: products.name,
      size: variants.size,
      stock: variants.stock,
      coverKey: coverKeySql,
      total: sql`count(*) over ()`.mapWith(Number),
    })
    .from(products)
    .innerJoin(variants, eq(variants.productId, products.id))
    .leftJoin(garments, eq(garments.id, products.garmentId))
    .where(
      and(
        eq(products.retailerId, retailerId),
        isListed,
        eq(variants.archived, false),
        lt(variants.stock, PRODUCT.lowStockBelow),
      ),
    )
    .orderBy(asc(variants.stock), asc(products.seq), asc(variants.sort))
    .limit(ORDER.lowStockShown);

async function loadDashboard(platform: Platform, retailerId: string): Promise<Dashboard> {
  const [daily, lowStock] = await Promise.all([
    dailySales(platform, retailerId),
    lowStockOf(platform.db, retailerId),
  ]);
  const total = (figure: keyof Sales) => daily.reduce((all, day) => all + day[figure], 0);
  return {
    today: daily[daily.length - 1],
    last30Days: { revenueMinor: total('revenueMinor'), orderCount: total('orderCount') },
    daily,
    lowStock,
    lowStockCount: lowStock[0]?.total ?? 0,
  };
}

export const dashboardFeature = (platform: Platform): Feature => ({
  routes(api) {
    api.get(
      '/dashboard',
      { config: { access: ['retailer'] }, schema: { response: { 200: dashboardSchema } } },
      (request) => loadDashboard(platform, signedIn(request).id),
    );
  },
});
