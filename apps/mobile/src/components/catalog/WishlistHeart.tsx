import type { Product } from '@ar-clothing/contract';
import { IconButton } from '@/components/ui';
import { useChangeWishlist, useWishlist } from '@/hooks/catalog/use-wishlist';

export function WishlistHeart({ product, disc }: { product: Product; disc?: boolean }) {
  const saved = useWishlist().data?.some(({ id }) => id === product.id) ?? false;
  const change = useChangeWishlist();
  return (
    <IconButton
      disc={disc}
      icon={saved ? 'heart' : 'heart-outline'}
      color={saved ? 'accentBright' : 'text'}
      label={saved ? 'Remove from wishlist' : 'Add to wishlist'}
      onPress={() => change({ product, saved: !saved })}
    />
  );
}
