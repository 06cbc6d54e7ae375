import type { ReactNode } from 'react';

import type { ButtonKind } from './Button';
import { Dialog } from './Dialog';
import { present } from './overlays';
import { Text } from './Text';

interface Question<Answer> {
  title: string;
  message: ReactNode;
  /** Each answer's label with its look. There is always a way to cancel as well. */
  answers: readonly { label: Answer; kind?: ButtonKind }[];
  cancelLabel?: string;
}

/** Resolves with the label of the answer, or undefined on cancel. */
export function ask<const Answer extends string>(
  question: Question<Answer>,
): Promise<Answer | undefined> {
  const { title, message, answers, cancelLabel } = question;
  return present<Answer>((overlay) => (
    <Dialog
      overlay={overlay}
      title={title}
      cancelLabel={cancelLabel}
      actions={answers.map((answer) => ({ ...answer, onPress: () => overlay.close(answer.label) }))}
    >
      <Text tone="soft">{message}</Text>
    </Dialog>
  ));
}

/** For news that is too long or too important for a toast. */
export async function tell(title: string, message: string): Promise<void> {
  await ask({ title, message, answers: [], cancelLabel: 'OK' });
}
