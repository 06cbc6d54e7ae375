import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { Text } from './Text';

/** The small capitals above a card. */
export function SectionLabel({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.line, Boolean(action) && styles.withAction]}>
      <Text role="heading" aria-level={2} variant="label" tone="faint" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    alignItems: 'center',
    paddingTop: 20,
    paddingBottom: space.s,
    paddingStart: space.l,
  },
  withAction: { paddingTop: space.m },
  title: { flexGrow: 1, flexShrink: 1, textTransform: 'uppercase' },
});
