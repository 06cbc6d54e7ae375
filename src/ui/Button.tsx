import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, size, space, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type Glyph } from './Icon';
import { BAR_TEXT_GROWTH, Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ground: 'solid', tone: 'onSolid' },
  plain: { ground: 'fill', tone: 'ink' },
  accent: { ground: 'fill', tone: 'accent' },
  danger: { ground: 'solidDanger', tone: 'onSolid' },
} satisfies Record<string, { ground: Tone; tone: Tone }>;

export type ButtonKind = keyof typeof KINDS;

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: ButtonKind;
  glyph?: Glyph;
  /** For a bar or a label's line. */
  compact?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, kind = 'plain', glyph, compact, style, ...rest } = props;
  const { ground, tone } = KINDS[kind];
  const backgroundColor = useTheme().colors[ground];
  return (
    <Touchable
      {...rest}
      style={[styles.button, compact && styles.compact, { backgroundColor }, style]}
    >
      {glyph && <Icon glyph={glyph} tone={tone} size={compact ? 16 : 19} />}
      <Text
        variant={compact ? 'control' : 'button'}
        tone={tone}
        maxFontSizeMultiplier={compact ? BAR_TEXT_GROWTH : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: 20,
    paddingVertical: space.s,
    borderRadius: radius.pill,
  },
  compact: { minHeight: size.touch, gap: 6, paddingHorizontal: space.l },
  label: { flexShrink: 1, textAlign: 'center' },
});
