import { ne } from 'drizzle-orm';
import { SetupError } from '../../platform/environment.ts';
import type { Platform } from '../../platform/platform.ts';
import { products } from '../catalog/tables.ts';

/** Prices are bare numbers, so under another currency each would be charged as a different sum. */
export async function refuseOtherCurrency({ db, settings }: Platform): Promise<void> {
  const [other] = await db
    .select({ currency: products.currency })
    .from(products)
    .where(ne(products.currency, settings.currency))
    .limit(1);
  if (!other) return;
  throw new SetupError(
    `CURRENCY is ${settings.currency}, but this shop has products priced in ${other.currency}. Set CURRENCY=${other.currency}.`,
  );
}
