import type { Page, Product, WishlistItem } from '@ar-clothing/contract';
import pLimit from 'p-limit';
import { forgetMove, useWishlistMoves } from '@/stores/wishlistMoves';
import { api } from './client';
import { queryClient } from './queryClient';

export const wishlistKey = ['wishlist'];

/** So that a removal that was waiting never overtakes a later save of the same product. */
const inTurn = pLimit(1);

const nextMove = (): string | undefined => useWishlistMoves.getState().productIds[0];

export const without = (products: Product[], ids: string[]) =>
  products.filter(({ id }) => !ids.includes(id));

async function sendMoves() {
  for (let id = nextMove(); id; id = nextMove()) {
    const sent = [id];
    await api.delete(`/wishlist/${id}`);
    // In this order, so that the product never shows again in between.
    queryClient.setQueryData<Product[]>(wishlistKey, (saved) => saved && without(saved, sent));
    forgetMove(id);
  }
}

export const wishlistService = {
  /** Sends the waiting removals, then gives the list. */
  async sync() {
    await inTurn(sendMoves);
    return (await api.get<Page<WishlistItem>>('/wishlist')).items.map(({ product }) => product);
  },
  async add(productId: string) {
    await inTurn(async () => {
      await api.put(`/wishlist/${productId}`);
      forgetMove(productId);
    });
  },
  remove: (productId: string) => api.delete(`/wishlist/${productId}`),
};
