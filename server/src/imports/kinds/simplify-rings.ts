type Point = [lng: number, lat: number];
export type Ring = Point[];

// Detail finer than this share of the whole map's width is dropped.
const DETAIL = 1 / 700;
const MIN_RING_POINTS = 4;

function distanceToSegment([x, y]: Point, [ax, ay]: Point, [bx, by]: Point): number {
  const [dx, dy] = [bx - ax, by - ay];
  const along = ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(x - ax - share * dx, y - ay - share * dy);
}

/** Douglas and Peucker's rule: which of the points between two kept ones must be kept too. */
function keptBetween(first: Point, points: Point[], last: Point, tolerance: number): Point[] {
  let farthest = { index: -1, distance: tolerance };
  for (const [index, point] of points.entries()) {
    const distance = distanceToSegment(point, first, last);
    if (distance > farthest.distance) farthest = { index, distance };
  }
  const kept = points[farthest.index];
  if (!kept) return [];
  return [
    ...keptBetween(first, points.slice(0, farthest.index), kept, tolerance),
    kept,
    ...keptBetween(kept, points.slice(farthest.index + 1), last, tolerance),
  ];
}

/** Where rings start, and where borders meet or part: the points whose neighbours differ by ring. */
function findJunctions(rings: Ring[]): Set<string> {
  const junctions = new Set<string>();
  const neighboursOf = new Map<string, string>();
  for (const ring of rings) {
    const keys = ring.map(String);
    for (const [index, key] of keys.entries()) {
      const neighbours = [keys[index - 1], keys[index + 1]].sort().join(' ');
      if (index === 0 || (neighboursOf.get(key) ?? neighbours) !== neighbours) junctions.add(key);
      neighboursOf.set(key, neighbours);
    }
  }
  return junctions;
}

function widthOf(rings: Ring[]): number {
  const longitudes = rings.flat().map(([lng]) => lng);
  return longitudes.reduce((a, b) => Math.max(a, b)) - longitudes.reduce((a, b) => Math.min(a, b));
}

/**
 * Simplifies closed rings from junction to junction, so that two neighbours keep the same points
 * of their border and the map shows no gaps. An island too small to see comes back as no ring.
 */
export function createSimplifier(allRings: Ring[]): (ring: Ring) => Ring[] {
  const junctions = findJunctions(allRings);
  const tolerance = widthOf(allRings) * DETAIL;
  const rounded = (degrees: number): number => Number(degrees.toFixed(4));

  return (ring) => {
    const kept: Ring = [];
    const passed: Point[] = [];
    for (const point of ring) {
      if (!junctions.has(String(point))) passed.push(point);
      else
        kept.push(...keptBetween(kept.at(-1) ?? point, passed.splice(0), point, tolerance), point);
    }
    if (kept.length < MIN_RING_POINTS) return [];
    return [kept.map(([lng, lat]): Point => [rounded(lng), rounded(lat)])];
  };
}
