import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title?: string;
  /** Makes the whole card one button, so it must then hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Surface({ title, onPress, style, children }: Props) {
  const content = (
    <>
      {!!title && (
        <Text role="heading" variant="heading" color="heading">
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
