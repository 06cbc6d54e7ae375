import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space, type Tone } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import type { Glyph } from './Icon';
import { Text } from './Text';
import { Tile } from './Tile';

interface Props {
  glyph: Glyph;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint: string;
  action?: Pick<ButtonProps, 'label' | 'glyph' | 'onPress'>;
}

/** Fills the place of content that is absent, or could not be shown. */
export function EmptyState({ glyph, tone = 'accent', title, hint, action }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <Tile glyph={glyph} tone={tone} large />
      <Text variant="sheet" style={[styles.text, styles.title]}>
        {title}
      </Text>
      <Text tone="faint" style={styles.text}>
        {hint}
      </Text>
      {action && <Button kind="primary" style={styles.action} {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.xl,
    paddingBottom: 112,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  title: { marginTop: space.s, fontSize: 20 },
  action: { marginTop: space.m },
});
