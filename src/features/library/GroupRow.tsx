import { router, type Href } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { counted, formatCount } from '@/features/shared/format';
import type { GroupSummary } from '@/features/shared/groups';
import type { PlaceLook } from '@/features/shared/looks';
import { Row } from '@/ui/Row';
import { RowValue } from '@/ui/RowValue';

interface Props extends Pick<ComponentProps<typeof Row>, 'place' | 'hold'> {
  look: PlaceLook;
  summary: GroupSummary | undefined;
  href: Href;
}

/** A source, folder or grant, with its count and its latest file. */
export function GroupRow({ look, summary, href, ...row }: Props): ReactElement {
  const count = summary?.count ?? 0;
  const latest = summary?.first.displayName ?? 'No files';
  return (
    <Row
      {...look}
      {...row}
      aria-label={`${look.title}, ${latest}, ${counted(count, 'file')}`}
      detail={latest}
      trailing={<RowValue value={formatCount(count)} leadsOn />}
      onPress={() => router.navigate(href)}
    />
  );
}
