import type { ReactNode } from 'react';
import { InboxBell } from '@/components/notifications/InboxBell';
import { TabHeaderCorner } from '@/components/ui';
import { useUnreadCount } from '@/hooks/notifications/use-notifications';
import { BottomTab, useTabOptions } from './navigators';
import { useAppNavigation } from './routes';

function InboxEntry() {
  const navigation = useAppNavigation();
  return <InboxBell unread={useUnreadCount()} onPress={() => navigation.navigate('Inbox')} />;
}

const corner = <InboxEntry />;

/** A role's tabs, each with the inbox in its header. */
export function RoleTabs({ children }: { children: ReactNode }) {
  return (
    <TabHeaderCorner value={corner}>
      <BottomTab.Navigator screenOptions={useTabOptions()}>{children}</BottomTab.Navigator>
    </TabHeaderCorner>
  );
}
