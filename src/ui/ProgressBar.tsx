import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { useEasing } from './motion';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <Animated.View
        style={[styles.done, useEasing('long'), { transform: [{ scaleX: fraction }] }]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.fill, overflow: 'hidden' },
  done: { flex: 1, backgroundColor: colors.accent, transformOrigin: 'left' },
}));
