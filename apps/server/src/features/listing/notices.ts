import { and, eq, ne } from 'drizzle-orm';
import type { Platform } from '../../platform/platform.ts';
import { products } from '../catalog/tables.ts';
import type { OnWithdrawn } from '../garments/outcome.ts';
import { notify } from '../notifications/notify.ts';

export const tellRetailer =
  ({ clock }: Platform): OnWithdrawn =>
  async (tx, { id, status, problem }) => {
    const affected = await tx
      .select({ productId: products.id, userId: products.retailerId, name: products.name })
      .from(products)
      .where(and(eq(products.garmentId, id), ne(products.status, 'archived')));
    for (const { productId, userId, name } of affected) {
      await notify(tx, clock.now(), {
        userId,
        kind: 'listing',
        title: status === 'doubtful' ? `Check the cut-out of ${name}` : `Try-on is off for ${name}`,
        body: `${problem}`,
        data: { productId },
      });
    }
  };
