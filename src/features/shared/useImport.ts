import { describeFailure } from '@/core/failure';
import type { ImportReport } from '@/library/types';
import { useServices } from '@/services';
import { tell } from '@/ui/ask';
import { showToast } from '@/ui/toast';

import { counted } from './format';
import { openReader } from './navigation';
import { showFailure } from './showFailure';
import { useLibrary } from './useLibrary';

/** Import through the system's picker. A single file opens, unless it is going into a folder. */
export function useImport(folderId?: string): () => void {
  const { filePicker } = useServices();
  const library = useLibrary();

  async function pickAndImport(): Promise<void> {
    const files = await filePicker.pick();
    if (files.length === 0) return;
    const report = await library.intake.importFiles(files, folderId);
    const [document] = report.documents;
    const [refusal] = report.refused;
    const isSingle = files.length === 1;

    if (refusal && isSingle) showFailure(refusal.error);
    else if (refusal) await tellRefusals(report, files.length);
    else if (document && isSingle && !folderId) openReader(document.id);
    else showToast('done', `Imported ${counted(files.length, 'file')}`);
  }

  return () => void pickAndImport().catch(showFailure);
}

function tellRefusals({ refused }: ImportReport, total: number): Promise<void> {
  const reasons = refused.map(
    ({ name, error }) => `${name ?? 'Untitled'}: ${describeFailure(error)}`,
  );
  return tell(
    `Imported ${total - refused.length} of ${counted(total, 'file')}`,
    reasons.join('\n\n'),
  );
}
