import type { Position } from '@ar-clothing/contract';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { settings } from '@/constants/settings';
import { type Trip, tripRegion } from '@/utils/tripLayout';
import { MapPin } from './MapPin';
import { TripSketch } from './TripSketch';

const CENTRE = { x: 0.5, y: 0.5 };
const toCoordinate = ({ lat, lng }: Position) => ({ latitude: lat, longitude: lng });

/** Follows the partner by itself and cannot be dragged, so the page around it still scrolls. */
export function TripMap(trip: Trip) {
  if (!settings.canShowMap) return <TripSketch {...trip} />;
  return (
    <MapView
      region={tripRegion(trip)}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      style={StyleSheet.absoluteFill}
    >
      {(['destination', 'partner'] as const).map(
        (end) =>
          trip[end] && (
            <Marker key={end} coordinate={toCoordinate(trip[end])} anchor={CENTRE}>
              <MapPin of={end} />
            </Marker>
          ),
      )}
    </MapView>
  );
}
