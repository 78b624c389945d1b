import { createUserStore } from './userData';

/** Products that were moved to the cart, until the server has taken them off the wishlist too. */
export const useWishlistMoves = createUserStore<{ productIds: string[] }>('wishlist-moves', {
  productIds: [],
});

export const recordMove = (id: string) =>
  useWishlistMoves.setState(({ productIds }) => ({ productIds: [...productIds, id] }));

export const forgetMove = (id: string) =>
  useWishlistMoves.setState(({ productIds }) => ({
    productIds: productIds.filter((kept) => kept !== id),
  }));
