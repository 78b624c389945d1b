import type { Position } from '@ar-clothing/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { Button } from '@/components/ui';
import { settings } from '@/constants/settings';

const STREETS = { latitudeDelta: 0.01, longitudeDelta: 0.01 };

type Props = { position?: Position; onPick: (position: Position) => void };

/** A map on which a tap sets the pin. It opens on request, since it takes the page's drags. */
export function PinPicker({ position, onPick }: Props) {
  const [isOpen, setOpen] = useState(false);
  if (!settings.canShowMap) return null;
  const pin = position && { latitude: position.lat, longitude: position.lng };
  return (
    <>
      <Button
        variant="outline"
        icon="map-outline"
        label={isOpen ? 'Close the map' : 'Tap the spot on a map'}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <MapView
          testID="pin-map"
          initialRegion={pin && { ...pin, ...STREETS }}
          toolbarEnabled={false}
          onPress={({ nativeEvent: { coordinate } }) =>
            onPick({ lat: coordinate.latitude, lng: coordinate.longitude })
          }
          style={styles.map}
        >
          {pin && <Marker coordinate={pin} />}
        </MapView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 280 } });
