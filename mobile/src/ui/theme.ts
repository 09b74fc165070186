import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useDarkMode, useProfile } from '../runtime/runtime';

const LIGHT = {
  background: '#F4F6F3',
  card: '#FFFFFF',
  text: '#14201B',
  muted: '#55615C',
  mutedTint: '#E9EDEA',
  line: '#E1E6E2',
  outline: '#7C8882',
  onBrand: '#FFFFFF',
  danger: '#A3231A',
  dangerTint: '#FDE8E5',
  warning: '#7A5200',
  warningTint: '#FFF1CC',
  scrim: '#0B100E99',
};

const DARK: typeof LIGHT = {
  background: '#0B100E',
  card: '#171F1B',
  text: '#EEF3F0',
  muted: '#A3B0AA',
  mutedTint: '#242E29',
  line: '#2A342F',
  outline: '#73807A',
  onBrand: '#0B100E',
  danger: '#FFB4AB',
  dangerTint: '#3B1512',
  warning: '#FFCC5C',
  warningTint: '#3A2C08',
  scrim: '#000000B3',
};

export type Colours = typeof LIGHT & Record<'brand' | 'brandTint' | 'banner' | 'onBanner', string>;

/** A colour that carries meaning, and has a tint to stand on. */
export type Tone = 'brand' | 'danger' | 'warning' | 'muted';

export const RADIUS = { control: 12, card: 16 };
export const TOUCH_TARGET = 48;
export const COLUMN_WIDTH = 640;

const WIDE_FROM = 900;

export function useColours(): Colours {
  const { light, dark } = useProfile().colours;
  const darkMode = useDarkMode();
  return useMemo(
    () =>
      darkMode
        ? { ...DARK, ...dark, banner: dark.brandTint, onBanner: DARK.text }
        : { ...LIGHT, ...light, banner: light.brand, onBanner: LIGHT.onBrand },
    [darkMode, light, dark],
  );
}

export function useTone(tone: Tone): { colour: string; tint: string } {
  const colours = useColours();
  return { colour: colours[tone], tint: colours[`${tone}Tint`] };
}

/** Whether there is room for navigation beside the column. */
export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
