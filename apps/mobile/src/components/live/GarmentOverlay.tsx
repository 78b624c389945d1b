import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useMediaSource } from '@/hooks/ui/use-media-source';
import type { Placement } from '@/utils/live/anchor';
import type { Wearable } from '@/utils/live/wearable';

/** The cut-out is laid out once at this width, and from then on only transformed. */
const WIDTH = 400;
/** Glides between sightings, which come only a few times a second. */
const GLIDE = { duration: 140, easing: Easing.linear };

type Props = { garment: Wearable; placement: Placement; onLoad: () => void; onError: () => void };

export function GarmentOverlay({ garment, placement, onLoad, onError }: Props) {
  const { x, y, width, tilt } = placement;
  const height = Math.round((WIDTH * placement.height) / width);
  const placed = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(x - WIDTH / 2, GLIDE) },
        { translateY: withTiming(y - height / 2, GLIDE) },
        { rotate: withTiming(`${tilt.toFixed(4)}rad`, GLIDE) },
        { scale: withTiming(width / WIDTH, GLIDE) },
      ],
    }),
    [x, y, width, height, tilt],
  );
  return (
    <Animated.View style={[styles.cutout, { height }, placed]}>
      <Image
        source={useMediaSource(garment.cutoutKey)}
        accessibilityLabel={`${garment.product.name} on you`}
        contentFit="fill"
        onLoad={onLoad}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cutout: { position: 'absolute', left: 0, top: 0, width: WIDTH },
});
