import { DELIVERY } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors, leftToRight, radius, space } from '@/constants/theme';

type Props = { digits: string; showsCaret?: boolean; dimmed?: boolean };

/** One box for each digit of a delivery code. Whatever holds them carries the label. */
export function CodeBoxes({ digits, showsCaret, dimmed }: Props) {
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: DELIVERY.codeLength }, (_, index) => (
        <View
          key={index}
          style={[
            styles.box,
            index < digits.length && styles.filled,
            showsCaret && index === digits.length && styles.next,
            dimmed && styles.dimmed,
          ]}
        >
          <Text variant="display" color="heading" maxFontSizeMultiplier={1.5}>
            {digits.charAt(index)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const BOX = 62;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.md, ...leftToRight },
  box: {
    width: BOX,
    minHeight: BOX,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: radius.md,
  },
  filled: { borderColor: colors.accentBright },
  next: { borderWidth: 2, borderColor: colors.outline },
  dimmed: { borderColor: colors.fieldBorder, backgroundColor: colors.track },
});
