import FolderInput from 'lucide-react-native/icons/folder-input';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';

import { isEdited } from '@/core/changes';
import { describeFailure } from '@/core/failure';
import { documentNameProblem } from '@/core/names';
import type { DocumentRecord } from '@/core/records';
import { deleteDocuments } from '@/features/shared/deleteDocuments';
import { chooseFolderAndMove } from '@/features/shared/folders/moveToFolder';
import { showFailure } from '@/features/shared/showFailure';
import type { Library } from '@/library/types';
import type { Action } from '@/ui/ActionList';
import { ask } from '@/ui/ask';
import { NameDialog } from '@/ui/NameDialog';
import { present } from '@/ui/overlays';
import { showToast } from '@/ui/toast';

/** The part of the Reader's menu that does not need the text on the page. */
export function documentActions(library: Library, document: DocumentRecord): Action[] {
  const run = (action: (library: Library, document: DocumentRecord) => Promise<void>) => () =>
    action(library, document).catch(showFailure);
  return [
    {
      label: 'Move to folder',
      glyph: FolderInput,
      onPress: () => chooseFolderAndMove(library, [document]),
    },
    {
      label: document.starred ? 'Unstar' : 'Star',
      glyph: document.starred ? StarOff : Star,
      onPress: run(toggleStar),
    },
    { label: 'Rename', glyph: TextCursorInput, onPress: run(rename) },
    { label: 'Share original', glyph: Share, onPress: run(shareOriginal) },
    {
      label: 'Delete from library',
      glyph: Trash,
      destructive: true,
      onPress: () => deleteDocuments(library, [document]),
    },
  ];
}

async function toggleStar(library: Library, { id, starred }: DocumentRecord): Promise<void> {
  await library.documents.star([id], !starred);
  showToast('done', starred ? 'Star removed' : 'Starred');
}

async function rename(library: Library, { id, displayName }: DocumentRecord): Promise<void> {
  await present<void>((overlay) => (
    <NameDialog
      overlay={overlay}
      title="Rename"
      fieldLabel="File name"
      submitLabel="Save"
      initialName={displayName}
      problemWith={documentNameProblem}
      onSubmit={(name) => library.documents.rename(id, name)}
      describeError={describeFailure}
    />
  ));
}

async function shareOriginal(library: Library, document: DocumentRecord): Promise<void> {
  if (!isEdited(document)) return library.documents.share(document.id, 'current');
  const answer = await ask({
    title: 'Share which version?',
    message: 'You have changed this file since it arrived.',
    answers: [{ label: 'With my changes', kind: 'primary' }, { label: 'As received' }],
  });
  if (answer)
    await library.documents.share(document.id, answer === 'As received' ? 'received' : 'current');
}
