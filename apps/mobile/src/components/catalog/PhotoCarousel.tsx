import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Picture, Text } from '@/components/ui';
import { colors, PHOTO_ASPECT, radius, space } from '@/constants/theme';

const MAX_HEIGHT = 410;

/** Whole pictures, never cropped. The next one peeks in from the side. */
export function PhotoCarousel({ mediaKeys, name }: { mediaKeys: string[]; name: string }) {
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * 0.46);
  const width = height * PHOTO_ASPECT;
  const [position, setPosition] = useState(1);
  // Offline, the grid's thumbnail is often all that the phone holds.
  const [failedKeys, setFailedKeys] = useState<string[]>([]);
  const isAlone = mediaKeys.length === 1;
  return (
    <View>
      <ScrollView
        horizontal
        tabIndex={0}
        snapToInterval={width + space.sm}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          const share = contentOffset.x / Math.max(1, contentSize.width - layoutMeasurement.width);
          setPosition(1 + Math.round(Math.min(1, Math.max(0, share)) * (mediaKeys.length - 1)));
        }}
        contentContainerStyle={styles.strip}
      >
        {mediaKeys.map((key, index) => (
          <Picture
            key={key}
            mediaKey={key}
            thumbnail={failedKeys.includes(key)}
            onError={() => setFailedKeys((keys) => [...keys, key])}
            label={`${name}, picture ${index + 1}`}
            contentFit="contain"
            style={[styles.picture, { width, height }]}
          />
        ))}
      </ScrollView>
      {!isAlone && (
        <View style={styles.counter}>
          <Text variant="badge" color="onAccent">
            {position} / {mediaKeys.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.lg },
  picture: { borderRadius: radius.lg },
  counter: {
    position: 'absolute',
    right: space.xxl,
    bottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
});
