import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, Text, Touchable } from '@/components/ui';
import { colors, radius, shadow, size, space } from '@/constants/theme';
import { clamp } from '@/utils/tryOn/crop';

const STEP = 0.25;

/** `split` is the share of the width, from the left, that shows the photo as it was. */
type Props = { split: SharedValue<number>; width: number };

export function CompareSlider({ split, width }: Props) {
  const [settled, setSettled] = useState(0);

  function moveTo(share: number) {
    setSettled(clamp(share, 0, 1));
    split.set(withTiming(clamp(share, 0, 1)));
  }
  const drag = Gesture.Pan()
    .minDistance(0)
    .onChange(({ changeX }) => {
      'worklet';
      split.set(clamp(split.get() + changeX / width, 0, 1));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setSettled, split.get());
    });
  const line = useAnimatedStyle(() => ({ transform: [{ translateX: split.get() * width }] }));
  const handle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(split.get() * width - size.touch / 2, 0, width - size.touch) }],
  }));

  return (
    <>
      <Animated.View style={[styles.line, line]} />
      <GestureDetector gesture={drag}>
        <Animated.View
          accessible
          role="slider"
          aria-label="Compare before and after"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(100 * settled)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            moveTo(settled + (nativeEvent.actionName === 'increment' ? STEP : -STEP))
          }
          style={[styles.handle, handle]}
        >
          <View style={styles.knob}>
            <Icon name="code" size={18} />
          </View>
        </Animated.View>
      </GestureDetector>
      <SideLabel label="Before" side="left" isShown={settled > 0.5} onPress={() => moveTo(1)} />
      <SideLabel label="After" side="right" isShown={settled <= 0.5} onPress={() => moveTo(0)} />
    </>
  );
}

type LabelProps = { label: string; side: 'left' | 'right'; isShown: boolean; onPress: () => void };

function SideLabel({ label, side, isShown, onPress }: LabelProps) {
  return (
    <Touchable onPress={onPress} style={[styles.corner, { [side]: space.md }]}>
      <View style={[styles.pill, isShown && styles.shownPill]}>
        <Text variant="badge" color={isShown ? 'onAccent' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -2,
    width: 2,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    top: '25%',
    bottom: '25%',
    width: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
    ...shadow,
  },
  corner: { position: 'absolute', bottom: space.xs, justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    ...shadow,
  },
  shownPill: { backgroundColor: colors.heading },
});
