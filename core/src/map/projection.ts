import type { Coordinates } from '../profile';
import { radians } from '../rules/distance';

const KM_PER_DEGREE = 111.2;

export interface Point {
  x: number;
  y: number;
}

/** Gives a place's kilometres east and south of the centre. */
export type Project = (place: Coordinates) => Point;

/** A flat Earth is true enough over one distributor's area. */
export function projectionAround(centre: Coordinates): Project {
  const kmPerDegreeEast = KM_PER_DEGREE * Math.cos(radians(centre.lat));
  return ({ lat, lng }) => ({
    x: (lng - centre.lng) * kmPerDegreeEast,
    y: (centre.lat - lat) * KM_PER_DEGREE,
  });
}

export function gap(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function nearestWithin<Item extends { point: Point }>(
  items: readonly Item[],
  target: Point,
  reach: number,
): Item | undefined {
  return items
    .filter(({ point }) => gap(point, target) <= reach)
    .sort((a, b) => gap(a.point, target) - gap(b.point, target))[0];
}

/** By the even-odd rule, so a hole is outside and an island inside. */
export function encloses(rings: readonly Point[][], { x, y }: Point): boolean {
  const crossings = rings.flatMap((ring) =>
    ring.filter((from, index) => {
      const to = ring.at(index - 1) ?? from;
      const straddles = from.y > y !== to.y > y;
      return straddles && x < from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x);
    }),
  );
  return crossings.length % 2 === 1;
}
