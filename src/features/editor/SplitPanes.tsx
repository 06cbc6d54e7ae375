import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { IconButton } from '@/ui/IconButton';
import { Pill } from '@/ui/Pill';

interface Props {
  source: ReactNode;
  preview: ReactNode;
  startsWithSource: boolean;
}

/** Swapping only reverses the layout, so both panes keep their text, cursor and scroll position. */
export function SplitPanes({ source, preview, startsWithSource }: Props): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  // Not animated: Android lays out the input's whole text again for each new height.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [isSourceFirst, setIsSourceFirst] = useState(startsWithSource);
  const axis = width > height ? 'row' : 'column';
  return (
    <View style={[styles.pane, { marginBottom: Math.max(bottom, keyboardHeight) }]}>
      <View style={[styles.panes, { flexDirection: isSourceFirst ? axis : `${axis}-reverse` }]}>
        <View style={[styles.pane, styles.source]}>{source}</View>
        <View style={styles.divider} />
        <View style={styles.pane}>{preview}</View>
        <View style={[styles.swap, styles[axis]]}>
          <Pill>
            <IconButton
              glyph={axis === 'row' ? ArrowLeftRight : ArrowUpDown}
              label="Swap panes"
              onPress={() => setIsSourceFirst(!isSourceFirst)}
            />
          </Pill>
        </View>
      </View>
    </View>
  );
}

const HALF_BUTTON = 23;

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, borderTopWidth: 1, borderTopColor: colors.line },
  pane: { flex: 1 },
  source: { backgroundColor: colors.fill },
  divider: { flexBasis: 1, backgroundColor: colors.line },
  swap: { position: 'absolute' },
  column: { top: '50%', right: space.l, transform: [{ translateY: -HALF_BUTTON }] },
  row: { left: '50%', bottom: space.l, transform: [{ translateX: -HALF_BUTTON }] },
}));
