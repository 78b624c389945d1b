import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Crop, panBy, placement, type Size, zoomBy } from '@/utils/tryOn/crop';

type Options = {
  picture: Size;
  frame: Size;
  crop: Crop;
  /** Called as a gesture ends; until then the picture moves on the UI thread alone. */
  onChange: (crop: Crop) => void;
  canPan?: boolean;
};

/** Drag and pinch for a picture behind a frame. */
export function usePanZoom({ picture, frame, crop, onChange, canPan = true }: Options) {
  const live = useSharedValue(crop);
  useEffect(() => live.set(crop), [live, crop]);

  const { width, height } = frame;
  const report = () => {
    'worklet';
    scheduleOnRN(onChange, live.get());
  };
  const pan = Gesture.Pan()
    .enabled(canPan)
    .minDistance(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      live.set(panBy(picture, live.get(), { x: changeX / height, y: changeY / height }));
    })
    .onEnd(report);
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focus = { x: (focalX - width / 2) / height, y: (focalY - height / 2) / height };
      live.set(zoomBy(picture, live.get(), scaleChange, focus));
    })
    .onEnd(report);

  const style = useAnimatedStyle(() => {
    const { translateX, translateY, scale, degrees } = placement(picture, live.get(), height);
    return { transform: [{ translateX }, { translateY }, { scale }, { rotate: `${degrees}deg` }] };
  });

  return { gesture: Gesture.Simultaneous(pan, pinch), style };
}
