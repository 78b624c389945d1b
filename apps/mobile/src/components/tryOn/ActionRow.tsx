import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui';
import { space } from '@/constants/theme';

const MIN_BUTTON_WIDTH = 140;

type Props = { actions: (ComponentProps<typeof Button> | undefined)[] };

/** Buttons side by side, or one above the other where their labels would not fit. */
export function ActionRow({ actions }: Props) {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {actions.map(
        (action) =>
          action && (
            <Button key={action.label} {...action} style={[styles.button, { flexBasis }]} />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
