import { useLingui } from '@lingui/react/macro';
import {
  type Box,
  type Camera,
  centreOf,
  clamp,
  fitCamera,
  type Move,
  moveCamera,
  toGround,
} from '@minha-luz/core/map/camera';
import type { Point } from '@minha-luz/core/map/projection';
import { Stack } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { IconButton } from '../../ui/button';
import { RADIUS, TOUCH_TARGET, useColours } from '../../ui/theme';
import { GestureSurface } from './gesture-surface';
import { Land, type Shades } from './land';
import { type Pin, Pins } from './pins';
import { TownNames } from './town-names';
import type { Area } from './use-area';

const SHARE_OF_WINDOW = 0.3;
const ZOOM_STEP = 2;
const BORDER_WIDTH = 0.35;

// From iOS 26 a drag anywhere goes back a screen. Over a map, only the edge should.
const EDGE_GOES_BACK = { fullScreenGestureEnabled: false };

interface AreaMapProps {
  label: string;
  area: Area;
  /** The ground to show at first, if not the whole area. */
  focus?: Box;
  shades?: Shades;
  pins?: readonly Pin[];
  /** The municipalities to name before any other. */
  namedIds: readonly string[];
  /** Gives the spot on the ground, and how far around it a fingertip reaches. */
  onTap: (point: Point, reachKm: number) => void;
}

function Viewport({
  width,
  height,
  ...map
}: AreaMapProps & { width: number; height: number }): ReactNode {
  const { label, area, focus, shades, pins = [], namedIds, onTap } = map;
  const { t } = useLingui();
  const colours = useColours();
  const margin = focus ? TOUCH_TARGET / 1.5 : 12;
  const frame = {
    left: margin,
    top: margin,
    right: width - TOUCH_TARGET - margin,
    bottom: height - margin,
  };
  const fitted = fitCamera(focus ?? area.box, frame);
  const [moved, setMoved] = useState<Camera>();
  const camera = moved ?? fitted;

  const move = (by: Move): void =>
    setMoved((last = fitted) => moveCamera(last, by, area.box, frame));
  const zoomBy = (zoom: number): void => move({ from: centreOf(frame), to: centreOf(frame), zoom });
  const tap = (at: Point): void => onTap(toGround(camera, at), TOUCH_TARGET / 2 / camera.scale);

  return (
    <>
      <GestureSurface label={label} onMove={move} onTap={tap}>
        <Svg width={width} height={height}>
          <G
            stroke={colours.outline}
            strokeWidth={BORDER_WIDTH / camera.scale}
            transform={[camera.scale, 0, 0, camera.scale, camera.x, camera.y]}
          >
            <Land towns={area.towns} shades={shades} />
          </G>
          <TownNames
            towns={area.towns}
            namedIds={namedIds}
            marks={pins.map(({ point }) => point)}
            camera={camera}
            frame={{ left: 0, top: 0, right: width - TOUCH_TARGET, bottom: height }}
          />
          <Pins pins={pins} camera={camera} />
        </Svg>
      </GestureSurface>
      <View style={[styles.buttons, { backgroundColor: colours.card }]}>
        <IconButton label={t`Zoom in`} icon={Plus} onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton label={t`Zoom out`} icon={Minus} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton label={t`Recentre the map`} icon={Scan} onPress={() => setMoved(undefined)} />
      </View>
    </>
  );
}

/** The service area in SVG, which needs no key, no tiles and no connection. */
export function AreaMap({ children, ...map }: AreaMapProps & { children?: ReactNode }): ReactNode {
  const [width, setWidth] = useState(0);
  const height = clamp(useWindowDimensions().height * SHARE_OF_WINDOW, 3 * TOUCH_TARGET, 400);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // In a browser a covered screen has no width, and its map should stay as it was left.
    if (layout.width > 0) setWidth(layout.width);
  };
  return (
    <View style={[styles.card, { backgroundColor: useColours().card }]}>
      <Stack.Screen options={EDGE_GOES_BACK} />
      <View testID="map" style={{ height }} onLayout={measure}>
        {width > 0 && (
          <Viewport key={JSON.stringify(map.focus)} {...map} width={width} height={height} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  buttons: { position: 'absolute', top: 0, right: 0, borderBottomLeftRadius: RADIUS.control },
});
