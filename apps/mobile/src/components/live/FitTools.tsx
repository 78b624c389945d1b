import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { space } from '@/constants/theme';
import type { LiveFit } from '@/hooks/live/use-live-fit';

const STEP = 1.05;

/** Sizes the garment with one finger, for whoever holds the phone in the other hand. */
export function FitTools({ isAdjusted, resize, reset }: LiveFit) {
  return (
    <View style={styles.tools}>
      <IconButton disc repeatable icon="add" label="Larger" onPress={() => resize(STEP)} />
      <IconButton disc repeatable icon="remove" label="Smaller" onPress={() => resize(1 / STEP)} />
      <IconButton disc icon="refresh" label="Reset fit" disabled={!isAdjusted} onPress={reset} />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { position: 'absolute', right: space.xs, bottom: space.xs },
});
