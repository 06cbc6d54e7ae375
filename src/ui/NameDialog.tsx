import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { radius, space, typography } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';

import { Dialog } from './Dialog';
import type { Overlay } from './overlays';
import { Text } from './Text';

/** Android ignores a keyboard request until the dialog's window has focus, just after `onShow`. */
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 150 : 0;

interface Props<Result> {
  overlay: Overlay<Result>;
  title: string;
  fieldLabel: string;
  submitLabel: string;
  initialName: string;
  /** Why a name is refused, or null. */
  problemWith(name: string): string | null;
  /** The dialog closes with the result. If this rejects it stays, and keeps what was typed. */
  onSubmit(name: string): Promise<Result>;
  describeError(error: unknown): string;
  children?: ReactNode;
}

export function NameDialog<Result>(props: Props<Result>): ReactElement {
  const { overlay, title, fieldLabel, submitLabel, initialName, children } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);

  const name = typed ?? initialName;
  // While it is being saved, a new name would clash with itself.
  const problem = isSaving ? null : props.problemWith(name);
  const errorMessage = (typed === undefined ? null : problem) ?? saveError;
  const canSubmit = !problem && !isSaving;

  // `autoFocus` is too early on Android, and ignores `selectTextOnFocus` on iOS.
  function focusInput(): void {
    setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
  }

  async function submit(): Promise<void> {
    if (!canSubmit) return;
    setIsSaving(true);
    try {
      overlay.close(await props.onSubmit(name));
    } catch (error) {
      setSaveError(props.describeError(error));
      setIsSaving(false);
    }
  }

  return (
    <Dialog
      overlay={overlay}
      title={title}
      sticky={name !== initialName}
      onShow={focusInput}
      actions={[{ label: submitLabel, kind: 'primary', disabled: !canSubmit, onPress: submit }]}
    >
      <View>
        <TextInput
          ref={input}
          aria-label={fieldLabel}
          placeholder={fieldLabel}
          placeholderTextColor={colors.faint}
          cursorColor={colors.accent}
          value={name}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          submitBehavior="submit"
          enterKeyHint="done"
          selectTextOnFocus={typed === undefined}
          style={[styles.input, Boolean(errorMessage) && styles.refused]}
        />
        <View aria-live="polite" collapsable={false}>
          {errorMessage && (
            <Text role="alert" variant="detail" tone="danger" style={styles.errorMessage}>
              {errorMessage}
            </Text>
          )}
        </View>
      </View>
      {children}
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    backgroundColor: colors.canvas,
    borderRadius: radius.block,
    borderWidth: 1,
    borderColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  refused: { borderColor: colors.danger },
  errorMessage: { marginTop: space.s, paddingHorizontal: space.xs },
}));
