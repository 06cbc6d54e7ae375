import type { DocumentRecord } from '@/core/records';

export interface GroupSummary {
  count: number;
  /** The first of the group in the order given. */
  first: DocumentRecord;
}

/** Counts the Documents of each source, folder or grant. An empty group has no entry. */
export function summarize<Field extends 'source' | 'folderId' | 'grantUri'>(
  documents: Iterable<DocumentRecord>,
  field: Field,
): Map<DocumentRecord[Field], GroupSummary> {
  const groups = new Map<DocumentRecord[Field], GroupSummary>();
  for (const document of documents) {
    const group = groups.get(document[field]);
    if (group) group.count++;
    else groups.set(document[field], { count: 1, first: document });
  }
  return groups;
}
