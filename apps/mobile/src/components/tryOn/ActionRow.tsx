import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/constants/theme';

const MIN_BUTTON_WIDTH = 140;

/** Buttons side by side, or one above the other where their labels would not fit. */
export function ActionRow({ children }: { children: ReactNode }) {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
