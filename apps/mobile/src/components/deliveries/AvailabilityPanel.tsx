import { DELIVERY } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, RowGroup, SwitchRow } from '@/components/ui';
import { space } from '@/constants/theme';
import type { Availability } from '@/hooks/deliveries/use-availability';
import { useOnline } from '@/hooks/device/use-online';
import { useOpenSettings } from '@/hooks/device/use-system-settings';

const PROBLEMS = {
  denied:
    'Location access is off. It finds jobs near you and shows customers where their parcel is, so you cannot accept deliveries without it.',
  unavailable:
    "Couldn't find your location, so you cannot accept deliveries. Check that location services are on.",
};

function describe({ available, problem }: Availability, hasJob: boolean) {
  if (hasJob) return `${available ? 'Offers resume' : 'No offers'} after this delivery`;
  if (!available) return `Get offers within ${DELIVERY.radiusKm} km of you`;
  return problem ? 'Waiting for your location' : 'Your location is shared while the app is open';
}

type Props = { availability: Availability; hasJob: boolean };

export function AvailabilityPanel({ availability, hasJob }: Props) {
  const { available, isChanging, change, problem, retry, isRetrying } = availability;
  const online = useOnline();
  const openSettings = useOpenSettings();
  if (available === undefined) return null;
  return (
    <View style={styles.panel}>
      <RowGroup>
        <SwitchRow
          label="Available"
          detail={describe(availability, hasJob)}
          value={available}
          disabled={!online || isChanging}
          onChange={change}
        />
      </RowGroup>
      <Notice tone="warning" message={problem && PROBLEMS[problem]}>
        <View style={styles.actions}>
          <Button
            variant="outline"
            label="Try again"
            busy={isRetrying}
            onPress={retry}
            style={styles.action}
          />
          {problem === 'denied' && (
            <Button
              variant="outline"
              label="Open settings"
              onPress={openSettings}
              style={styles.action}
            />
          )}
        </View>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flex: 1 },
});
