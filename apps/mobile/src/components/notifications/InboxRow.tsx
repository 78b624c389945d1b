import { MenuRow } from '@/components/ui';
import { useUnreadCount } from '@/hooks/notifications/use-notifications';

export function InboxRow({ onPress }: { onPress: () => void }) {
  const unread = useUnreadCount();
  return (
    <MenuRow
      icon="notifications-outline"
      label="Inbox"
      detail={unread > 0 ? `${unread} unread` : undefined}
      onPress={onPress}
    />
  );
}
