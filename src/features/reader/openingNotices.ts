import { openEditor } from '@/features/shared/navigation';
import type { Library, Opened } from '@/library/types';
import { ask, tell } from '@/ui/ask';

/** Tells of a conflict that opening settled, and offers a draft that a kill left behind. */
export async function showOpeningNotices(
  library: Library,
  id: string,
  { keptAs, draft }: Opened,
): Promise<void> {
  if (keptAs) {
    await tell(
      'The original has changed',
      `This is its new text. The changes that you made here are in your library as “${keptAs.displayName}”.`,
    );
  }
  if (!draft) return;
  const answer = await ask({
    title: 'You have an unsaved draft',
    message: 'The app closed while you were editing this file.',
    answers: [{ label: 'Continue editing', kind: 'primary' }, { label: 'Discard draft' }],
    cancelLabel: 'Not now',
  });
  if (answer === 'Continue editing')
    openEditor(id, library.store.getState().documents.get(id)?.readingLine ?? 1);
  if (answer === 'Discard draft') await library.drafts.drop(id);
}
