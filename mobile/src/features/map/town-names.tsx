import { type Box, type Camera, overlap, toScreen } from '@minha-luz/core/map/camera';
import type { Point } from '@minha-luz/core/map/projection';
import { Fragment, type ReactNode } from 'react';

import { useColours } from '../../ui/theme';
import { MapText } from './map-text';
import type { Town } from './use-area';

const MAX_NAMES = { far: 4, near: 12 };
const LETTER_WIDTH = 7;
const CLEARANCE = 11;
const LINE_HEIGHT = 16;

// Where a name's top may be, measured down from its town.
const ON = -LINE_HEIGHT / 2;
const UNDER = CLEARANCE + 2;
const OVER = -UNDER - LINE_HEIGHT;

/** From this many pixels to a kilometre there is room to name any municipality. */
const NEAR_FROM_SCALE = 2.5;

interface TownNamesProps {
  towns: readonly Town[];
  /** The municipalities that matter, most of all the first. */
  namedIds: readonly string[];
  /** What no name may cover, on the ground. */
  marks: readonly Point[];
  camera: Camera;
  frame: Box;
}

function placeNames({ towns, namedIds, marks, camera, frame }: TownNamesProps): (Town & Point)[] {
  const byId = new Map(towns.map((town) => [town.id, town]));
  const near = camera.scale >= NEAR_FROM_SCALE;
  const others = near ? towns : [];
  const taken = marks.map((mark) => {
    const { x, y } = toScreen(camera, mark);
    return { left: x - CLEARANCE, right: x + CLEARANCE, top: y - CLEARANCE, bottom: y + CLEARANCE };
  });
  const isFree = (box: Box): boolean =>
    box.left > frame.left &&
    box.right < frame.right &&
    box.top > frame.top &&
    box.bottom < frame.bottom &&
    !taken.some((other) => overlap(box, other));

  const placed = [];
  for (const town of new Set([...namedIds.flatMap((id) => byId.get(id) ?? []), ...others])) {
    const { x, y } = toScreen(camera, town.point);
    const half = (town.name.length * LETTER_WIDTH) / 2;
    const box = (near ? [ON, UNDER, OVER] : [UNDER, OVER])
      .map((offset) => y + offset)
      .map((top) => ({ left: x - half, right: x + half, top, bottom: top + LINE_HEIGHT }))
      .find(isFree);
    if (!box) continue;
    taken.push(box);
    placed.push({ ...town, x, y: box.top + CLEARANCE });
    if (placed.length === (near ? MAX_NAMES.near : MAX_NAMES.far)) break;
  }
  return placed;
}

/** Names that touch neither each other nor a pin. From afar they are few, and hide no town. */
export function TownNames(props: TownNamesProps): ReactNode {
  const colours = useColours();
  return placeNames(props).map(({ id, name, x, y }) => (
    <Fragment key={id}>
      <MapText at={{ x, y }} stroke={colours.card} strokeWidth={3} strokeLinejoin="round">
        {name}
      </MapText>
      <MapText at={{ x, y }} fill={colours.text}>
        {name}
      </MapText>
    </Fragment>
  ));
}
