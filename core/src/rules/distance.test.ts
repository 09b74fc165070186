import { expect, test } from 'vitest';

import { distanceKm, nearestFirst } from './distance';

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
