import { boxAround, centreOf, type Move } from '@minha-luz/core/map/camera';
import { gap, type Point } from '@minha-luz/core/map/projection';
import { type ReactNode, useEffect, useRef } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';

const TAP_SLOP = 8;
const WHEEL_PIXELS_TO_DOUBLE = 250;

interface GestureSurfaceProps {
  label: string;
  onMove: (move: Move) => void;
  onTap: (at: Point) => void;
  children: ReactNode;
}

interface Gesture {
  /** The surface's corner on the page. A touch's own location is unreliable once it slides off. */
  corner: Point;
  start: Point;
  fingers: Point[];
  isTap: boolean;
}

function fingersOf({ nativeEvent }: GestureResponderEvent, corner: Point): Point[] {
  return nativeEvent.touches.map(({ pageX, pageY }) => ({
    x: pageX - corner.x,
    y: pageY - corner.y,
  }));
}

function moveBetween(before: Point[], after: Point[]): Move {
  const spread = ([first, second]: Point[]): number =>
    first && second ? Math.max(1, gap(first, second)) : 1;
  return {
    from: centreOf(boxAround(before)),
    to: centreOf(boxAround(after)),
    zoom: spread(after) / spread(before),
  };
}

/** A browser would scroll or zoom the page, and React's own wheel event cannot stop it. */
function takeOverFromBrowser(element: HTMLElement, onMove: (move: Move) => void): () => void {
  const zoom = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    const at = { x: event.clientX - left, y: event.clientY - top };
    onMove({ from: at, to: at, zoom: 2 ** (-event.deltaY / WHEEL_PIXELS_TO_DOUBLE) });
  };
  Object.assign(element.style, { touchAction: 'none', userSelect: 'none', cursor: 'grab' });
  element.addEventListener('wheel', zoom, { passive: false });
  return () => element.removeEventListener('wheel', zoom);
}

/** Turns drags, pinches, the mouse wheel and taps into moves of the picture that it holds. */
export function GestureSurface({ label, onMove, onTap, children }: GestureSurfaceProps): ReactNode {
  const surface = useRef<View>(null);
  const gesture = useRef<Gesture>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    return takeOverFromBrowser(surface.current as unknown as HTMLElement, onMove);
  }, [onMove]);

  const begin = (event: GestureResponderEvent): void => {
    const { pageX, pageY, locationX: x, locationY: y } = event.nativeEvent;
    const corner = { x: pageX - x, y: pageY - y };
    gesture.current = { corner, start: { x, y }, fingers: fingersOf(event, corner), isTap: true };
  };

  const follow = (event: GestureResponderEvent): void => {
    if (!gesture.current) return;
    const { corner, start, fingers: before } = gesture.current;
    const fingers = fingersOf(event, corner);
    if (gesture.current.isTap && fingers.every((finger) => gap(finger, start) < TAP_SLOP)) return;
    // A finger that lands or lifts shifts the midpoint, which is no move of the map.
    if (fingers.length === before.length) onMove(moveBetween(before, fingers));
    gesture.current = { corner, start, fingers, isTap: false };
  };

  const end = (): void => {
    if (gesture.current?.isTap) onTap(gesture.current.start);
  };

  return (
    <View
      ref={surface}
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderStart={follow}
      onResponderMove={follow}
      onResponderRelease={end}
    >
      <View aria-hidden style={styles.picture}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
