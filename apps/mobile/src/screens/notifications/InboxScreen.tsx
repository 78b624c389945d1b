import type { Notification } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Surface, Icon, IconButton, type IconName, PagedList, Screen, Text } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useInbox, useMarkAllRead, useUnreadCount } from '@/hooks/notifications/use-notifications';
import { useOpenNotification } from '@/navigation/use-open-notification';
import { formatMoment } from '@/utils/time';

const ICONS: Record<Notification['kind'], IconName> = {
  order_status: 'cube-outline',
  new_arrival: 'sparkles-outline',
  deal: 'pricetag-outline',
  listing: 'shirt-outline',
};

function Message({ message, onPress }: { message: Notification; onPress: () => void }) {
  const isUnread = message.readAt === null;
  return (
    <Surface onPress={onPress} style={styles.card}>
      <Icon name={ICONS[message.kind]} size={22} color={isUnread ? 'accent' : 'muted'} />
      <View style={styles.words}>
        <Text variant={isUnread ? 'strong' : 'label'} color={isUnread ? 'heading' : 'body'}>
          {message.title}
        </Text>
        <Text color="body">{message.body}</Text>
        <Text variant="caption" color="muted">
          {formatMoment(message.createdAt)}
        </Text>
      </View>
      {isUnread && <View role="img" aria-label="Unread" style={styles.dot} />}
    </Surface>
  );
}

export function InboxScreen() {
  const open = useOpenNotification();
  const markAllRead = useMarkAllRead();
  const hasUnread = useUnreadCount() > 0;
  return (
    <Screen
      title="Inbox"
      scroll={false}
      headerRight={
        hasUnread && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            disabled={markAllRead.isPending}
            onPress={markAllRead.mutate}
          />
        )
      }
    >
      <PagedList
        query={useInbox()}
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications yet',
          message: 'Updates appear here. Choose which ones you get in Profile.',
        }}
        renderItem={(message) => <Message message={message} onPress={() => open(message)} />}
      />
    </Screen>
  );
}

const DOT = 8;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
  dot: {
    width: DOT,
    height: DOT,
    marginTop: space.sm - 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
