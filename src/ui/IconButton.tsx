import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, size, type Tone } from '@/theme/tokens';

import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  glyph: Glyph;
  label: string;
  onPress(): void;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
}

/** A bare icon. In a `Pill` it becomes a round button, or one of a toolbar. */
export function IconButton({ label, onPress, disabled, ...icon }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      <Icon {...icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
