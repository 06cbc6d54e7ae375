import type { ReactElement } from 'react';

import { folderLook } from '@/features/shared/looks';
import { EmptyState } from '@/ui/EmptyState';

import { GroupScreen } from './GroupScreen';

export function UnfiledScreen(): ReactElement {
  const { title, tile } = folderLook(null);
  return (
    <GroupScreen
      title={title}
      field="folderId"
      value={null}
      empty={
        <EmptyState
          {...tile}
          tone="green"
          title="Nothing to sort"
          hint="New files wait here until you move them to a folder."
        />
      }
    />
  );
}
