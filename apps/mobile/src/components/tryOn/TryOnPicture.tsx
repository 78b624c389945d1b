import type { GarmentKind } from '@ar-clothing/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Button, IconButton, Notice, Picture, StatusChip } from '@/components/ui';
import { space } from '@/constants/theme';
import { usePanZoom } from '@/hooks/ui/use-pan-zoom';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { FILLED, type Size, zoomBy } from '@/utils/tryOn/crop';
import { CompareSlider } from './CompareSlider';
import { WaitOverlay } from './WaitOverlay';

type Props = {
  frame: Size;
  photo: { mediaKey?: string; uri?: string };
  resultKey?: string;
  /** What the shopper is wearing in the result. */
  name: string;
  isRough: boolean;
  kind: GarmentKind;
  onLoadError: () => void;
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

/** How the picture at an address fared. `again` loads one that failed afresh, through `key`. */
function useLoad(address: string | undefined) {
  const [last, setLast] = useState<{ address?: string; state: 'shown' | 'failed' }>();
  const [key, setKey] = useState(0);
  if (last && last.address !== address) setLast(undefined);
  return {
    key,
    state: last?.state ?? 'loading',
    onLoad: () => setLast({ address, state: 'shown' }),
    onError: () => setLast({ address, state: 'failed' }),
    again() {
      if (last?.state !== 'failed') return;
      setLast(undefined);
      setKey(key + 1);
    },
  };
}

/** The shopper's photo and, once there is one, the result sliding over it. */
export function TryOnPicture({
  frame,
  photo,
  resultKey,
  name,
  isRough,
  kind,
  onLoadError,
  children,
}: Props) {
  const before = useLoad(photo.uri ?? photo.mediaKey);
  const after = useLoad(resultKey);
  const isShown = after.state === 'shown';
  const [crop, setCrop] = useState(FILLED);
  const isZoomed = crop.zoom > 1;
  const zoom = usePanZoom({ picture: frame, frame, crop, onChange: setCrop, canPan: isZoomed });

  // The mask slides right and its content as far left, so the result is uncovered in place.
  const { width } = frame;
  const split = useSharedValue(1);
  const mask = useAnimatedStyle(() => ({ transform: [{ translateX: split.get() * width }] }));
  const content = useAnimatedStyle(() => ({ transform: [{ translateX: -split.get() * width }] }));
  useEffect(
    () => split.set(isShown ? withTiming(0, { duration: REVEAL_MS }) : 1),
    [split, isShown],
  );

  const label = `You, wearing ${name}`;
  const problem =
    after.state === 'failed'
      ? "Your picture is ready, but it didn't load."
      : isShown && before.state === 'failed'
        ? "The photo from before didn't load."
        : undefined;

  return (
    <>
      <GestureDetector gesture={zoom.gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View collapsable={false} style={styles.layer}>
          <Animated.View style={[styles.layer, styles.inert, zoom.style]}>
            <Picture
              key={before.key}
              personal
              {...photo}
              label="Your photo"
              contentFit="contain"
              onLoad={before.onLoad}
              onError={before.onError}
              style={styles.layer}
            />
          </Animated.View>
          <Animated.View style={[styles.layer, styles.inert, styles.mask, mask]}>
            <Animated.View style={[styles.layer, content]}>
              <Animated.View style={[styles.layer, zoom.style]}>
                {resultKey && (
                  <Picture
                    key={`${resultKey} ${after.key}`}
                    personal
                    mediaKey={resultKey}
                    label={label}
                    contentFit="contain"
                    onLoad={after.onLoad}
                    onError={() => {
                      after.onError();
                      onLoadError();
                    }}
                    style={styles.layer}
                  />
                )}
              </Animated.View>
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>

      {!resultKey && children}
      {resultKey && after.state === 'loading' && (
        <WaitOverlay phase="loading" frameHeight={frame.height} />
      )}
      {isShown && (
        <>
          <Ready words={`Your ${isRough ? 'rough preview' : 'try-on'} is ready. ${label}.`} />
          <CompareSlider split={split} width={width} />
          {isRough && (
            <View style={styles.rough}>
              <StatusChip tone="warning" label="Rough preview" />
            </View>
          )}
          <IconButton
            disc
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() =>
              setCrop(isZoomed ? FILLED : zoomBy(frame, FILLED, CLOSE_UP, { x: 0, y: AIM[kind] }))
            }
            style={styles.zoom}
          />
        </>
      )}
      {problem && (
        <View style={styles.problem}>
          <Notice message={problem}>
            <Button
              variant="outline"
              label="Load again"
              onPress={() => [before, after].forEach(({ again }) => again())}
            />
          </Notice>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill },
  inert: { pointerEvents: 'none' },
  mask: { overflow: 'hidden' },
  problem: { position: 'absolute', left: space.md, right: space.md, bottom: space.md },
  rough: { position: 'absolute', left: space.sm, top: space.sm },
  zoom: { position: 'absolute', right: 0, top: 0 },
});
