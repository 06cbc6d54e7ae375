import { hasChangesOnlyInApp } from '@/core/changes';
import type { DocumentRecord } from '@/core/records';
import type { Library } from '@/library/types';
import { ask } from '@/ui/ask';
import { showToast } from '@/ui/toast';

import { counted } from './format';
import { showFailure } from './showFailure';

/** Asks first. Resolves with whether they were deleted. */
export async function deleteDocuments(
  library: Library,
  documents: readonly DocumentRecord[],
): Promise<boolean> {
  const files = counted(documents.length, 'file');
  const answer = await ask({
    title: `Delete ${files}?`,
    message: describeDeletion(documents.length, await countLocallyChanged(library, documents)),
    answers: [{ label: 'Delete', kind: 'danger' }],
  });
  if (!answer) return false;
  try {
    await library.documents.remove(documents.map(({ id }) => id));
    showToast('done', `Deleted ${files}`);
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}

/** Counts the Documents with saved changes or a draft that their original does not have. */
async function countLocallyChanged(
  library: Library,
  documents: readonly DocumentRecord[],
): Promise<number> {
  const changes = await Promise.all(
    documents.map(
      (document) =>
        hasChangesOnlyInApp(document) || library.drafts.read(document.id).catch(() => null),
    ),
  );
  return changes.filter(Boolean).length;
}

function describeDeletion(documentCount: number, changedCount: number): string {
  const originals =
    documentCount === 1
      ? "This removes the app's copy. The original stays where it is."
      : "This removes the app's copies. The originals stay where they are.";
  if (changedCount === 0) return originals;
  const subject = `${counted(changedCount, 'file')} ${changedCount === 1 ? 'has' : 'have'}`;
  return `${originals}\n\n${subject} changes that exist only in the app. They will be lost.`;
}
