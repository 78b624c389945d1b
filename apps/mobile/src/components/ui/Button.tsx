import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outline' | 'text';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const INK = {
  filled: { enabled: 'onAccent', disabled: 'accentDeep' },
  outline: { enabled: 'outline', disabled: 'muted' },
  text: { enabled: 'accent', disabled: 'muted' },
} as const;

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  busy = false,
  disabled = false,
  style,
}: Props) {
  const ink = INK[variant][disabled ? 'disabled' : 'enabled'];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.base, styles[variant], disabled && disabledStyles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        <>
          {icon && <Icon name={icon} color={ink} />}
          <Text
            variant={variant === 'text' ? 'strong' : 'button'}
            color={ink}
            centered
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  filled: { backgroundColor: colors.accent },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  text: { minHeight: size.touch, paddingHorizontal: space.xs },
  label: { flexShrink: 1 },
});

const disabledStyles = StyleSheet.create({
  filled: { backgroundColor: colors.accentSoft },
  outline: { backgroundColor: colors.page, borderColor: colors.fieldBorder },
  text: {},
});
