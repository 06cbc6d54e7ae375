import { showSaved } from '@/features/shared/showSaved';
import type { Library, Revision } from '@/library/types';
import { ask, tell } from '@/ui/ask';

/** Resolves with the id of the Document that now holds the text, or null if the person backed out. */
export async function saveEdit(
  library: Library,
  id: string,
  edit: Revision,
): Promise<string | null> {
  const saved = await library.contents.save(id, edit);

  if (saved.outcome === 'needsUtf8') {
    const answer = await ask({
      title: 'Save as a new file?',
      message:
        "This file's encoding can't hold some of the characters that you typed. They can be saved in a new UTF-8 file, and this one stays as it was.",
      answers: [{ label: 'Save as UTF-8', kind: 'primary' }],
    });
    return answer ? (await library.contents.saveAsUtf8Copy(id, edit.text)).id : null;
  }

  if (saved.outcome === 'keptApart') {
    await tell(
      'Saved as a separate file',
      `The file changed after you began editing, so it was left as it is. Your text is in “${saved.document.displayName}”.`,
    );
    return saved.document.id;
  }

  showSaved(saved, 'Saved');
  return id;
}
