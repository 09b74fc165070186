import { expect, test } from 'vitest';

import { distanceKm } from '../rules/distance';
import { fitCamera, moveCamera, toGround, toScreen } from './camera';
import { encloses, gap, projectionAround } from './projection';

const AREA = { left: 0, top: 0, right: 600, bottom: 400 };
const FRAME = { left: 0, top: 0, right: 300, bottom: 300 };
const MIDDLE = { x: 150, y: 150 };
const WHOLE = fitCamera(AREA, FRAME);

const square = (from: number, to: number) => [
  { x: from, y: from },
  { x: to, y: from },
  { x: to, y: to },
  { x: from, y: to },
];

test('north is up, and distances on the map are true within 1%', () => {
  const curitiba = { lat: -25.428, lng: -49.273 };
  const londrina = { lat: -23.31, lng: -51.163 };
  const [here, there] = [curitiba, londrina].map(projectionAround(curitiba));
  expect([Math.sign(there.x), Math.sign(there.y)]).toEqual([-1, -1]);
  expect(Math.abs(gap(here, there) / distanceKm(curitiba, londrina) - 1)).toBeLessThan(0.01);
});

test('the whole area fits the frame, and one place is shown with its surroundings', () => {
  expect(toScreen(WHOLE, { x: 600, y: 400 })).toEqual({ x: 300, y: 250 });
  expect(fitCamera({ left: 5, top: 5, right: 5, bottom: 5 }, FRAME).scale).toBe(12);
});

test('a pinch keeps the same ground under the fingers', () => {
  const move = { from: { x: 100, y: 120 }, to: { x: 130, y: 110 }, zoom: 4 };
  const camera = moveCamera(WHOLE, move, AREA, FRAME);
  expect(camera.scale).toBe(2);
  expect(toGround(camera, move.to)).toEqual(toGround(WHOLE, move.from));
});

test('the map cannot be dragged or shrunk out of sight', () => {
  const move = { from: MIDDLE, to: { x: 9000, y: 150 }, zoom: 0.01 };
  const camera = moveCamera(WHOLE, move, AREA, FRAME);
  expect(camera.scale).toBe(WHOLE.scale);
  expect(toGround(camera, MIDDLE)).toEqual({ x: 0, y: 200 });
});

test('a tap on an island is inside, and one in a hole is not', () => {
  const rings = [square(0, 10), square(4, 6), square(20, 22)];
  const inside = [2, 5, 15, 21].map((at) => encloses(rings, { x: at, y: at }));
  expect(inside).toEqual([true, false, false, true]);
});
