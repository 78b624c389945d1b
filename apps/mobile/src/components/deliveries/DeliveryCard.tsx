import { type Delivery, formatDistance, orderLabel } from '@ar-clothing/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountRow, Surface, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { DeliveryChip } from './DeliveryChip';
import { Route } from './Route';

type Props = { delivery: Delivery; fee: string; children?: ReactNode };

/** An offer or an active job. */
export function DeliveryCard({ delivery, fee, children }: Props) {
  return (
    <Surface>
      <View style={styles.head}>
        <Text role="heading" variant="heading" color="heading">
          Order {orderLabel(delivery.orderId)}
        </Text>
        <DeliveryChip status={delivery.status} />
      </View>
      <Route delivery={delivery} />
      <View style={styles.figures}>
        {delivery.distanceKm !== null && (
          <AmountRow label="Distance" amount={formatDistance(delivery.distanceKm)} />
        )}
        <AmountRow total label="Your fee" amount={fee} />
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  figures: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.track },
});
