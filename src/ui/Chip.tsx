import type { ReactElement } from 'react';

import { radius, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { Icon, type Glyph } from './Icon';
import { BAR_TEXT_GROWTH, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  glyph: Glyph;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A filter that is on or off. */
export function Chip({ label, glyph, isOn, onChange }: Props): ReactElement {
  const styles = useStyles();
  const tone = isOn ? 'onSolid' : 'ink';
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.chip, isOn && styles.on]}
    >
      <Icon glyph={glyph} tone={tone} size={16} filled={isOn} />
      <Text variant="control" tone={tone} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    alignSelf: 'flex-start',
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  on: { backgroundColor: colors.solid },
}));
