import { useMemo, type ReactElement } from 'react';

import type { DocumentRecord } from '@/core/records';
import { counted } from '@/features/shared/format';
import { DocumentList } from '@/features/shared/list/DocumentList';
import { SelectButton } from '@/features/shared/list/SelectButton';
import { goBack } from '@/features/shared/navigation';
import { useDocuments } from '@/features/shared/useDocuments';
import { BackButton, BarTitle, TitleBar } from '@/ui/TitleBar';

interface Props<Field extends keyof DocumentRecord> {
  title: string;
  /** The group is the Documents whose `field` has this `value`. */
  field: Field;
  value: DocumentRecord[Field];
  empty: ReactElement;
  /** In place of the Select button. */
  actions?(select: () => void): ReactElement;
}

export function GroupScreen<Field extends 'source' | 'folderId' | 'grantUri'>(
  props: Props<Field>,
): ReactElement {
  const { title, field, value, empty, actions } = props;
  const all = useDocuments();
  const documents = useMemo(
    () => all.filter((document) => document[field] === value),
    [all, field, value],
  );
  return (
    <DocumentList
      documents={documents}
      details={field === 'folderId' ? ['source', 'date', 'size'] : ['date', 'size', 'folder']}
      empty={empty}
      header={(select) => (
        <TitleBar>
          <BackButton onPress={goBack} />
          <BarTitle title={title} subtitle={counted(documents.length, 'file')} />
          {actions ? actions(select) : documents.length > 0 && <SelectButton onPress={select} />}
        </TitleBar>
      )}
    />
  );
}
