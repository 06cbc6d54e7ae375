import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

import { useEasing } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const LOOKS = {
  resting: { opacity: 1, transform: [{ scale: 1 }] },
  pressed: { opacity: 0.7, transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.4, transform: [{ scale: 1 }] },
};

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every button: it compresses under the finger. */
export function Touchable({ style, ...rest }: Props): ReactElement {
  const [touch, setTouch] = useState<'resting' | 'pressed'>('resting');
  return (
    <AnimatedPressable
      role="button"
      {...rest}
      onPressIn={() => setTouch('pressed')}
      onPressOut={() => setTouch('resting')}
      style={[style, useEasing('short'), LOOKS[rest.disabled ? 'disabled' : touch]]}
    />
  );
}
