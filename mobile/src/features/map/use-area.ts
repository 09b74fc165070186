import { type Box, boxAround, centreOf } from '@minha-luz/core/map/camera';
import { type Point, type Project, projectionAround } from '@minha-luz/core/map/projection';
import type { Boundary } from '@minha-luz/core/api/reference-data';
import type { Municipality } from '@minha-luz/core/profile';
import { useMemo } from 'react';

import { useBoundaries } from '../../api/map';
import { useProfile } from '../../runtime/runtime';

/** A municipality on the map's ground. */
export interface Town {
  id: string;
  name: string;
  point: Point;
  /** Empty where its outline is not known. */
  rings: Point[][];
}

/** The service area, flattened to kilometres. */
export interface Area {
  towns: Town[];
  box: Box;
  project: Project;
  credit: string;
}

function flatten(municipalities: Municipality[], boundaries: Boundary[]): Omit<Area, 'credit'> {
  const middle = centreOf(boxAround(municipalities.map(({ lat, lng }) => ({ x: lng, y: lat }))));
  const project = projectionAround({ lat: middle.y, lng: middle.x });
  const ringsOf = new Map(boundaries.map(({ municipalityId, rings }) => [municipalityId, rings]));
  const towns = municipalities.map(({ id, name, ...seat }) => ({
    id,
    name,
    point: project(seat),
    rings: (ringsOf.get(id) ?? []).map((ring) => ring.map(([lng, lat]) => project({ lat, lng }))),
  }));
  const box = boxAround(towns.flatMap(({ point, rings }) => [point, ...rings.flat()]));
  return { towns, box, project };
}

export function useArea(): Area {
  const { municipalities, dataCredit } = useProfile();
  const { boundaries, credits } = useBoundaries();
  return useMemo(
    () => ({ ...flatten(municipalities, boundaries), credit: [dataCredit, ...credits].join(' ') }),
    [municipalities, boundaries, dataCredit, credits],
  );
}
