import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { SvgAst } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useDebouncedCallback } from 'use-debounce';

import { MIN_SCALE, viewBoxOf, WHOLE_DIAGRAM, type Camera, type Framing } from './framing';
import type { Drawing } from './parseDrawing';
import { useCamera } from './useCamera';
import { ZoomBar } from './ZoomBar';

const REST_MS = 100;

interface Props {
  drawing: Drawing;
  framing: Framing;
  /** The colour that the diagram was drawn to lie on. */
  ground: string;
}

/**
 * A phone paints an SVG into a bitmap of the view's size, so scaling the view blurs it, and a view
 * eight screens wide would not fit in memory. Gestures therefore move screen-sized pictures, and
 * once the camera rests, the part in view is drawn again on top of the whole.
 */
export function ZoomableDrawing(props: Props): ReactElement {
  const controls = useCamera(props.framing);
  const { camera, gesture } = controls;
  const [rested, setRested] = useState(WHOLE_DIAGRAM);
  const restSoon = useDebouncedCallback(setRested, REST_MS);

  useAnimatedReaction(
    () => camera.get(),
    (now) => scheduleOnRN(restSoon, now),
  );
  const moving = useAnimatedStyle(() => {
    const { scale, x, y } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Diagram: ${props.drawing.words}`}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[StyleSheet.absoluteFill, styles.untouchable, moving]}>
            <Shot {...props} camera={WHOLE_DIAGRAM} />
            {rested.scale > MIN_SCALE && <Shot {...props} camera={rested} />}
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomBar controls={controls} />
    </>
  );
}

/**
 * What `camera` sees. It carries the inverse of that camera's transform, which changes in the same
 * commit as its `viewBox`, so a new shot lands exactly on the old one.
 */
const Shot = memo(function Shot(props: Props & { camera: Camera }): ReactElement {
  const { drawing, framing, ground, camera } = props;
  const transform = [
    { scale: 1 / camera.scale },
    { translateX: -camera.x },
    { translateY: -camera.y },
  ];
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: ground, transform }]}>
      <SvgAst
        ast={drawing.ast}
        override={{ ...framing.stage, viewBox: viewBoxOf(framing, camera) }}
      />
    </View>
  );
});

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
