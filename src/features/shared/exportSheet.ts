import type { PageChannel } from '@/core/pageMessages';
import type { DocumentRecord } from '@/core/records';
import type { Overlay } from '@/ui/overlays';

/** What the Reader hands to the sheet that exports its document. */
export interface ExportSheetProps {
  overlay: Overlay;
  document: DocumentRecord;
  page: PageChannel;
}
