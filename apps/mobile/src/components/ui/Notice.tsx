import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, tones } from '@/constants/theme';
import { Text } from './Text';

type Props = { message: string | undefined; tone?: Tone; children?: ReactNode };

/** A message that stays in the page, such as why a save failed. Draws nothing without one. */
export function Notice({ message, tone = 'danger', children }: Props) {
  if (!message) return null;
  return (
    <View style={[styles.box, { backgroundColor: tones[tone].background }]}>
      <Text role="alert" variant="label" style={{ color: tones[tone].text }}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.md, gap: space.sm, borderRadius: radius.sm },
});
