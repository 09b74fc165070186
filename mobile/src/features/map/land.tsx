import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useColours } from '../../ui/theme';
import type { Town } from './use-area';

const DOT_KM = 3;
const SHADED_DOT_KM = 8;

/** The colours of the municipalities that stand out, by id. */
export type Shades = ReadonlyMap<string, string>;

/** A municipality's outline, or a dot on its seat where that is not known. */
function shapeOf({ rings, point }: Town, radius: number): string {
  if (rings.length === 0) {
    const halfTurn = (across: number): string => `a${radius},${radius} 0 1 0 ${across},0`;
    return `M${point.x - radius},${point.y}${halfTurn(2 * radius)}${halfTurn(-2 * radius)}Z`;
  }
  return rings
    .map((ring) => `M${ring.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`).join('L')}Z`)
    .join('');
}

interface LandProps {
  towns: readonly Town[];
  shades?: Shades;
}

/** One path for each colour, not for each municipality, and none is rebuilt while the map moves. */
export const Land = memo(function Land({ towns, shades }: LandProps): ReactNode {
  const colours = useColours();
  const outlined = towns.some(({ rings }) => rings.length > 0);
  return [undefined, ...[...new Set(shades?.values())].reverse()].map((shade) => (
    <Path
      key={shade ?? 'plain'}
      d={towns
        .filter(({ id }) => shades?.get(id) === shade)
        .map((town) => shapeOf(town, shade ? SHADED_DOT_KM : DOT_KM))
        .join('')}
      fill={shade ?? colours.mutedTint}
      fillRule={outlined ? 'evenodd' : 'nonzero'}
    />
  ));
});
