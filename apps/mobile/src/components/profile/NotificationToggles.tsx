import { NOTIFICATION_KINDS, type NotificationKind, type User } from '@ar-clothing/contract';
import { RowGroup, SwitchRow } from '@/components/ui';
import { useNotificationToggles } from '@/hooks/profile/use-profile';

const LABELS: Record<NotificationKind, string> = {
  order_status: 'Order updates',
  new_arrival: 'New arrivals',
  deal: 'Deals on your wishlist',
};

export function NotificationToggles({ user }: { user: User }) {
  const { toggles, change } = useNotificationToggles(user.notifications);
  const kinds = user.role === 'customer' ? NOTIFICATION_KINDS : (['order_status'] as const);
  return (
    <RowGroup title="Notify me about">
      {kinds.map((kind) => (
        <SwitchRow
          key={kind}
          label={LABELS[kind]}
          value={toggles[kind]}
          onChange={(on) => change({ [kind]: on })}
        />
      ))}
    </RowGroup>
  );
}
