import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { typography, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** Text in bars grows less than content does, so that large type leaves room to read. */
export const BAR_TEXT_GROWTH = 1.3;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', style, ...rest }: Props): ReactElement {
  const { colors } = useTheme();
  return <NativeText style={[variants[variant], { color: colors[tone] }, style]} {...rest} />;
}

const variants = StyleSheet.create(typography);
