import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, PHOTO_ASPECT, radius } from '@/constants/theme';
import { frameWithin, type Size } from '@/utils/tryOn/crop';

type Props = { minHeight?: number; children: (frame: Size) => ReactNode };

/** The largest 3:4 frame that the room left on the screen holds. With too little, the screen scrolls. */
export function Stage({ minHeight = 260, children }: Props) {
  const [room, setRoom] = useState<Size>();
  const frame = room && frameWithin(room);
  return (
    <View
      testID="stage"
      // A screen that is covered by another reports no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
      style={[styles.room, { minHeight }, room && { maxHeight: room.width / PHOTO_ASPECT }]}
    >
      {frame && (
        <View testID="frame" style={[styles.frame, frame]}>
          {children(frame)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, alignItems: 'center' },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.track,
  },
});
