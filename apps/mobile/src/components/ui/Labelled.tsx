import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, size } from '@/constants/theme';
import { Text } from './Text';

export type LabelledProps = {
  label: string;
  /** Keeps the label for screen readers alone, where a column heading already shows it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** A label above a control, and its error or hint below. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: LabelledProps & { children: ReactNode }) {
  return (
    <View style={[styles.stack, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="accent">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 6 } });

export const boxStyles = StyleSheet.create({
  box: {
    minHeight: size.field,
    borderRadius: radius.photo,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.accent },
});
