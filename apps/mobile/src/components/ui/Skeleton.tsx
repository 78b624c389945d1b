import { useEffect, useState } from 'react';
import { Animated, Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space } from '@/constants/theme';

/** A pulsing grey block. Its style gives it the shape of what is loading. */
export function Skeleton({ style }: { style?: StyleProp<ViewStyle> }) {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 750, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return <Animated.View style={[styles.block, style, { opacity }]} />;
}

export function CardSkeletons() {
  return (
    <View style={styles.cards}>
      {Array.from({ length: 4 }, (_, index) => (
        <Skeleton key={index} style={styles.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { minHeight: space.md, borderRadius: radius.xs, backgroundColor: colors.skeleton },
  cards: { gap: space.md },
  card: { height: 88, borderRadius: radius.md },
});
