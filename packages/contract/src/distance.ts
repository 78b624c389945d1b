import type { Position } from './places.ts';

const EARTH_RADIUS_KM = 6371.0088;
export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

const haversine = (degrees: number) => Math.sin(toRadians(degrees) / 2) ** 2;

/** In a straight line over the Earth's surface. */
export function distanceKm(from: Position, to: Position): number {
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const share = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, share)));
}

export const formatDistance = (km: number): string =>
  km < 0.1 ? 'under 100\u00a0m' : `${km.toFixed(1)}\u00a0km`;
