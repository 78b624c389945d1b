import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useMediaSource } from '@/hooks/ui/use-media-source';
import { type Anchor, hang } from '@/utils/live/anchor';
import { AS_GUESSED, type Fit } from '@/utils/live/fit';
import type { Wearable } from '@/utils/live/wearable';

/** The cut-out is laid out once at this width, and from then on only transformed. */
const WIDTH = 400;

type Props = {
  garment: Wearable;
  anchor: Anchor;
  /** How long the garment takes to reach this anchor: until the next one is due. */
  glideMs: number;
  fit: SharedValue<Fit>;
  onLoad: () => void;
  onError: () => void;
};

export function GarmentOverlay({ garment, anchor, glideMs, fit, onLoad, onError }: Props) {
  const placement = hang(garment.collar, garment.sleeve);
  const height = Math.round((WIDTH * placement.height) / placement.width);
  // In the cut-out's own points, of which a span has this many.
  const span = WIDTH / placement.width;
  const placed = useAnimatedStyle(() => {
    const glide = { duration: glideMs, easing: Easing.linear };
    const own = anchor.guessed ? fit.get() : AS_GUESSED;
    return {
      transform: [
        { translateX: withTiming(anchor.x, glide) },
        { translateY: withTiming(anchor.y, glide) },
        { rotate: withTiming(`${anchor.lean.toFixed(4)}rad`, glide) },
        { skewY: withTiming(`${(anchor.tilt - anchor.lean).toFixed(4)}rad`, glide) },
        { scale: withTiming(anchor.span / span, glide) },
        // These follow the finger at once.
        { translateX: (own.x + placement.x * own.scale) * span },
        { translateY: (own.y + placement.y * own.scale) * span },
        { scale: own.scale },
      ],
    };
  });
  return (
    <Animated.View style={[styles.cutout, { height, top: -height / 2 }, placed]}>
      <Image
        source={useMediaSource(garment.cutoutKey)}
        accessibilityLabel={`${garment.product.name} on you`}
        contentFit="fill"
        draggable={false}
        onLoad={onLoad}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cutout: { position: 'absolute', left: -WIDTH / 2, width: WIDTH },
});
