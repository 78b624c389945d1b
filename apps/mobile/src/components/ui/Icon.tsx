import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { colors } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; color?: keyof typeof colors };

/** Always decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
