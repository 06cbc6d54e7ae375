import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { size } from '@/theme/tokens';
import { FloatingBar } from '@/ui/FloatingBar';
import { IconButton } from '@/ui/IconButton';
import { BAR_TEXT_GROWTH, Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { MAX_SCALE, MIN_SCALE } from './framing';
import type { CameraControls } from './useCamera';

const STEP = 2;

const oneDecimal = new Intl.NumberFormat(undefined, { minimumFractionDigits: 1 });

export function ZoomBar({ controls }: { controls: CameraControls }): ReactElement {
  const { camera, zoomBy, reset } = controls;
  const [scale, setScale] = useState(MIN_SCALE);
  const shown = `${oneDecimal.format(scale)}×`;

  useAnimatedReaction(
    () => Math.round(camera.get().scale * 10) / 10,
    (now, before) => {
      if (now !== before) scheduleOnRN(setScale, now);
    },
  );

  return (
    <FloatingBar>
      <IconButton
        glyph={Minus}
        label="Zoom out"
        disabled={scale <= MIN_SCALE}
        onPress={() => zoomBy(1 / STEP)}
      />
      <Touchable aria-label={`${shown}, reset zoom`} onPress={reset} style={styles.scale}>
        <Text variant="control" maxFontSizeMultiplier={BAR_TEXT_GROWTH} style={styles.digits}>
          {shown}
        </Text>
      </Touchable>
      <IconButton
        glyph={Plus}
        label="Zoom in"
        disabled={scale >= MAX_SCALE}
        onPress={() => zoomBy(STEP)}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  scale: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digits: { fontVariant: ['tabular-nums'] },
});
