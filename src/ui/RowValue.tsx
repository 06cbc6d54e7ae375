import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { Icon } from './Icon';
import { BAR_TEXT_GROWTH, Text } from './Text';

/** The end of a row: a value such as a count, and a chevron where the row leads on. */
export function RowValue({ value, leadsOn }: { value?: string; leadsOn?: boolean }): ReactElement {
  return (
    <View style={styles.end}>
      <Text tone="faint" maxFontSizeMultiplier={BAR_TEXT_GROWTH} style={styles.value}>
        {value}
      </Text>
      {leadsOn && <Icon glyph={ChevronRight} tone="faint" size={17} />}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  value: { fontVariant: ['tabular-nums'] },
});
