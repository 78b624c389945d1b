import { type GarmentKind, makeOutfit, OUTFIT_HALF, type Product } from '@ar-clothing/contract';
import { useEffect, useState } from 'react';
import { useTryOnProducts } from '@/hooks/catalog/use-catalog';
import { useWishlist } from '@/hooks/catalog/use-wishlist';
import { toast } from '@/utils/toast';
import { limitMessage, unfitMessage } from '@/utils/tryOn/wording';
import type { Fitting } from './use-fitting';
import { useTryOnAllowance } from './use-past-try-ons';

const otherHalfOf = (kind: GarmentKind) => (OUTFIT_HALF[kind] === 'top' ? 'lower' : 'top');

/** All of the wishlist, since any page of it may hold nothing that can be tried on. */
function useWholeWishlist(isWanted: boolean) {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useWishlist().products;
  const needsMore = isWanted && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, data?.length, fetchNextPage]);
  return data ?? [];
}

/** The garments to try next. The one that the screen opened with stays first, so that nothing jumps. */
export function useGarmentStrip({ pieces, kept, unfitKinds, isTried, wear }: Fitting) {
  const keptKind = kept?.tryOn?.kind;
  const [isWishlistOnly, setWishlistOnly] = useState(false);
  const shop = useTryOnProducts(keptKind && otherHalfOf(keptKind));
  const wishlist = useWholeWishlist(isWishlistOnly);
  const allowance = useTryOnAllowance().data;
  const [opened, setOpened] = useState<Product>();
  if (!opened && pieces[0].product) setOpened(pieces[0].product);

  const others = shop.products.filter(({ id }) => id !== opened?.id);
  const offered = isWishlistOnly ? wishlist : [...(opened ? [opened] : []), ...others];

  function obstacleTo(kind: GarmentKind) {
    if (unfitKinds.includes(kind)) return unfitMessage(kind);
    if (allowance?.triesLeft === 0) return limitMessage(allowance.resetsAt);
  }

  const garments = offered.flatMap((product) => {
    const kind = product.tryOnImageUrl && product.tryOn?.kind;
    if (!kind || (keptKind && !makeOutfit(keptKind, kind))) return [];
    const tried = isTried(product);
    return [{ product, isTried: tried, obstacle: tried ? undefined : obstacleTo(kind) }];
  });
  type Garment = (typeof garments)[number];

  return {
    garments,
    worn: garments.find(
      ({ product }) => product.id === pieces.find(({ id }) => id !== kept?.id)?.id,
    ),
    wear: ({ product, obstacle }: Garment) => (obstacle ? toast.info(obstacle) : wear(product)),
    loadMore: () => isWishlistOnly || shop.loadMore(),
    keptKind,
    isWishlistOnly,
    setWishlistOnly,
    triesLeft: allowance?.triesLeft,
  };
}
