import { IconButton } from '@/components/ui';

type Props = { saved: boolean; onPress: () => void; disc?: boolean };

export function WishlistHeart({ saved, ...button }: Props) {
  return (
    <IconButton
      {...button}
      icon={saved ? 'heart' : 'heart-outline'}
      color={saved ? 'accentBright' : 'text'}
      label={saved ? 'Remove from wishlist' : 'Add to wishlist'}
    />
  );
}
