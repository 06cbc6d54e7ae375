import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, wash, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type Glyph } from './Icon';

export interface TileLook {
  glyph: Glyph;
  tone: Tone;
}

/** An icon on a wash of its own colour. */
export function Tile({ glyph, tone, large }: TileLook & { large?: boolean }): ReactElement {
  const backgroundColor = wash(useTheme().colors[tone]);
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor }]}>
      <Icon glyph={glyph} tone={tone} size={large ? 34 : 18} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  large: { width: 72, height: 72, borderRadius: 20 },
});
