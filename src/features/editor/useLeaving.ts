import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { goBack, newVisit } from '@/features/shared/navigation';
import { showFailure } from '@/features/shared/showFailure';
import { useLibrary } from '@/features/shared/useLibrary';
import { ask } from '@/ui/ask';

import { saveEdit } from './saveEdit';
import type { Draft } from './useDraft';

interface Leaving {
  isSaving: boolean;
  /** Saves, and returns to the Reader at the place being edited. */
  save(): void;
}

/** The ways out of the editor. Any that would lose a change asks first. */
export function useLeaving(id: string, draft: Draft, currentLine: () => number): Leaving {
  const library = useLibrary();
  const navigation = useNavigation();
  const [isSaving, setIsSaving] = useState(false);
  // The guard must be down, which takes a render, before the navigation that it would stop.
  const [exit, setExit] = useState<{ go(): void }>();
  /** The latest navigation that is waiting for the dialog's answer. */
  const blockedAction = useRef<NavigationAction>(null);

  function returnToReader(savedId: string): void {
    router.dismissTo({
      pathname: '/reader',
      params: { id: savedId, line: currentLine(), visit: newVisit() },
    });
  }

  async function saveThen(go: (savedId: string) => void): Promise<void> {
    draft.flush();
    setIsSaving(true);
    const edit = { text: draft.text(), baseHash: draft.baseHash };
    const savedId = await saveEdit(library, id, edit).catch(showFailure);
    if (savedId) setExit({ go: () => go(savedId) });
    else setIsSaving(false);
  }

  async function discardThen(go: () => void): Promise<void> {
    draft.flush();
    await library.drafts.drop(id).catch(showFailure);
    setExit({ go });
  }

  async function confirmExit(action: NavigationAction): Promise<void> {
    const answer = await ask({
      title: 'Save your changes?',
      message: "If you discard them, they can't be brought back.",
      answers: [
        { label: 'Save', kind: 'primary' },
        { label: 'Discard', kind: 'danger' },
      ],
    });
    const latestAction = blockedAction.current ?? action;
    // An incoming file dismisses the dialog, and its navigation still needs an answer.
    if (!answer && latestAction !== action) return confirmExit(latestAction);
    blockedAction.current = null;

    const resumeNavigation = (): void => navigation.dispatch(latestAction);
    // An incoming file resets the stack. Every other action returns to this Document.
    const isIncomingFile = latestAction.type === 'RESET';
    if (answer === 'Save') await saveThen(isIncomingFile ? resumeNavigation : returnToReader);
    if (answer === 'Discard') await discardThen(resumeNavigation);
  }

  usePreventRemove(draft.isChanged && !exit, ({ data: { action } }) => {
    if (isSaving) return;
    const isDialogOpen = blockedAction.current !== null;
    blockedAction.current = action;
    if (!isDialogOpen) void confirmExit(action);
  });

  useEffect(() => exit?.go(), [exit]);

  return { isSaving, save: () => (draft.isChanged ? saveThen(returnToReader) : goBack()) };
}
