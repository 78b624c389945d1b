import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';

type Props = {
  label: string;
  /** For a screen reader, where the label alone would not say what is switched. */
  spokenLabel?: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A small switch in the shape of a chip. */
export function Toggle({ label, spokenLabel, icon, isOn, onChange }: Props) {
  const ink = isOn ? 'card' : 'text';
  return (
    <Touchable
      role="switch"
      aria-label={spokenLabel}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.chip, isOn && styles.on]}>
        <Icon name={icon} size={14} color={ink} />
        <Text variant="badge" color={ink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.outline, backgroundColor: colors.outline },
});
