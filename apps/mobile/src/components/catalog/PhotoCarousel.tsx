import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Picture, Text } from '@/components/ui';
import { colors, radius, size, space } from '@/constants/theme';

export function PhotoCarousel({ mediaKeys, name }: { mediaKeys: string[]; name: string }) {
  const window = useWindowDimensions();
  const page = {
    width: Math.min(window.width, size.maxContent),
    height: Math.min(410, window.height * 0.46),
  };
  const [index, setIndex] = useState(0);
  return (
    <View style={page}>
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIndex(Math.round(nativeEvent.contentOffset.x / page.width))
        }
      >
        {mediaKeys.map((key, position) => (
          <Picture
            key={key}
            mediaKey={key}
            label={`${name}, picture ${position + 1}`}
            contentFit="contain"
            style={[page, styles.picture]}
          />
        ))}
      </ScrollView>
      {mediaKeys.length > 1 && (
        <View style={styles.counter}>
          <Text variant="badge" color="onAccent">
            {index + 1} / {mediaKeys.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: colors.card },
  counter: {
    position: 'absolute',
    right: space.lg,
    bottom: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
});
