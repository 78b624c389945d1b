import { distanceKm, type Position, toRadians } from '@ar-clothing/contract';

/** An address typed without a position has no `destination`; the partner is then the centre. */
export type Trip = { partner: Position; destination: Position | null };

/** Degrees east from one longitude to another, the short way round. */
const eastward = (from: number, to: number) => ((to - from + 540) % 360) - 180;

const MARGIN = 1.8;
const MIN_SPAN_DEGREES = 0.005;

/** The part of a map that shows both ends of a trip, with room around them. */
export function tripRegion(trip: Trip) {
  const { partner } = trip;
  const destination = trip.destination ?? partner;
  const north = partner.lat - destination.lat;
  const east = eastward(destination.lng, partner.lng);
  const span = (degrees: number, max: number) =>
    Math.min(max, Math.max(MIN_SPAN_DEGREES, Math.abs(degrees) * MARGIN));
  return {
    latitude: destination.lat + north / 2,
    longitude: eastward(0, destination.lng + east / 2),
    latitudeDelta: span(north, 180),
    longitudeDelta: span(east, 360),
  };
}

/** From this distance on, the two pins of a sketch are as far apart as they go. */
const FULL_SPREAD_KM = 3;

/**
 * Where a sketch puts the partner, from its centre and with north up; the destination lies
 * opposite. The direction is true, and the pins close in as the partner does.
 */
export function sketchOffset(trip: Trip, reach: { x: number; y: number; min: number }) {
  const { partner, destination } = trip;
  if (!destination) return { x: 0, y: 0 };
  const east = eastward(destination.lng, partner.lng) * Math.cos(toRadians(destination.lat));
  const angle = Math.atan2(destination.lat - partner.lat, east);
  const [x, y] = [Math.cos(angle), Math.sin(angle)];
  const longest = Math.min(reach.x / Math.abs(x), reach.y / Math.abs(y));
  const spread = Math.sqrt(Math.min(1, distanceKm(partner, destination) / FULL_SPREAD_KM));
  const length = reach.min + (longest - reach.min) * spread;
  return { x: x * length, y: y * length };
}
