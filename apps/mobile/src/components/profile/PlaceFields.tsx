import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, Field, Notice } from '@/components/ui';
import { space } from '@/constants/theme';
import { useCurrentLocation } from '@/hooks/device/use-current-location';
import { useOpenSettings } from '@/hooks/device/use-system-settings';
import type { PlaceValues } from '@/utils/placeForm';

// The decimal pad of iOS has no minus sign.
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

/** Street, city and position, in a form whose values include `PlaceValues`. */
export function PlaceFields({ besideCity }: { besideCity?: ReactNode }) {
  const { setValues } = useFormikContext<PlaceValues>();
  const openSettings = useOpenSettings();
  const { locate, locating, status } = useCurrentLocation(({ lat, lng }) =>
    setValues((values) => ({ ...values, lat: lat.toFixed(6), lng: lng.toFixed(6) })),
  );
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
        <Notice tone="warning" message="Location access is off. Allow it, or type the coordinates.">
          <Button variant="outline" label="Open settings" onPress={openSettings} />
        </Notice>
      )}
      {status === 'unavailable' && (
        <Notice
          tone="warning"
          message="Couldn't find your location. Try again, or type the coordinates."
        />
      )}
      <View style={styles.pair}>
        <Field name="lat" label="Latitude" keyboardType={SIGNED_KEYPAD} style={styles.half} />
        <Field name="lng" label="Longitude" keyboardType={SIGNED_KEYPAD} style={styles.half} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
