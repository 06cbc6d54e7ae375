import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';

import { Text } from './Text';

/** A quiet explanation under a card. */
export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="detail" tone="faint" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.l, paddingTop: space.s },
});
