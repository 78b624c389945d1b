import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { StagePoint } from '@/utils/listing/viewport';

export type Pinch = { from: StagePoint; to: StagePoint; factor: number };

export type TouchHandlers = {
  onTap: (at: StagePoint) => void;
  /** With all of one finger's path so far. */
  onDrag: (path: StagePoint[]) => void;
  /** Without a path when a second finger, or the system, broke the drag off. */
  onDrop: (path?: StagePoint[]) => void;
  onPinch: (pinch: Pinch) => void;
};

/** A finger that strays no further than this has tapped. */
const SLOP = 6;

export const gap = (a: StagePoint, b: StagePoint) => Math.hypot(a.x - b.x, a.y - b.y);
const midway = ([a, b]: StagePoint[]) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

type Touch = { origin: StagePoint; path: StagePoint[]; pair?: StagePoint[]; hasPinched?: boolean };

/** Props for a view whose children take no touches. A pinch never leaves a stroke behind. */
export function useStageTouches({ onTap, onDrag, onDrop, onPinch }: TouchHandlers): ViewProps {
  const touch = useRef<Touch>({ origin: { x: 0, y: 0 }, path: [] });

  function move({ nativeEvent }: GestureResponderEvent) {
    const { origin, path, pair, hasPinched } = touch.current;
    const fingers = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - origin.x,
      y: pageY - origin.y,
    }));
    if (fingers.length > 1) {
      touch.current = { origin, path, pair: fingers, hasPinched: true };
      if (!pair) return onDrop();
      const factor = gap(fingers[0], fingers[1]) / Math.max(1, gap(pair[0], pair[1]));
      return onPinch({ from: midway(pair), to: midway(fingers), factor });
    }
    if (hasPinched) touch.current.pair = undefined;
    else if (fingers[0] && (path.length > 1 || gap(path[0], fingers[0]) > SLOP)) {
      touch.current.path = [...path, fingers[0]];
      onDrag(touch.current.path);
    }
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
      const origin = { x: pageX - locationX, y: pageY - locationY };
      touch.current = { origin, path: [{ x: locationX, y: locationY }] };
    },
    onResponderStart: move,
    onResponderMove: move,
    onResponderRelease() {
      const { path, hasPinched } = touch.current;
      if (hasPinched) return;
      if (path.length > 1) onDrop(path);
      else onTap(path[0]);
    },
    onResponderTerminate: () => onDrop(),
  };
}
