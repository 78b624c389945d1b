import { StyleSheet, View } from 'react-native';
import { Button, IconButton, type IconName } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import {
  type Crop,
  isSameCrop,
  panBy,
  type Size,
  turnClockwise,
  wholeCrop,
  zoomBy,
} from '@/utils/tryOn/crop';

type Props = { picture: Size; crop: Crop; onChange: (crop: Crop) => void };
type Tool = { label: string; icon: IconName; next: Crop };

const STEP = 0.06;
const ZOOM_STEP = 1.25;

/** All that the gestures do, as buttons. */
export function CropTools({ picture, crop, onChange }: Props) {
  const moved = (x: number, y: number) => panBy(picture, crop, { x: x * STEP, y: y * STEP });
  const groups: Tool[][] = [
    [
      { label: 'Move left', icon: 'arrow-back', next: moved(-1, 0) },
      { label: 'Move up', icon: 'arrow-up', next: moved(0, -1) },
      { label: 'Move down', icon: 'arrow-down', next: moved(0, 1) },
      { label: 'Move right', icon: 'arrow-forward', next: moved(1, 0) },
    ],
    [
      { label: 'Zoom out', icon: 'remove', next: zoomBy(picture, crop, 1 / ZOOM_STEP) },
      { label: 'Zoom in', icon: 'add', next: zoomBy(picture, crop, ZOOM_STEP) },
    ],
  ];
  const start = wholeCrop(picture);

  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        {groups.map((tools) => (
          <View key={tools[0].label} style={styles.group}>
            {tools.map(({ next, ...tool }) => (
              <IconButton
                key={tool.label}
                {...tool}
                repeatable
                disabled={isSameCrop(next, crop)}
                onPress={() => onChange(next)}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={[styles.row, styles.wide]}>
        <Button
          variant="text"
          icon="refresh"
          label="Rotate"
          onPress={() => onChange(turnClockwise(picture, crop))}
        />
        <Button
          variant="text"
          icon="scan-outline"
          label="Reset"
          disabled={isSameCrop(start, crop)}
          onPress={() => onChange(start)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  wide: { columnGap: space.xxl },
  group: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
