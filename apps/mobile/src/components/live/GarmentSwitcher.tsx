import { FlatList, StyleSheet } from 'react-native';
import { Picture, Touchable } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import type { Wearable } from '@/utils/live/wearable';

type Props = {
  garments: Wearable[];
  worn: Wearable;
  wear: (garment: Wearable) => void;
  loadMore: () => void;
};

export function GarmentSwitcher({ garments, worn, wear, loadMore }: Props) {
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Garment"
      data={garments}
      extraData={worn}
      keyExtractor={({ product }) => product.id}
      onEndReached={loadMore}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.row}
      renderItem={({ item }) => {
        const chosen = item.product.id === worn.product.id;
        return (
          <Touchable
            role="radio"
            aria-label={item.product.name}
            aria-checked={chosen}
            onPress={() => wear(item)}
            style={[styles.choice, chosen && styles.chosen]}
          >
            <Picture
              thumbnail
              mediaKey={item.cutoutKey}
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
  picture: { flex: 1 },
});
