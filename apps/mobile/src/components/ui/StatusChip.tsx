import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, tones } from '@/constants/theme';
import { Text } from './Text';

export function StatusChip({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].background }]}>
      <Text variant="badge" style={{ color: tones[tone].text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
});
