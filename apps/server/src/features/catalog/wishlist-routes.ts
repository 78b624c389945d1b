import { idSchema, wishlistQuerySchema, wishlistSchema } from '@ar-clothing/contract';
import { z } from 'zod';
import type { Api } from '../../platform/http/api.ts';
import type { Platform } from '../../platform/platform.ts';
import { signedIn } from '../accounts/access.ts';
import { addToWishlist, listWishlist, removeFromWishlist } from './wishlist.ts';

export function addWishlistRoutes(api: Api, platform: Platform): void {
  const config = { access: ['customer'] } as const;
  const schema = { params: z.object({ productId: idSchema }) };

  api.get(
    '/wishlist',
    { config, schema: { querystring: wishlistQuerySchema, response: { 200: wishlistSchema } } },
    (request) => listWishlist(platform.db, signedIn(request).id, request.query),
  );

  api.put('/wishlist/:productId', { config, schema }, async (request, reply) => {
    await addToWishlist(platform, signedIn(request).id, request.params.productId);
    return reply.status(204).send();
  });

  api.delete('/wishlist/:productId', { config, schema }, async (request, reply) => {
    await removeFromWishlist(platform.db, signedIn(request).id, request.params.productId);
    return reply.status(204).send();
  });
}
