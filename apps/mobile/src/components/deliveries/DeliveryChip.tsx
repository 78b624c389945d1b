import type { DeliveryStatus } from '@ar-clothing/contract';
import { StatusChip } from '@/components/ui';
import type { Tone } from '@/constants/theme';

const CHIPS: Record<DeliveryStatus, { label: string; tone: Tone }> = {
  offered: { label: 'Offered', tone: 'warning' },
  assigned: { label: 'To pick up', tone: 'info' },
  picked_up: { label: 'On the way', tone: 'info' },
  delivered: { label: 'Delivered', tone: 'success' },
  failed: { label: 'Not delivered', tone: 'danger' },
};

export const DeliveryChip = ({ status }: { status: DeliveryStatus }) => (
  <StatusChip {...CHIPS[status]} />
);
