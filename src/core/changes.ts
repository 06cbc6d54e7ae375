import type { DocumentRecord } from './records';

/** The text is no longer as it arrived. */
export function isEdited(document: DocumentRecord): boolean {
  return document.contentHash !== document.receivedHash;
}

/** Deleting this Document would lose text that no original holds. */
export function hasChangesOnlyInApp(document: DocumentRecord): boolean {
  const originalHash = document.syncedHash ?? document.receivedHash;
  return document.originalUri === null || document.contentHash !== originalHash;
}
