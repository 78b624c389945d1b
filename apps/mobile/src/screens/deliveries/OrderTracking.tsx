import {
  type Delivery,
  distanceKm,
  formatDistance,
  type Order,
  type Position,
  positionOf,
  UNDER_WAY_STATUSES,
} from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Button, Surface, Notice, Skeleton, Text } from '@/components/ui';
import { radius } from '@/constants/theme';
import { useOrderDelivery } from '@/hooks/deliveries/use-deliveries';
import { messageOf } from '@/utils/errors';
import { formatMoment } from '@/utils/time';
import { CodeBoxes } from '@/components/deliveries/CodeBoxes';
import { TripMap } from '@/components/deliveries/TripMap';

type TripProps = { delivery: Delivery; destination: Position | null };

function LastPosition({ delivery, destination }: TripProps) {
  const { lastLat, lastLng, lastSeenAt } = delivery;
  if (lastLat === null || lastLng === null || lastSeenAt === null) {
    return <Text color="body">Your delivery partner has not shared a location yet.</Text>;
  }
  const partner = { lat: lastLat, lng: lastLng };
  return (
    <>
      <View accessible role="img" aria-label="Map of your delivery" style={styles.map}>
        <TripMap partner={partner} destination={destination} />
      </View>
      <View>
        <Text variant="strong">
          {destination
            ? `Your parcel is ${formatDistance(distanceKm(partner, destination))} away`
            : 'Your parcel is with your delivery partner'}
        </Text>
        <Text color="muted">Last seen: {formatMoment(lastSeenAt)}</Text>
      </View>
    </>
  );
}

function CodeCard({ code }: { code: string }) {
  return (
    <Surface title="Delivery code">
      <View accessible role="img" aria-label={`Delivery code ${[...code].join(' ')}`}>
        <CodeBoxes digits={code} />
      </View>
      <Text color="body" centered>
        Give it only once you have your parcel.
      </Text>
    </Surface>
  );
}

/** The customer's code and, while the parcel is out, where it is. Draws nothing for a retailer. */
export function OrderTracking({ order }: { order: Order }) {
  const { status, deliveryCode, addressSnapshot } = order;
  const { data: delivery, error, refetch } = useOrderDelivery(order);
  if (!deliveryCode || !UNDER_WAY_STATUSES.includes(status)) return null;

  if (delivery?.status === 'failed') {
    return (
      <Notice
        tone="warning"
        message={
          status === 'ready'
            ? 'Your delivery partner had to drop out. Our team will find another, or refund you.'
            : 'Your parcel could not be delivered. Our team will cancel the order and refund you.'
        }
      />
    );
  }
  return (
    <>
      {status === 'picked_up' && addressSnapshot && (
        <Surface title="On its way">
          {delivery ? (
            <LastPosition delivery={delivery} destination={positionOf(addressSnapshot)} />
          ) : error ? (
            <Notice message={messageOf(error)}>
              <Button variant="outline" label="Retry" onPress={() => void refetch()} />
            </Notice>
          ) : (
            <Skeleton style={styles.map} />
          )}
        </Surface>
      )}
      <CodeCard code={deliveryCode} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, overflow: 'hidden', borderRadius: radius.photo },
});
