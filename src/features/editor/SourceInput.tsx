import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, TextInput, useWindowDimensions } from 'react-native';

import { space, typography } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';

interface Props {
  /** Read only on mounting. A controlled input would send the whole text back on every key. */
  current(): { text: string; cursor: number };
  readOnly: boolean;
  onChangeText(text: string): void;
  onMoveCursor(cursor: number): void;
}

export function SourceInput(props: Props): ReactElement {
  // A native input goes back to its default text when its colour or size changes.
  return <Input key={`${useTheme().scheme} ${useWindowDimensions().fontScale}`} {...props} />;
}

function Input({ current, readOnly, onChangeText, onMoveCursor }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);
  const [{ text, cursor }] = useState(current);
  const [isCursorPlaced, setIsCursorPlaced] = useState(false);

  // Unlike autoFocus, this comes after the cursor is placed, and so scrolls to it.
  useEffect(() => input.current?.focus(), []);

  return (
    <TextInput
      ref={input}
      aria-label="Markdown text"
      multiline
      // On Android, `focus()` can run before the view is attached, and then opens no keyboard.
      autoFocus={Platform.OS === 'android'}
      defaultValue={text}
      selection={isCursorPlaced ? undefined : { start: cursor, end: cursor }}
      readOnly={readOnly}
      onFocus={() => setIsCursorPlaced(true)}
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
    verticalAlign: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
