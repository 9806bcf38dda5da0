import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { confined, worldPointAt, zoomedAt, type Camera, type Point, type Size } from './camera';

export type LiveCamera = Record<keyof Camera, SharedValue<number>>;

interface CameraControl {
  /** Follows the fingers, on the UI thread. */
  live: LiveCamera;
  /** Where it last came to rest. React draws only then. */
  settled: Camera;
  /** Where it last set out for. */
  goal: SharedValue<Camera>;
  isDragged: SharedValue<boolean>;
  glideTo: (camera: Camera) => void;
  panAndPinch: ComposedGesture;
  taps: ComposedGesture;
}

const GLIDE = { duration: 320, easing: Easing.out(Easing.cubic) };
/** A flick carries on for as far as it would go in this many seconds, which joins it to the glide. */
const COAST = 0.11;
const DOUBLE_TAP_MS = 220;

export function useCamera(
  first: Camera,
  view: Size,
  onTap: (worldPoint: Point, zoom: number) => void,
): CameraControl {
  const [settled, setSettled] = useState(first);
  const x = useSharedValue(first.x);
  const y = useSharedValue(first.y);
  const zoom = useSharedValue(first.zoom);
  const goal = useSharedValue(first);
  const glide = useSharedValue(0);
  const activeGestures = useSharedValue(0);
  const isDragged = useSharedValue(false);

  const moves = useMemo(() => {
    const current = (): Camera => {
      'worklet';
      return { x: x.get(), y: y.get(), zoom: zoom.get() };
    };
    const jumpTo = (camera: Camera): void => {
      'worklet';
      x.set(camera.x);
      y.set(camera.y);
      zoom.set(camera.zoom);
    };
    const glideTo = (camera: Camera): void => {
      'worklet';
      goal.set(camera);
      x.set(withTiming(camera.x, GLIDE));
      y.set(withTiming(camera.y, GLIDE));
      zoom.set(withTiming(camera.zoom, GLIDE));
      // A value that is already at its goal would report at once, so this one always moves.
      glide.set(
        withTiming(glide.get() + 1, GLIDE, (finished) => {
          if (!finished) return;
          isDragged.set(false);
          scheduleOnRN(setSettled, camera);
        }),
      );
    };
    return { current, jumpTo, glideTo, live: { x, y, zoom } };
  }, [x, y, zoom, goal, glide, isDragged]);

  const panAndPinch = useMemo(() => {
    const { current, jumpTo, glideTo, live } = moves;
    const grab = (): void => {
      'worklet';
      activeGestures.set(activeGestures.get() + 1);
      isDragged.set(true);
      for (const value of [live.x, live.y, live.zoom, glide]) cancelAnimation(value);
    };
    const moved = (right: number, down: number): Camera => {
      'worklet';
      const camera = current();
      return confined({ ...camera, x: camera.x + right, y: camera.y + down }, view);
    };
    const release = (velocityX: number, velocityY: number): void => {
      'worklet';
      activeGestures.set(activeGestures.get() - 1);
      if (activeGestures.get() === 0) glideTo(moved(velocityX * COAST, velocityY * COAST));
    };
    return Gesture.Simultaneous(
      Gesture.Pan()
        .averageTouches(true)
        .onStart(grab)
        .onChange(({ changeX, changeY }) => jumpTo(moved(changeX, changeY)))
        .onEnd(({ velocityX, velocityY }) => release(velocityX, velocityY)),
      Gesture.Pinch()
        .onStart(grab)
        .onChange(({ scaleChange, focalX, focalY }) =>
          jumpTo(zoomedAt(current(), scaleChange, { x: focalX, y: focalY }, view)),
        )
        .onEnd(() => release(0, 0)),
    );
  }, [moves, view, activeGestures, glide, isDragged]);

  const taps = useMemo(() => {
    const { current, glideTo } = moves;
    return Gesture.Exclusive(
      Gesture.Tap()
        .numberOfTaps(2)
        .maxDelay(DOUBLE_TAP_MS)
        .maxDistance(30)
        .onStart((tap) => glideTo(zoomedAt(current(), 2, tap, view))),
      Gesture.Tap()
        .maxDistance(10)
        .onStart((tap) => scheduleOnRN(onTap, worldPointAt(tap, current()), current().zoom)),
    );
  }, [moves, view, onTap]);

  return { live: moves.live, glideTo: moves.glideTo, settled, goal, isDragged, panAndPinch, taps };
}
