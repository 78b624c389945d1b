import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLiveFitStore } from '@/stores/liveFit';
import type { Anchor } from '@/utils/live/anchor';
import { adjusted, AS_GUESSED, type Fit } from '@/utils/live/fit';

const remember = (fit: Fit | null) => useLiveFitStore.setState({ fit });

/** Drag and pinch for a garment whose anchor, given on the stage, is only a guess. */
export function useLiveFit(anchor: Anchor | undefined) {
  const saved = useLiveFitStore((state) => state.fit);
  const fit = useSharedValue(saved ?? AS_GUESSED);
  const span = useSharedValue(1);
  useEffect(() => fit.set(saved ?? AS_GUESSED), [fit, saved]);
  useEffect(() => span.set(anchor?.span ?? 1), [span, anchor?.span]);

  const canAdjust = anchor?.guessed ?? false;
  // Every sample renders this again, also in the middle of a gesture.
  const gesture = useMemo(() => {
    const finish = () => {
      'worklet';
      scheduleOnRN(remember, fit.get());
    };
    const drag = Gesture.Pan()
      .withTestId('fit-drag')
      .enabled(canAdjust)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        'worklet';
        fit.set(adjusted(fit.get(), { x: changeX / span.get(), y: changeY / span.get() }));
      })
      .onEnd(finish);
    const pinch = Gesture.Pinch()
      .withTestId('fit-pinch')
      .enabled(canAdjust)
      .onChange(({ scaleChange }) => {
        'worklet';
        fit.set(adjusted(fit.get(), { scale: scaleChange }));
      })
      .onEnd(finish);
    return Gesture.Simultaneous(drag, pinch);
  }, [canAdjust, fit, span]);

  return {
    fit,
    gesture,
    canAdjust,
    isAdjusted: saved !== null,
    resize: (scale: number) => remember(adjusted(saved ?? AS_GUESSED, { scale })),
    reset: () => remember(null),
  };
}

export type LiveFit = ReturnType<typeof useLiveFit>;
