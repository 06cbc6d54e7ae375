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
    message: consequences(documents),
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

function consequences(documents: readonly DocumentRecord[]): string {
  const originals =
    documents.length === 1
      ? "This removes the app's copy. The original stays where it is."
      : "This removes the app's copies. The originals stay where they are.";
  const changed = documents.filter(hasChangesOnlyInApp).length;
  if (changed === 0) return originals;
  const subject = `${counted(changed, 'file')} ${changed === 1 ? 'has' : 'have'}`;
  return `${originals}\n\n${subject} changes that exist only in the app. They will be lost.`;
}
