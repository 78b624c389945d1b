import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';

const MAX_SHOWN = 99;

export function InboxBell({ unread, onPress }: { unread: number; onPress: () => void }) {
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
        onPress={onPress}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="badge" color="card" maxFontSizeMultiplier={1.2} numberOfLines={1}>
            {unread > MAX_SHOWN ? `${MAX_SHOWN}+` : unread}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: space.xs,
    right: 2,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
