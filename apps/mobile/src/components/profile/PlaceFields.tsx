import type { Position } from '@ar-clothing/contract';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Field, Notice } from '@/components/ui';
import { space } from '@/constants/theme';
import { useCurrentLocation } from '@/hooks/device/use-current-location';
import { useOpenSettings } from '@/hooks/device/use-system-settings';
import type { PlaceValues } from '@/utils/placeForm';
import { readPosition, writePosition } from '@/utils/readPosition';
import { PinPicker } from './PinPicker';

type Props = { besideCity?: ReactNode; locationHint: string };

/** Street, city and position, in a form whose values include `PlaceValues`. */
export function PlaceFields({ besideCity, locationHint }: Props) {
  const { values, setFieldValue } = useFormikContext<PlaceValues>();
  const openSettings = useOpenSettings();
  const place = (position: Position) => void setFieldValue('location', writePosition(position));
  const { locate, locating, status } = useCurrentLocation(place);
  return (
    <>
      <Field name="line1" label="Street address" autoComplete="street-address" />
      <View style={styles.pair}>
        <Field name="city" label="City" autoCapitalize="words" style={styles.half} />
        {besideCity && <View style={styles.half}>{besideCity}</View>}
      </View>
      <Button
        variant="outline"
        icon="locate-outline"
        label="Use my current location"
        busy={locating}
        onPress={locate}
      />
      {status === 'denied' && (
        <Notice tone="warning" message="Location access is off. Allow it, or paste a map link.">
          <Button variant="outline" label="Open settings" onPress={openSettings} />
        </Notice>
      )}
      {status === 'unavailable' && (
        <Notice
          tone="warning"
          message="Couldn't find your location. Try again, or paste a map link."
        />
      )}
      <PinPicker position={readPosition(values.location).position} onPick={place} />
      <Field
        name="location"
        label="Location"
        placeholder="Or paste a map link or coordinates"
        hint={locationHint}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
