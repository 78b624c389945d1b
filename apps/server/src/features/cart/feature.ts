import { cartChangesSchema, cartEditSchema, cartSchema, idSchema } from '@ar-clothing/contract';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from '../../platform/feature.ts';
import type { Platform } from '../../platform/platform.ts';
import { signedIn } from '../accounts/access.ts';
import type { DeletionPart } from '../accounts/deletion.ts';
import { setCartLine, viewCart } from './cart.ts';
import { changeCartLine } from './changes.ts';
import { cartChanges, cartLines } from './tables.ts';

export const cartFeature = (platform: Platform): Feature => ({
  routes(api) {
    const { db } = platform;
    const config = { access: ['customer'] } as const;
    const response = { 200: cartSchema };
    const params = z.object({ variantId: idSchema });

    api.get('/cart', { config, schema: { response } }, (request) =>
      viewCart(platform, signedIn(request).id),
    );

    api.put(
      '/cart/lines/:variantId',
      { config, schema: { params, body: cartEditSchema, response } },
      async (request) => {
        const { id } = signedIn(request);
        await setCartLine(db, id, request.params.variantId, request.body);
        return viewCart(platform, id);
      },
    );

    api.post(
      '/cart/lines/:variantId/changes',
      { config, schema: { params, body: cartChangesSchema, response } },
      async (request) => {
        const { id } = signedIn(request);
        await changeCartLine(db, id, request.params.variantId, request.body.changes);
        return viewCart(platform, id);
      },
    );
  },
});

export const cartDeletion: DeletionPart = {
  async onErase(tx, { id }) {
    await tx.delete(cartLines).where(eq(cartLines.userId, id));
    await tx.delete(cartChanges).where(eq(cartChanges.userId, id));
  },
};
