import { OUTFIT_HALF, type Product } from '@ar-clothing/contract';
import { View } from 'react-native';
import { WishlistHeart } from '@/components/catalog/WishlistHeart';
import { PieceRow } from '@/components/tryOn/PieceRow';
import { Toggle } from '@/components/tryOn/Toggle';
import { useWishlist } from '@/hooks/catalog/use-wishlist';
import { useAppNavigation } from '@/navigation/routes';
import type { Piece } from '@/utils/tryOn/looks';

type Props = {
  pieces: Piece[];
  keptId?: string;
  /** Offers "Keep this on" beside each half of an outfit. */
  onKeep?: (productId: string | undefined) => void;
};

const isHalf = ({ tryOn }: Product) => !!tryOn && OUTFIT_HALF[tryOn.kind] !== undefined;
const isTop = ({ product }: Piece) => Number(product?.tryOn?.kind === 'top');

/** The garments of a look, the top first, each with the way to its product and its heart. */
export function PieceList({ pieces, keptId, onKeep }: Props) {
  const navigation = useAppNavigation();
  const { heartOf } = useWishlist();
  return (
    <View>
      {[...pieces]
        .sort((a, b) => isTop(b) - isTop(a))
        .map((piece) => {
          const { id, name, product } = piece;
          return (
            <PieceRow
              key={id}
              piece={piece}
              onOpen={() => navigation.push('ProductDetail', { productId: id })}
            >
              {onKeep && product && isHalf(product) && (
                <Toggle
                  label="Keep this on"
                  spokenLabel={`Keep this on: ${name}`}
                  icon={id === keptId ? 'lock-closed' : 'lock-open-outline'}
                  isOn={id === keptId}
                  onChange={(isOn) => onKeep(isOn ? id : undefined)}
                />
              )}
              {product && <WishlistHeart {...heartOf(product)} />}
            </PieceRow>
          );
        })}
    </View>
  );
}
