import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { useEasing } from './motion';

/** The picture of a switch. The row around it is the control, so all of the row can be tapped. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.on]}>
      <Animated.View
        style={[styles.thumb, useEasing('short'), { transform: [{ translateX: isOn ? 20 : 0 }] }]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 50, padding: 2, borderRadius: radius.pill, backgroundColor: colors.faint },
  on: { backgroundColor: colors.green },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.onSolid },
}));
