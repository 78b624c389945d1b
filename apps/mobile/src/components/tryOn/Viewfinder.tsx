import type { GarmentKind } from '@ar-clothing/contract';
import { type CameraType, CameraView } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { BodyGuide } from './Silhouette';

type Props = {
  facing: CameraType;
  kind: GarmentKind;
  /** Zero while no timer runs. */
  secondsLeft: number;
  onReady: (camera: CameraView | null) => void;
  onError: () => void;
};

function Countdown({ seconds }: { seconds: number }) {
  useAnnouncement(String(seconds));
  return (
    <View style={styles.centre}>
      <Text
        role="timer"
        variant="display"
        color="card"
        allowFontScaling={false}
        style={styles.count}
      >
        {seconds}
      </Text>
    </View>
  );
}

/** The camera's picture, with the outline to stand in. Key it by lens. */
export function Viewfinder({ facing, kind, secondsLeft, onReady, onError }: Props) {
  const camera = useRef<CameraView>(null);
  return (
    <>
      <CameraView
        ref={camera}
        facing={facing}
        ratio="4:3"
        // Facing the back lens, the shopper cannot see the count. The last second is unlit.
        enableTorch={facing === 'back' && secondsLeft > 0 && secondsLeft % 2 === 0}
        onCameraReady={() => onReady(camera.current)}
        onMountError={onError}
        style={styles.camera}
      />
      <BodyGuide kind={kind} />
      {secondsLeft > 0 && <Countdown seconds={secondsLeft} />}
    </>
  );
}

const styles = StyleSheet.create({
  camera: { ...StyleSheet.absoluteFill, backgroundColor: colors.heading },
  centre: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  // Read from three metres away, over any room.
  count: {
    width: 200,
    fontSize: 132,
    lineHeight: 200,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: 100,
    backgroundColor: colors.scrim,
  },
});
