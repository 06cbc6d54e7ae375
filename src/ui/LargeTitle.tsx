import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { Text } from './Text';

interface Props {
  title: string;
  actions?: ReactNode;
  /** Segments or chips, under the title. */
  children?: ReactNode;
}

/** The head of a tab. */
export function LargeTitle({ title, actions, children }: Props): ReactElement {
  return (
    <View style={styles.head}>
      <View style={styles.line}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: 10, paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.xs },
  line: { minHeight: 46, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
