import { PAGE_SIZE, type ListPage, type Product, type Wishlist } from '@ar-clothing/contract';
import type { InfiniteData } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { forgetMove, useWishlistMoves } from '@/stores/wishlistMoves';
import { api } from './client';
import { wishlistKey } from './offlineCache';
import { queryClient } from './queryClient';

export { wishlistKey };

type SavedPage = ListPage<Product> & Pick<Wishlist, 'productIds'>;
export type SavedPages = InfiniteData<SavedPage>;

/** So that a removal that was waiting never overtakes a later save of the same product. */
const inTurn = pLimit(1);

const nextMove = (): string | undefined => useWishlistMoves.getState().productIds[0];

export const withoutProducts = (list: SavedPages, ids: string[]): SavedPages => ({
  ...list,
  pages: list.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => !ids.includes(id)),
    productIds: page.productIds?.filter((id) => !ids.includes(id)),
  })),
});

const NOTHING_SAVED: SavedPages = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/** Changes the phone's copy of the list. */
export function showAsSaved(product: Product, saved: boolean) {
  queryClient.setQueryData<SavedPages>(wishlistKey, (list = NOTHING_SAVED) => {
    const others = withoutProducts(list, [product.id]);
    if (!saved) return others;
    const [{ items, nextCursor, productIds = [] }, ...rest] = others.pages;
    const first = {
      items: [product, ...items],
      nextCursor,
      productIds: [product.id, ...productIds],
    };
    return { ...others, pages: [first, ...rest] };
  });
}

async function sendMoves() {
  for (let id = nextMove(); id; id = nextMove()) {
    const sent = [id];
    await api.delete(`/wishlist/${id}`);
    // In this order, so that the product never shows again in between.
    queryClient.setQueryData<SavedPages>(
      wishlistKey,
      (list) => list && withoutProducts(list, sent),
    );
    forgetMove(id);
  }
}

export const wishlistService = {
  /** Sends the waiting removals, then gives a page of the list. */
  async sync(cursor?: string): Promise<SavedPage> {
    await inTurn(sendMoves);
    const page = await api.get<Wishlist>('/wishlist', { params: { limit: PAGE_SIZE, cursor } });
    return { ...page, items: page.items.map(({ product }) => product) };
  },
  async add(productId: string) {
    await inTurn(async () => {
      await api.put(`/wishlist/${productId}`);
      forgetMove(productId);
    });
  },
  remove: (productId: string) => api.delete(`/wishlist/${productId}`),
};
