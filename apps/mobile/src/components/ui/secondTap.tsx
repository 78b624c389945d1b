import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { leftToRight } from '@/constants/theme';

/** A tap this soon after another, and this near it, is the same finger bouncing. */
const SECOND_TAP_MS = 400;
const REACH = 30;

type Tap = { x: number; y: number; at: number };

const useShield = create<{ spot?: Tap }>(() => ({}));
let lastTap: Tap | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function lowerShield() {
  clearTimeout(timer);
  useShield.setState({ spot: undefined });
}

export function forgetLastTap() {
  lastTap = undefined;
  lowerShield();
}

/** Undefined for a press from a keyboard or a screen reader, which has no place. */
function tapOf(event: GestureResponderEvent | undefined): Tap | undefined {
  if (!event?.nativeEvent.pageX && !event?.nativeEvent.pageY) return undefined;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  // Browsers put the time on the outer event alone.
  return { x: pageX, y: pageY, at: timestamp ?? event.timeStamp };
}

const follows = (tap: Tap, last: Tap) =>
  Math.abs(tap.at - last.at) < SECOND_TAP_MS &&
  Math.max(Math.abs(tap.x - last.x), Math.abs(tap.y - last.y)) < REACH;

/**
 * Whether a press should act. `SecondTapShield` stops most second taps before they get here; this
 * refuses one that was made while the app was too busy to draw the shield.
 */
export function admitTap(event: GestureResponderEvent | undefined, repeatable = false): boolean {
  const tap = tapOf(event);
  if (!tap) return true;
  if (lastTap && follows(tap, lastTap)) return false;
  if (!repeatable) {
    lastTap = tap;
    clearTimeout(timer);
    timer = setTimeout(lowerShield, SECOND_TAP_MS);
    useShield.setState({ spot: tap });
  }
  return true;
}

/**
 * Covers the spot just tapped, whatever comes under it: a button, a tab, a field or a web page.
 * It belongs last in a view that fills the window; a modal is a window of its own.
 */
export function SecondTapShield() {
  const tap = useShield((state) => state.spot);
  if (!tap) return null;
  return (
    <View aria-hidden style={styles.window}>
      <View
        collapsable={false}
        style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches are reported from the left in every language.
  window: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    ...leftToRight,
    pointerEvents: 'box-none',
  },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
