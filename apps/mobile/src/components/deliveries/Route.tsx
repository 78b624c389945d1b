import { type Delivery, formatDistance, type Stop } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, type IconName, Text } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useCall } from '@/hooks/device/use-call';
import { addressLine } from '@/utils/placeForm';

type StopProps = { label: string; icon: IconName; stop: Stop; joined?: boolean };

function RouteStop({ label, icon, stop, joined }: StopProps) {
  const call = useCall();
  const { name, phone } = stop;
  const address = addressLine(stop);
  return (
    <View style={styles.stop}>
      <View style={styles.rail}>
        <View style={styles.disc}>
          <Icon name={icon} size={18} color="accent" />
        </View>
        {joined && <View style={styles.line} />}
      </View>
      <View style={[styles.words, joined && styles.aboveNext]}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="strong">{name ?? address}</Text>
        {!!name && <Text color="body">{address}</Text>}
        {!!phone && <Text color="body">{phone}</Text>}
      </View>
      {!!phone && (
        <IconButton
          icon="call-outline"
          color="accent"
          label={`Call ${name}`}
          onPress={() => call(phone)}
        />
      )}
    </View>
  );
}

/** Pickup above drop-off, each with as much as the partner may know of it. */
export function Route({ delivery: { pickup, dropoff, pickupDistanceKm } }: { delivery: Delivery }) {
  const away = pickupDistanceKm === null ? '' : ` · ${formatDistance(pickupDistanceKm)} from you`;
  return (
    <View>
      <RouteStop label={`Pickup${away}`} icon="storefront-outline" stop={pickup} joined />
      <RouteStop label="Drop-off" icon="home-outline" stop={dropoff} />
    </View>
  );
}

const DISC = 36;

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
  line: { flex: 1, width: 2, marginVertical: space.xs, backgroundColor: colors.accentSoft },
  words: { flex: 1 },
  aboveNext: { paddingBottom: space.lg },
});
