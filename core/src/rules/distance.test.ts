import fc from 'fast-check';
import { expect, test } from 'vitest';

import { distanceKm, nearestFirst } from './distance';

const SEEDED = { seed: 6371, numRuns: 100 };

const CURITIBA = { lat: -25.428, lng: -49.273 };
const LONDRINA = { lat: -23.31, lng: -51.163 };
const FOZ = { lat: -25.548, lng: -54.588 };

test('a distance follows the curve of the Earth', () => {
  expect(distanceKm(CURITIBA, CURITIBA)).toBe(0);
  expect(distanceKm({ lat: 0, lng: 0 }, { lat: 90, lng: 0 })).toBeCloseTo(10_007.5, 0);
  expect(distanceKm({ lat: -60, lng: 0 }, { lat: -60, lng: 1 })).toBeCloseTo(55.6, 1);
});

test('places come nearest first', () => {
  expect(nearestFirst([FOZ, CURITIBA, LONDRINA], CURITIBA)).toEqual([CURITIBA, LONDRINA, FOZ]);
});

const degrees = (limit) =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((thousandths) => thousandths / 1000);
const anyPlace = fc.record({ lat: degrees(90), lng: degrees(180) });

function inSpace({ lat, lng }) {
  const [north, east] = [lat, lng].map((angle) => (angle / 180) * Math.PI);
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

/** The straight line through the Earth, in radii. */
function tunnel(from, to) {
  const end = inSpace(to);
  return Math.hypot(...inSpace(from).map((start, axis) => start - end[axis]));
}

test('a distance is the arc over the tunnel between two places, and the same both ways', () => {
  const antipodes = [CURITIBA, { lat: 25.428, lng: 130.727 }];
  fc.assert(
    fc.property(anyPlace, anyPlace, (from, to) => {
      const km = distanceKm(from, to);
      expect(2 * Math.sin(km / 6371 / 2)).toBeCloseTo(tunnel(from, to), 9);
      expect(distanceKm(to, from)).toBeCloseTo(km, 6);
    }),
    { ...SEEDED, examples: [antipodes] },
  );
});

test('every place is listed, and none after one that is farther away', () => {
  fc.assert(
    fc.property(fc.array(anyPlace), anyPlace, (places, origin) => {
      const away = (place) => tunnel(origin, place).toFixed(9);
      const listed = nearestFirst(Object.freeze(places), origin);
      expect(listed.map(away)).toEqual(places.map(away).sort());
    }),
    SEEDED,
  );
});
