import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, wash, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { BAR_TEXT_GROWTH, Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  // Fainter than a tile's wash, to keep such small text at 4.5:1.
  const backgroundColor = wash(useTheme().colors[tone], 0.11);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
