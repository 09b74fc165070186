import type { Coordinates } from '../profile';

const EARTH_RADIUS_KM = 6371;

export function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** In a straight line, by the haversine formula. */
export function distanceKm(from: Coordinates, to: Coordinates): number {
  const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;
  const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const arc = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(arc)));
}

export function nearestFirst<Place extends Coordinates>(
  places: readonly Place[],
  origin: Coordinates,
): Place[] {
  return [...places].sort((a, b) => distanceKm(origin, a) - distanceKm(origin, b));
}
