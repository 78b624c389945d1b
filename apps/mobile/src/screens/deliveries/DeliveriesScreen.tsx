import { DELIVERY } from '@ar-clothing/contract';
import { StyleSheet } from 'react-native';
import { AvailabilityPanel } from '@/components/deliveries/AvailabilityPanel';
import { DeliveryCard } from '@/components/deliveries/DeliveryCard';
import { JobActions } from './JobActions';
import { OfferCard } from './OfferCard';
import { type BlankStateProps, PagedList, Screen, Skeleton, Text } from '@/components/ui';
import { radius } from '@/constants/theme';
import { useMoney } from '@/hooks/app/use-shop-config';
import { useAvailability } from '@/hooks/deliveries/use-availability';
import { useCurrentDeliveries } from '@/hooks/deliveries/use-deliveries';

const WAITING: BlankStateProps = {
  icon: 'bicycle-outline',
  title: 'No offers yet',
  message: `Keep the app open. Parcels within ${DELIVERY.radiusKm} km appear here when they are ready.`,
};

const OFF_DUTY: BlankStateProps = {
  icon: 'moon-outline',
  title: 'You are off duty',
  message: 'Use the switch above to start.',
};

export function DeliveriesScreen() {
  const { query, job, lockEndsAt } = useCurrentDeliveries();
  const availability = useAvailability();
  const money = useMoney();
  const data = availability.available === undefined ? undefined : query.data;
  const refetch = () => Promise.all([query.refetch(), availability.refresh()]);
  return (
    <Screen
      title="Deliveries"
      scroll={false}
      footer={job && <JobActions key={job.id} job={job} lockEndsAt={lockEndsAt} />}
    >
      <PagedList
        query={{ data, error: query.error ?? availability.error, refetch }}
        skeleton={<Skeleton style={styles.skeleton} />}
        header={<AvailabilityPanel availability={availability} hasJob={job !== undefined} />}
        empty={availability.available ? WAITING : OFF_DUTY}
        renderItem={(delivery) =>
          delivery.status === 'offered' ? (
            <OfferCard
              offer={delivery}
              fee={money(delivery.feeMinor)}
              needsLocation={!!availability.problem}
            />
          ) : (
            <DeliveryCard delivery={delivery} fee={money(delivery.feeMinor)}>
              <Text variant="caption" color="muted">
                Keep the app open. After pickup, the customer sees where you are.
              </Text>
            </DeliveryCard>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 312, borderRadius: radius.md } });
