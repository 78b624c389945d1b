import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, PHOTO_ASPECT, radius } from '@/constants/theme';
import { frameWithin, type Size } from '@/utils/tryOn/crop';

/** The largest 3:4 frame that the room left on the screen holds. With too little, the screen scrolls. */
export function Stage({ children }: { children: (frame: Size) => ReactNode }) {
  const [room, setRoom] = useState<Size>();
  const frame = room && frameWithin(room);
  return (
    <View
      testID="stage"
      // A screen that is covered by another reports no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
      style={[styles.room, room && { maxHeight: room.width / PHOTO_ASPECT }]}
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
  room: { flexGrow: 1, minHeight: 260, alignItems: 'center' },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.track,
  },
});
