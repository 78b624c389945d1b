import type { GarmentKind } from '@ar-clothing/contract';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { colors } from '@/constants/theme';
import { usePanZoom } from '@/hooks/ui/use-pan-zoom';
import type { Draft } from '@/hooks/tryOn/use-portrait';
import { type Crop, layoutSize, type Size } from '@/utils/tryOn/crop';
import { BodyGuide } from './Silhouette';

type Props = Pick<Draft, 'portrait' | 'crop'> & {
  frame: Size;
  kind: GarmentKind;
  onChange: (crop: Crop) => void;
};

export function CropFrame({ portrait, crop, frame, kind, onChange }: Props) {
  const { gesture, style } = usePanZoom({ picture: portrait, frame, crop, onChange });
  const size = layoutSize(portrait, frame.height);
  const centred = { left: (frame.width - size.width) / 2, top: (frame.height - size.height) / 2 };
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.photo, size, centred, style]}>
          <Image
            source={portrait.uri}
            accessible
            accessibilityLabel="Your photo, in the frame"
            // With "fill", Android would decode all of a 48-megapixel photo to show it.
            contentFit="cover"
            cachePolicy="none"
            draggable={false}
            style={styles.image}
          />
        </Animated.View>
        <BodyGuide kind={kind} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // Shows through a transparent picture, as the try-on will have it.
  photo: { position: 'absolute', backgroundColor: colors.photoGround },
  image: { flex: 1 },
});
