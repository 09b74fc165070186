import type { Point } from './projection';

/** A map of municipalities has no streets, so closer views than these would show nothing. */
const MIN_FITTED_KM = 25;
const MAX_PIXELS_PER_KM = 60;

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Where on the screen the ground's zero falls, and the pixels to a kilometre. */
export interface Camera extends Point {
  scale: number;
}

/** What was under `from` on the screen goes to `to`, and grows around it by `zoom`. */
export interface Move {
  from: Point;
  to: Point;
  zoom: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function boxAround(points: readonly Point[]): Box {
  return points.reduce(
    (box, { x, y }) => ({
      left: Math.min(box.left, x),
      top: Math.min(box.top, y),
      right: Math.max(box.right, x),
      bottom: Math.max(box.bottom, y),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}

export function centreOf({ left, top, right, bottom }: Box): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function overlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function toScreen({ x, y, scale }: Camera, ground: Point): Point {
  return { x: x + ground.x * scale, y: y + ground.y * scale };
}

export function toGround({ x, y, scale }: Camera, screen: Point): Point {
  return { x: (screen.x - x) / scale, y: (screen.y - y) / scale };
}

function showing(ground: Point, screen: Point, scale: number): Camera {
  return { x: screen.x - ground.x * scale, y: screen.y - ground.y * scale, scale };
}

/** Shows all of that ground within that frame of the screen. */
export function fitCamera(ground: Box, frame: Box): Camera {
  const scale = Math.min(
    (frame.right - frame.left) / Math.max(MIN_FITTED_KM, ground.right - ground.left),
    (frame.bottom - frame.top) / Math.max(MIN_FITTED_KM, ground.bottom - ground.top),
  );
  return showing(centreOf(ground), centreOf(frame), scale);
}

/** The map cannot be lost: it never shrinks past the whole area, nor leaves the frame's centre. */
export function moveCamera(camera: Camera, move: Move, area: Box, frame: Box): Camera {
  const widest = Math.min(camera.scale, fitCamera(area, frame).scale);
  const scale = clamp(camera.scale * move.zoom, widest, MAX_PIXELS_PER_KM);
  const moved = showing(toGround(camera, move.from), move.to, scale);
  const { x, y } = toGround(moved, centreOf(frame));
  const kept = { x: clamp(x, area.left, area.right), y: clamp(y, area.top, area.bottom) };
  return showing(kept, centreOf(frame), scale);
}
