import type { Point } from '@minha-luz/core/map/projection';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Text as SvgText, type TextProps } from 'react-native-svg';

/** SVG text in the system's font, which in a browser it does not inherit. */
export function MapText({ at, ...props }: TextProps & { at: Point }): ReactNode {
  return (
    <SvgText
      transform={[1, 0, 0, 1, at.x, at.y]}
      fontFamily={Platform.select({ web: '-apple-system, "Segoe UI", Roboto, sans-serif' })}
      fontSize={12}
      fontWeight="600"
      textAnchor="middle"
      {...props}
    />
  );
}
