import type { Dashboard } from '@ar-clothing/contract';
import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';

const HEIGHT = 120;
const BAR_SHARE = 0.64;
/** A day without sales is a grey stub, and the smallest sale is still taller than that. */
const STUB = 3;

const dayName = (date: string) => format(parseISO(date), 'd MMM');

/** One bar a day. The dashed line is the best day's figure, which the caption states. */
export function RevenueChart({
  daily,
  money,
}: Pick<Dashboard, 'daily'> & { money: (minor: number) => string }) {
  const [width, setWidth] = useState(0);
  const best = daily.reduce((top, day) => (day.revenueMinor >= top.revenueMinor ? day : top));
  const slot = width / daily.length;
  const caption = best.revenueMinor
    ? `Best day: ${money(best.revenueMinor)}, on ${dayName(best.date)}`
    : 'No sales in these days yet';

  return (
    <View accessible role="img" aria-label={`Daily revenue chart. ${caption}`} style={styles.chart}>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          <Line x2={width} y1={0.5} y2={0.5} stroke={colors.fieldBorder} strokeDasharray="3 4" />
          <Line x2={width} y1={HEIGHT / 2} y2={HEIGHT / 2} stroke={colors.track} />
          {daily.map(({ date, revenueMinor }, index) => {
            const height = revenueMinor
              ? Math.max(STUB + 1, (HEIGHT * revenueMinor) / best.revenueMinor)
              : STUB;
            return (
              <Rect
                key={date}
                x={slot * (index + (1 - BAR_SHARE) / 2)}
                y={HEIGHT - height}
                width={slot * BAR_SHARE}
                height={height}
                rx={STUB / 2}
                fill={revenueMinor ? colors.accent : colors.fieldBorder}
              />
            );
          })}
        </Svg>
      </View>
      <View style={styles.axis}>
        {[dayName(daily[0].date), dayName(daily[daily.length >> 1].date), 'Today'].map((label) => (
          <Text key={label} variant="caption" color="muted">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
