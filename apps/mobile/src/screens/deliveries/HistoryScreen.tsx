import { type Delivery, formatDistance, orderLabel } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { DeliveryChip } from '@/components/deliveries/DeliveryChip';
import { Surface, PagedList, Screen, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useDeliveryHistory } from '@/hooks/deliveries/use-deliveries';
import { useMoney } from '@/hooks/app/use-shop-config';
import { formatMoment } from '@/utils/time';

function EndedJob({ job }: { job: Delivery }) {
  const money = useMoney();
  const { orderId, status, pickup, dropoff, distanceKm, failReason, feeMinor, updatedAt } = job;
  return (
    <Surface style={styles.card}>
      <View style={styles.row}>
        <Text variant="strong">Order {orderLabel(orderId)}</Text>
        <DeliveryChip status={status} />
      </View>
      <Text color="body" numberOfLines={2}>
        {[pickup.name, dropoff.city].filter(Boolean).join(' to ')}
      </Text>
      {!!failReason && <Text color="muted">{failReason}</Text>}
      <View style={styles.row}>
        <Text variant="caption" color="muted">
          {formatMoment(updatedAt)}
          {distanceKm !== null && ` · ${formatDistance(distanceKm)}`}
        </Text>
        {status === 'delivered' && <Text variant="strong">{money(feeMinor)}</Text>}
      </View>
    </Surface>
  );
}

export function HistoryScreen() {
  return (
    <Screen title="History" scroll={false}>
      <PagedList
        query={useDeliveryHistory()}
        empty={{
          icon: 'time-outline',
          title: 'No deliveries yet',
          message: 'Finished jobs and their fees appear here.',
        }}
        renderItem={(job) => <EndedJob job={job} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
