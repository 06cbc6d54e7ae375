import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

import {
  MAX_SCALE,
  MIN_SCALE,
  panLimits,
  WHOLE_DIAGRAM,
  type Camera,
  type Framing,
  type Point,
} from './framing';

const MIDDLE: Point = { x: 0, y: 0 };
const GLIDE = { duration: motion.long, easing: Easing.bezier(...motion.curve) };
/** Further than this, two quick touches are two flicks and not a double tap. */
const TAP_DISTANCE = 24;

export interface CameraControls {
  camera: DerivedValue<Camera>;
  gesture: ComposedGesture;
  zoomBy(factor: number): void;
  reset(): void;
}

/** Zooms so that what is at `focus` stays there, as far as the limits allow. */
function zoomed(framing: Framing, from: Camera, to: number, focus: Point): Camera {
  'worklet';
  const scale = clamp(to, MIN_SCALE, MAX_SCALE);
  const limits = panLimits(framing, scale);
  return {
    scale,
    x: clamp(focus.x - ((focus.x - from.x) * scale) / from.scale, limits.x[0], limits.x[1]),
    y: clamp(focus.y - ((focus.y - from.y) * scale) / from.scale, limits.y[0], limits.y[1]),
  };
}

/** Pinch, pan, fling and double tap, all on the UI thread. */
export function useCamera(framing: Framing): CameraControls {
  const scale = useSharedValue(MIN_SCALE);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const focus = useSharedValue(MIDDLE);
  /** Where a glide will end, so that quick presses of a button add up. */
  const goal = useSharedValue(MIN_SCALE);
  const camera = useDerivedValue(() => ({ scale: scale.get(), x: x.get(), y: y.get() }));

  return useMemo(() => {
    const { width, height } = framing.stage;

    // `camera` is a frame behind when a pinch and a pan both move it in one event.
    const shifted = (byX: number, byY: number): Camera => {
      'worklet';
      return { scale: scale.get(), x: x.get() + byX, y: y.get() + byY };
    };
    const moveTo = (next: Camera): void => {
      'worklet';
      goal.set(next.scale);
      scale.set(next.scale);
      x.set(next.x);
      y.set(next.y);
    };
    const glideTo = (next: Camera): void => {
      'worklet';
      goal.set(next.scale);
      scale.set(withTiming(next.scale, GLIDE));
      x.set(withTiming(next.x, GLIDE));
      y.set(withTiming(next.y, GLIDE));
    };

    const pinch = Gesture.Pinch()
      // Touches are relative to the stage on every platform, which a pinch's `focalX` is not.
      .onTouchesMove(({ allTouches: [one, other] }) => {
        if (!one || !other) return;
        focus.set({ x: (one.x + other.x - width) / 2, y: (one.y + other.y - height) / 2 });
      })
      .onChange(({ scaleChange }) => {
        moveTo(zoomed(framing, shifted(0, 0), scale.get() * scaleChange, focus.get()));
      });
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onBegin(() => {
        // A touch catches a fling. A glide must end, or it would leave the pan out of bounds.
        if (scale.get() !== goal.get()) return;
        cancelAnimation(x);
        cancelAnimation(y);
      })
      .onChange(({ changeX, changeY }) => {
        moveTo(zoomed(framing, shifted(changeX, changeY), scale.get(), MIDDLE));
      })
      .onEnd(({ velocityX, velocityY }) => {
        const limits = panLimits(framing, scale.get());
        x.set(withDecay({ velocity: velocityX, clamp: limits.x }));
        y.set(withDecay({ velocity: velocityY, clamp: limits.y }));
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(TAP_DISTANCE)
      .onStart(() => glideTo(WHOLE_DIAGRAM));

    return {
      camera,
      gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
      zoomBy: (factor) =>
        glideTo(zoomed(framing, shifted(0, 0), goal.get() * factor, { x: 0, y: -framing.lift })),
      reset: () => glideTo(WHOLE_DIAGRAM),
    };
  }, [camera, focus, framing, goal, scale, x, y]);
}
