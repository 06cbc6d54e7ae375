import type { PageChannel } from '@/core/pageMessages';
import type { DocumentRecord } from '@/core/records';
import type { Overlay } from '@/ui/overlays';

/** What the Reader hands to the sheet that exports its document. */
export interface ExportSheetProps {
  overlay: Overlay;
  document: DocumentRecord;
  /** Returns the current page, which is replaced when the WebView's process dies. */
  getPage(): PageChannel;
}
