import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, Pattern, Rect } from 'react-native-svg';
import { Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { sketchOffset, type Trip } from '@/utils/tripLayout';
import { MapPin, PIN_SIZE } from './MapPin';

// The pins move within a box of this size, in the middle of whatever the sketch fills.
const REACH = { x: 100, y: 62, min: PIN_SIZE / 2 };
const DOT_GAP = 20;

/** Stands where no map can be shown: the two ends of a trip, without streets. */
export function TripSketch(trip: Trip) {
  const { x, y } = sketchOffset(trip, REACH);
  const movedBy = (side: 1 | -1) => ({
    transform: [{ translateX: side * x }, { translateY: side * y }],
  });
  return (
    <View style={styles.ground}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id="dots" width={DOT_GAP} height={DOT_GAP} patternUnits="userSpaceOnUse">
            <Circle cx={DOT_GAP / 2} cy={DOT_GAP / 2} r={1.2} fill={colors.fieldBorder} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#dots)" />
      </Svg>
      <Svg width={2 * REACH.x} height={2 * REACH.y}>
        <Line
          x1={REACH.x + x}
          y1={REACH.y + y}
          x2={REACH.x - x}
          y2={REACH.y - y}
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="1 8"
        />
      </Svg>
      {trip.destination && <MapPin of="destination" style={[styles.pin, movedBy(-1)]} />}
      <MapPin of="partner" style={[styles.pin, movedBy(1)]} />
      <Text variant="caption" color="body" style={styles.note}>
        Sketch, not to scale
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.track,
  },
  pin: { position: 'absolute' },
  note: { position: 'absolute', left: space.sm, bottom: space.xs },
});
