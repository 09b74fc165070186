import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useProfile } from '../runtime/runtime';

/** The distributor's mark, as a glyph for `Icon`. */
export function Logo({ size, color }: { size?: number; color?: string }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={useProfile().logoPath} fill={color} />
    </Svg>
  );
}
