import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, shadow } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: keyof typeof colors;
  /** Draws a white disc behind the icon, for use over a picture. */
  disc?: boolean;
  disabled?: boolean;
  /** See `Touchable`. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disc,
  disabled,
  repeatable,
  style,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={() => onPress()}
      style={[styles.centre, disabled && styles.disabled, style]}
    >
      <View style={disc && [styles.centre, styles.disc]}>
        <Icon name={icon} size={disc ? 19 : 24} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 32,
    height: 32,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    ...shadow,
  },
  disabled: { opacity: 0.35 },
});
