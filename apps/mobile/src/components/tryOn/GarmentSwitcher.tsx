import type { Product } from '@ar-clothing/contract';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon, Picture, Text, Touchable } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';

export type Offer = {
  product: Product;
  isTried?: boolean;
  /** Why it cannot be worn now. It is dimmed, and still takes a tap, so that this can be said. */
  obstacle?: string;
};

type Props<Garment> = {
  garments: Garment[];
  worn: Garment | undefined;
  wear: (garment: Garment) => void;
  loadMore: () => void;
  disabled?: boolean;
  /** Writes each garment's name under it. */
  named?: boolean;
};

export function GarmentSwitcher<Garment extends Offer>({
  garments,
  worn,
  wear,
  loadMore,
  disabled,
  named,
}: Props<Garment>) {
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Garment"
      // A keyboard can only scroll what it can focus, and disabled garments take no focus.
      tabIndex={disabled ? 0 : undefined}
      data={garments}
      extraData={[worn, disabled]}
      keyExtractor={({ product }) => product.id}
      onEndReached={loadMore}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.row}
      renderItem={({ item }) => {
        const { product, isTried, obstacle } = item;
        const chosen = product.id === worn?.product.id;
        const isDim = obstacle !== undefined || (disabled && !chosen);
        return (
          <Touchable
            role="radio"
            aria-label={[product.name, isTried && 'tried', obstacle].filter(Boolean).join(', ')}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => wear(item)}
            style={named ? styles.named : styles.plain}
          >
            <View style={[styles.tile, chosen && styles.chosen, isDim && styles.dim]}>
              <Picture
                thumbnail
                mediaKey={product.tryOn?.cutoutKey ?? product.tryOn?.imageKey}
                label=""
                contentFit="contain"
                style={styles.picture}
              />
              {isTried && (
                <View style={styles.tick}>
                  <Icon name="checkmark" size={12} color="onAccent" />
                </View>
              )}
            </View>
            {named && (
              <Text
                variant="caption"
                color={isDim ? 'muted' : 'text'}
                numberOfLines={2}
                centered
                style={styles.name}
              >
                {product.name}
              </Text>
            )}
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -space.lg },
  row: { gap: space.sm, paddingHorizontal: space.lg },
  plain: { width: 69 },
  named: { width: 76, gap: space.xs },
  tile: {
    height: 66,
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.track,
    backgroundColor: colors.track,
  },
  chosen: { borderColor: colors.accentBright },
  dim: { opacity: 0.35 },
  picture: { flex: 1 },
  tick: {
    position: 'absolute',
    top: 2,
    right: 2,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.success,
  },
  name: { lineHeight: 15, minHeight: 30 },
});
