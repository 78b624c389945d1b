import { NOTIFICATION_KINDS, type NotificationKind, type Role } from '@ar-clothing/contract';
import { RowGroup, SwitchRow } from '@/components/ui';

const LABELS: Record<NotificationKind, string> = {
  order_status: 'Order updates',
  new_arrival: 'New arrivals',
  deal: 'Deals on your wishlist',
};

type Toggles = Record<NotificationKind, boolean>;
type Props = { role: Role; toggles: Toggles; onChange: (changed: Partial<Toggles>) => void };

export function NotificationToggles({ role, toggles, onChange }: Props) {
  const kinds = role === 'customer' ? NOTIFICATION_KINDS : (['order_status'] as const);
  return (
    <RowGroup title="Notify me about">
      {kinds.map((kind) => (
        <SwitchRow
          key={kind}
          label={LABELS[kind]}
          value={toggles[kind]}
          onChange={(on) => onChange({ [kind]: on })}
        />
      ))}
    </RowGroup>
  );
}
