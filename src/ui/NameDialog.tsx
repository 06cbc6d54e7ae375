import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { radius, space, typography } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';

import { Dialog } from './Dialog';
import type { Overlay } from './overlays';
import { Text } from './Text';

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
  const [typed, setTyped] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);

  const name = typed ?? initialName;
  // While it is being saved, a new name would clash with itself.
  const problem = isSaving ? null : props.problemWith(name);
  const complaint = (typed === undefined ? null : problem) ?? saveError;
  const canSubmit = !problem && !isSaving;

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
      actions={[{ label: submitLabel, kind: 'primary', disabled: !canSubmit, onPress: submit }]}
    >
      <View style={styles.field}>
        <TextInput
          aria-label={fieldLabel}
          placeholder={fieldLabel}
          placeholderTextColor={colors.faint}
          cursorColor={colors.accent}
          value={name}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          submitBehavior="submit"
          enterKeyHint="done"
          autoFocus
          selectTextOnFocus={typed === undefined}
          style={[styles.input, Boolean(complaint) && styles.refused]}
        />
        {complaint && (
          <Text
            role="alert"
            aria-live="polite"
            variant="detail"
            tone="danger"
            style={styles.complaint}
          >
            {complaint}
          </Text>
        )}
      </View>
      {children}
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.s },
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
  complaint: { paddingHorizontal: space.xs },
}));
