import { useEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import { space, typography } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';

interface Props {
  /** Read once. A controlled input would send the whole text back to the system on every key. */
  initial: { text: string; cursor: number };
  readOnly: boolean;
  onChangeText(text: string): void;
  onMoveCursor(cursor: number): void;
}

export function SourceInput({
  initial,
  readOnly,
  onChangeText,
  onMoveCursor,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);
  const [startAt, setStartAt] = useState<{ start: number; end: number } | undefined>({
    start: initial.cursor,
    end: initial.cursor,
  });

  // Unlike autoFocus, this comes after the cursor is placed, and so scrolls to it.
  useEffect(() => input.current?.focus(), []);

  return (
    <TextInput
      ref={input}
      aria-label="Markdown text"
      multiline
      defaultValue={initial.text}
      selection={startAt}
      readOnly={readOnly}
      onFocus={() => setStartAt(undefined)}
      onChangeText={onChangeText}
      onSelectionChange={({ nativeEvent }) => onMoveCursor(nativeEvent.selection.end)}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      importantForAutofill="no"
      disableFullscreenUI
      textBreakStrategy="simple"
      cursorColor={colors.accent}
      style={styles.input}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...typography.editor,
    flex: 1,
    paddingHorizontal: 20,
    paddingVertical: space.m,
    color: colors.ink,
    fontVariant: ['no-common-ligatures', 'no-contextual'],
    verticalAlign: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
