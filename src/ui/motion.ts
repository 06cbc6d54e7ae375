import {
  cubicBezier,
  useReducedMotion,
  type CSSTransitionProperties,
} from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

const curve = cubicBezier(...motion.curve);

/** A style that eases changes of position, scale and opacity. Reduce Motion makes them instant. */
export function useEasing(length: 'short' | 'long'): CSSTransitionProperties {
  return {
    transitionProperty: ['transform', 'opacity'],
    transitionDuration: useReducedMotion() ? 0 : motion[length],
    transitionTimingFunction: curve,
  };
}

export const fadeIn = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: motion.short,
  animationTimingFunction: curve,
};
