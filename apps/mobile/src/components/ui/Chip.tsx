import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; selected: boolean; onPress: () => void };

/** One choice among several. */
export function Chip({ label, selected, onPress }: Props) {
  return (
    <Touchable role="radio" aria-checked={selected} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" color={selected ? 'onAccent' : 'body'} centered>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: space.sm - 1,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});
