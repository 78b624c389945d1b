import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { size } from '@/constants/theme';
import { admitTap } from './secondTap';

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Lets every quick tap count, as on a stepper. Only for a control that stays as it is. */
  repeatable?: boolean;
};

/** The base of everything that can be tapped: thumb-sized, dimmed while pressed, and acting once. */
export function Touchable({ role = 'button', style, repeatable, onPress, ...rest }: Props) {
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={(event) => admitTap(event, repeatable) && onPress?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.7 },
});
