import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement, ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';

import { useEasing } from './motion';
import { lifted, panel } from './surfaces';

/** The bar with the space around it, above the bottom inset. */
export const FLOATING_BAR_ROOM = 88;

interface Props {
  /** Slides it off the screen. */
  away?: boolean;
  children: ReactNode;
}

/** Controls that float at the foot of a screen: glass where iOS offers it, solid elsewhere. */
export function FloatingBar({ away, children }: Props): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const place = {
    bottom: bottom + space.l,
    transform: [{ translateY: away ? bottom + FLOATING_BAR_ROOM : 0 }],
  };
  return (
    <Animated.View style={[styles.dock, useEasing('long'), place]}>
      <GlassView
        colorScheme={scheme}
        style={[styles.bar, !isLiquidGlassAvailable() && styles.solid]}
      >
        {children}
      </GlassView>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: { position: 'absolute', alignSelf: 'center', maxWidth: '90%' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
  solid: { ...panel(colors, radius.pill), ...lifted(colors) },
}));
