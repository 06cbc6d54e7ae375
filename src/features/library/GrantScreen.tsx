import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Gone } from '@/features/shared/Gone';
import { grantLook } from '@/features/shared/looks';
import { useLibraryState } from '@/features/shared/useLibrary';
import { EmptyState } from '@/ui/EmptyState';

import { GroupScreen } from './GroupScreen';

export function GrantScreen(): ReactElement {
  const { position } = useLocalSearchParams<{ position: string }>();
  const grant = useLibraryState(({ grants }) => grants[Number(position)]);
  if (!grant) return <Gone />;
  const { title, tile } = grantLook(grant);
  return (
    <GroupScreen
      title={title}
      field="grantUri"
      value={grant.uri}
      empty={
        <EmptyState
          {...tile}
          title="No Markdown files here"
          hint="Put one in this folder, and it appears when you next open the Library."
        />
      }
    />
  );
}
