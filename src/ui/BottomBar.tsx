import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, type Tone } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { Icon, type Glyph } from './Icon';
import { BAR_TEXT_GROWTH, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  items: readonly { label: string; glyph: Glyph; tone: Tone; onPress(): void }[];
  /** Makes the items tabs, of which this one is selected. */
  selectedIndex?: number;
  disabled?: boolean;
}

/** The tabs, and the actions that take their place during a selection. */
export function BottomBar({ items, selectedIndex, disabled }: Props): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const isTabs = selectedIndex !== undefined;
  return (
    <View role={isTabs ? 'tablist' : 'toolbar'} style={[styles.bar, { paddingBottom }]}>
      {items.map(({ label, glyph, tone, onPress }, index) => (
        <Touchable
          key={label}
          role={isTabs ? 'tab' : 'button'}
          aria-selected={isTabs ? index === selectedIndex : undefined}
          disabled={disabled}
          onPress={onPress}
          style={styles.item}
        >
          <Icon glyph={glyph} tone={tone} size={23} />
          <Text variant="caption" tone={tone} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.canvas,
  },
  item: {
    flex: 1,
    maxWidth: size.column / 3,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.s,
  },
}));
