import type { GarmentKind } from '@ar-clothing/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Button, IconButton, Notice, Picture } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { usePanZoom } from '@/hooks/tryOn/use-pan-zoom';
import { type Size, WHOLE, zoomBy } from '@/utils/tryOn/crop';
import { CompareSlider } from './CompareSlider';
import { WaitOverlay } from './WaitOverlay';

type Props = {
  frame: Size;
  photo: { mediaKey?: string; uri?: string };
  resultKey?: string;
  productName: string;
  kind: GarmentKind;
  /** Drawn over the photo while there is no result. */
  children?: ReactNode;
};

const REVEAL_MS = 300;
const CLOSE_UP = 2;
/** Where the close-up aims, in frame heights below the centre. */
const AIM: Record<GarmentKind, number> = { top: -0.3, dress: -0.3, trousers: 0.3, skirt: 0.2 };

function Ready({ words }: { words: string }) {
  useAnnouncement(words);
  return null;
}

/** The shopper's photo and, once there is one, the result sliding over it. Key it by attempt. */
export function TryOnPicture({ frame, photo, resultKey, productName, kind, children }: Props) {
  const [result, setResult] = useState<'loading' | 'shown' | 'failed'>('loading');
  const [crop, setCrop] = useState(WHOLE);
  const isZoomed = crop.zoom > 1;
  const zoom = usePanZoom({ picture: frame, frame, crop, onChange: setCrop, canPan: isZoomed });

  // The mask slides right and its content as far left, so the result is uncovered in place.
  const { width } = frame;
  const split = useSharedValue(1);
  const mask = useAnimatedStyle(() => ({ transform: [{ translateX: split.get() * width }] }));
  const content = useAnimatedStyle(() => ({ transform: [{ translateX: -split.get() * width }] }));

  function reveal() {
    if (result === 'shown') return;
    setResult('shown');
    split.set(withTiming(0, { duration: REVEAL_MS }));
  }
  const label = `You, wearing ${productName}`;

  return (
    <>
      <GestureDetector gesture={zoom.gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View collapsable={false} style={styles.layer}>
          <Animated.View style={[styles.layer, styles.inert, zoom.style]}>
            <Picture
              personal
              {...photo}
              label="Your photo"
              contentFit="contain"
              style={[styles.layer, photo.uri !== undefined && styles.ground]}
            />
          </Animated.View>
          {resultKey && result !== 'failed' && (
            <Animated.View style={[styles.layer, styles.inert, styles.mask, mask]}>
              <Animated.View style={[styles.layer, content]}>
                <Animated.View style={[styles.layer, zoom.style]}>
                  <Picture
                    personal
                    mediaKey={resultKey}
                    label={label}
                    contentFit="contain"
                    onLoad={reveal}
                    onError={() => setResult('failed')}
                    style={styles.layer}
                  />
                </Animated.View>
              </Animated.View>
            </Animated.View>
          )}
        </View>
      </GestureDetector>

      {!resultKey ? (
        children
      ) : result === 'loading' ? (
        <WaitOverlay phase="loading" frameHeight={frame.height} />
      ) : result === 'failed' ? (
        <View style={styles.problem}>
          <Notice message="Your picture is ready, but it didn't load.">
            <Button variant="outline" label="Load again" onPress={() => setResult('loading')} />
          </Notice>
        </View>
      ) : (
        <>
          <Ready words={`Your try-on is ready. ${label}.`} />
          <CompareSlider split={split} width={width} />
          <IconButton
            disc
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() =>
              setCrop(isZoomed ? WHOLE : zoomBy(frame, WHOLE, CLOSE_UP, { x: 0, y: AIM[kind] }))
            }
            style={styles.zoom}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill },
  ground: { backgroundColor: colors.photoGround },
  inert: { pointerEvents: 'none' },
  mask: { overflow: 'hidden' },
  problem: { position: 'absolute', left: space.md, right: space.md, bottom: space.md },
  zoom: { position: 'absolute', right: 6, top: 6 },
});
