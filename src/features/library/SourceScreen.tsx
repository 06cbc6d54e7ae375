import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SOURCES } from '@/core/records';
import { Gone } from '@/features/shared/Gone';
import { SOURCE_LOOKS } from '@/features/shared/looks';
import { EmptyState } from '@/ui/EmptyState';

import { GroupScreen } from './GroupScreen';

export function SourceScreen(): ReactElement {
  const params = useLocalSearchParams<{ source: string }>();
  const source = SOURCES.find((known) => known === params.source);
  if (!source) return <Gone />;
  const { title, tile } = SOURCE_LOOKS[source];
  return (
    <GroupScreen
      title={title}
      field="source"
      value={source}
      empty={
        <EmptyState
          {...tile}
          title="No files here"
          hint="New files from this source will be listed here."
        />
      }
    />
  );
}
