import { type Camera, toScreen } from '@minha-luz/core/map/camera';
import type { Point } from '@minha-luz/core/map/projection';
import { Fragment, type ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { useColours } from '../../ui/theme';
import { MapText } from './map-text';

export interface Pin {
  id: string;
  point: Point;
  /** Its place in the list beside the map. Without one, it marks where the customer is. */
  number?: number;
}

/** Pins keep their size at any zoom, and the first is drawn on top. */
export function Pins({ pins, camera }: { pins: readonly Pin[]; camera: Camera }): ReactNode {
  const colours = useColours();
  return [...pins].reverse().map(({ id, point, number }) => {
    const { x, y } = toScreen(camera, point);
    const look = number ? { r: 11, fill: colours.brand } : { r: 6, fill: colours.danger };
    return (
      <Fragment key={id}>
        <Circle cx={x} cy={y} stroke={colours.card} strokeWidth={2} {...look} />
        {number === undefined ? (
          <Circle cx={x} cy={y} r={18} fill={colours.danger} fillOpacity={0.2} />
        ) : (
          <MapText at={{ x, y: y + 4 }} fill={colours.onBrand}>
            {String(number)}
          </MapText>
        )}
      </Fragment>
    );
  });
}
