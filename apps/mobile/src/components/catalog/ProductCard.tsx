import { formatMoney, type Product } from '@ar-clothing/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Picture, Text, Touchable } from '@/components/ui';
import { colors, PHOTO_ASPECT, radius, shadow, space } from '@/constants/theme';
import { stockLabel, unitsInStock } from '@/utils/stock';

type Props = {
  product: Product;
  onPress: () => void;
  /** A line under the price. Without one, a sold-out product says so there. */
  note?: string;
  /** A control over the picture's top corner. */
  corner?: ReactNode;
};

export function ProductCard({ product, onPress, note, corner }: Props) {
  const footnote = note ?? (unitsInStock(product) === 0 ? stockLabel(0) : undefined);
  return (
    <View>
      <Touchable onPress={() => onPress()}>
        <Picture
          thumbnail
          mediaKey={product.coverKey}
          label=""
          // A flat-lay that stands in for a photo would lose its sleeves to a crop.
          contentFit={product.photoKeys.length > 0 ? 'cover' : 'contain'}
          style={styles.picture}
        />
        <Text variant="strong" numberOfLines={1}>
          {product.name}
        </Text>
        <Text variant="label" color="accent">
          {formatMoney(product.priceMinor, product.currency)}
        </Text>
        {!!footnote && (
          <Text variant="caption" color="muted">
            {footnote}
          </Text>
        )}
        {product.tryOnImageUrl !== null && (
          <View style={styles.overPicture}>
            <View style={styles.badge}>
              <Icon name="sparkles" size={12} color="accent" />
              <Text variant="badge">Try-on</Text>
            </View>
          </View>
        )}
      </Touchable>
      <View style={styles.corner}>{corner}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: PHOTO_ASPECT, marginBottom: space.sm, borderRadius: radius.photo },
  // At the picture's foot, clear of the neckline.
  overPicture: {
    position: 'absolute',
    top: 0,
    width: '100%',
    aspectRatio: PHOTO_ASPECT,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: space.sm,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    ...shadow,
  },
  corner: { position: 'absolute', top: 0, right: 0 },
});
