import { editableProductSchema, idParamsSchema, type EditableProduct } from '@ar-clothing/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { notFound } from '../../platform/errors.ts';
import type { Feature } from '../../platform/feature.ts';
import type { Platform } from '../../platform/platform.ts';
import { signedIn } from '../accounts/access.ts';
import { heldSql } from '../catalog/holds/holds.ts';
import { viewProduct } from '../catalog/products.ts';
import { products, variants } from '../catalog/tables.ts';
import { toReview } from '../garments/routes.ts';
import { garments } from '../garments/tables.ts';

async function viewToEdit(db: Db, id: string, retailerId: string): Promise<EditableProduct> {
  const [own] = await db
    .select({ garment: garments })
    .from(products)
    .leftJoin(garments, eq(garments.id, products.garmentId))
    .where(and(eq(products.id, id), eq(products.retailerId, retailerId)));
  if (!own) throw notFound('product');
  const sizes = await db
    .select({
      id: variants.id,
      productId: variants.productId,
      size: variants.size,
      stock: variants.stock,
      held: heldSql,
    })
    .from(variants)
    .where(and(eq(variants.productId, id), eq(variants.archived, false)))
    .orderBy(variants.sort);
  const product = await viewProduct(db, id, retailerId);
  return { ...product, variants: sizes, tryOn: own.garment && toReview(own.garment) };
}

export const listingFeature = ({ db }: Platform): Feature => ({
  routes(api) {
    api.get(
      '/shop/products/:id',
      {
        config: { access: ['retailer'] },
        schema: { params: idParamsSchema, response: { 200: editableProductSchema } },
      },
      (request) => viewToEdit(db, request.params.id, signedIn(request).id),
    );
  },
});
