import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { type Ref, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/ui';
import { colors, leftToRight, radius, space } from '@/constants/theme';
import { useLiveFit } from '@/hooks/live/use-live-fit';
import type { Tracking } from '@/hooks/live/use-tracking';
import { coverBox, onStage, type Size } from '@/utils/live/anchor';
import type { Wearable } from '@/utils/live/wearable';
import { FitTools } from './FitTools';
import { GarmentOverlay } from './GarmentOverlay';

const HINTS = {
  starting: 'Starting the camera…',
  no_face: 'No face seen. Face the camera in good light.',
  too_close: 'Move back until your shoulders show.',
  no_picture: "This garment's picture didn't load.",
  adjust: 'Drag and pinch to fit it to your shoulders.',
};
/** With the neck lower on the stage than this, hardly any of the garment shows. */
const LOWEST_NECK = 0.85;

type Props = {
  /** The camera picture and the garment, without the hint. */
  ref: Ref<View>;
  garment: Wearable;
  tracking: Tracking;
  /** A snapshot, shown in place of the moving picture. */
  frozen?: { uri: string; picture: Size };
  onCameraReady: (camera: CameraView | null) => void;
  onCameraError: () => void;
};

export function LiveStage({ ref, garment, tracking, frozen, onCameraReady, onCameraError }: Props) {
  const camera = useRef<CameraView>(null);
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 });
  const [unloaded, setUnloaded] = useState<string>();
  const seen = typeof tracking === 'string' ? undefined : tracking;
  const anchor = seen && onStage(seen.anchor, seen.picture, stage);
  const fitting = useLiveFit(anchor);

  function hint() {
    if (typeof tracking === 'string') return HINTS[tracking];
    if (unloaded === garment.cutoutKey) return HINTS.no_picture;
    if (anchor && anchor.y > stage.height * LOWEST_NECK) return HINTS.too_close;
    if (fitting.canAdjust && !fitting.isAdjusted) return HINTS.adjust;
  }

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      <CameraView
        ref={camera}
        facing="front"
        pictureSize="1280x720"
        animateShutter={false}
        onCameraReady={() => onCameraReady(camera.current)}
        onMountError={onCameraError}
        style={StyleSheet.absoluteFill}
      />
      <GestureDetector gesture={fitting.gesture}>
        <View ref={ref} collapsable={false} testID="live-stage" style={styles.layers}>
          {frozen && (
            <View style={[styles.mirrored, coverBox(frozen.picture, stage)]}>
              <Image
                source={{ uri: frozen.uri }}
                accessibilityLabel="Your snapshot"
                cachePolicy="none"
                style={StyleSheet.absoluteFill}
              />
            </View>
          )}
          {seen && anchor && (
            <GarmentOverlay
              key={garment.cutoutKey}
              garment={garment}
              anchor={anchor}
              glideMs={seen.tookMs}
              fit={fitting.fit}
              onError={() => setUnloaded(garment.cutoutKey)}
              onLoad={() => setUnloaded(undefined)}
            />
          )}
        </View>
      </GestureDetector>
      {fitting.canAdjust && <FitTools {...fitting} />}
      {!!hint() && (
        <View style={styles.hint}>
          <Text role="alert" variant="label" centered>
            {hint()}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.heading },
  layers: { flex: 1, overflow: 'hidden', ...leftToRight },
  // Like the preview, which is a mirror on every platform.
  mirrored: { position: 'absolute', transform: [{ scaleX: -1 }] },
  hint: {
    position: 'absolute',
    top: space.lg,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
});
