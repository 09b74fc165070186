import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { keysOf } from '../device/keyboard';
import { TOUCH_TARGET } from './theme';

type TappableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of all that can be tapped: large enough for a thumb, and it shows the press. */
export function Tappable({ role = 'button', style, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role={role}
      {...keysOf(role)}
      style={({ pressed }) => [
        {
          minHeight: TOUCH_TARGET,
          minWidth: TOUCH_TARGET,
          opacity: props.disabled ? 0.5 : pressed ? 0.7 : 1,
        },
        style,
      ]}
      {...props}
    />
  );
}
