import type { Product } from '@ar-clothing/contract';
import { FlatList, StyleSheet } from 'react-native';
import { Picture, Touchable } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';

type Props<Garment> = {
  garments: Garment[];
  worn: Garment | undefined;
  wear: (garment: Garment) => void;
  loadMore: () => void;
  disabled?: boolean;
};

export function GarmentSwitcher<Garment extends { product: Product }>({
  garments,
  worn,
  wear,
  loadMore,
  disabled,
}: Props<Garment>) {
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Garment"
      data={garments}
      extraData={[worn, disabled]}
      keyExtractor={({ product }) => product.id}
      onEndReached={loadMore}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.row}
      renderItem={({ item }) => {
        const chosen = item.product.id === worn?.product.id;
        return (
          <Touchable
            role="radio"
            aria-label={item.product.name}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => wear(item)}
            style={[styles.choice, chosen ? styles.chosen : disabled && styles.disabled]}
          >
            <Picture
              thumbnail
              mediaKey={item.product.tryOn?.cutoutKey ?? item.product.tryOn?.imageKey}
              label=""
              contentFit="contain"
              style={styles.picture}
            />
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -space.lg },
  row: { gap: space.sm, paddingHorizontal: space.lg },
  choice: {
    width: 69,
    height: 66,
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.track,
    backgroundColor: colors.track,
  },
  chosen: { borderColor: colors.accentBright },
  disabled: { opacity: 0.4 },
  picture: { flex: 1 },
});
