import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/constants/theme';
import type { useGarmentStrip } from '@/hooks/tryOn/use-garment-strip';
import { triesLeftWords } from '@/utils/tryOn/wording';
import { GarmentSwitcher } from './GarmentSwitcher';
import { Toggle } from './Toggle';

type Props = ReturnType<typeof useGarmentStrip> & { disabled: boolean };

/** What to try next on the same photo. */
export function GarmentStrip({
  keptKind,
  isWishlistOnly,
  setWishlistOnly,
  triesLeft,
  ...switcher
}: Props) {
  const wanted = keptKind && (keptKind === 'top' ? 'trousers or skirts' : 'tops');
  return (
    <View>
      <View style={styles.head}>
        <View style={styles.title}>
          <Text role="heading" variant="strong">
            {wanted ? `Try ${wanted}` : 'Try more'}
          </Text>
          {triesLeft !== undefined && (
            <Text variant="caption" color="muted">
              {triesLeftWords(triesLeft)}
            </Text>
          )}
        </View>
        <Toggle
          label="Wishlist"
          icon={isWishlistOnly ? 'heart' : 'heart-outline'}
          isOn={isWishlistOnly}
          onChange={setWishlistOnly}
        />
      </View>
      {switcher.garments.length > 0 ? (
        <GarmentSwitcher key={`${wanted} ${isWishlistOnly}`} named {...switcher} />
      ) : (
        <View style={styles.empty}>
          <Text color="muted" centered>
            {isWishlistOnly
              ? `Your wishlist has no ${wanted ?? 'garments'} to try on. Tap a heart to add one.`
              : `No ${wanted ?? 'garments'} to try on yet.`}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  empty: { minHeight: 100, justifyContent: 'center' },
});
