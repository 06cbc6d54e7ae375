import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { radius, size, space, typography } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { panel } from './surfaces';
import { BAR_TEXT_GROWTH } from './Text';

interface Props extends Pick<TextInputProps, 'value' | 'onChangeText' | 'onSubmitEditing'> {
  label: string;
  trailing?: ReactNode;
}

export function SearchField({ label, trailing, ...input }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Icon glyph={Search} tone="faint" size={17} />
      <TextInput
        {...input}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.faint}
        cursorColor={colors.accent}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        style={styles.input}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    ...panel(colors, radius.pill),
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: size.touch,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
