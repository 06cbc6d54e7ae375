import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { counted, formatCount } from '@/features/shared/format';
import { useLibraryState } from '@/features/shared/useLibrary';
import { Card } from '@/ui/Card';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

/** A listing under way, and records that could not be read. */
export function LibraryNotices(): ReactElement {
  const listing = useLibraryState((state) => state.listing);
  const unreadable = useLibraryState((state) => state.unreadableRecords);
  return (
    <>
      {listing && (
        <Card>
          <Text variant="detail" tone="soft" numberOfLines={1}>
            Adding {formatCount(listing.done)} of {counted(listing.total, 'file')} from{' '}
            {listing.label}
          </Text>
          <ProgressBar label="Adding files" fraction={listing.done / listing.total} />
        </Card>
      )}
      {unreadable > 0 && (
        <Row
          tile={{ glyph: TriangleAlert, tone: 'amber' }}
          title={`Couldn't read ${counted(unreadable, 'record')}`}
          detail="Nothing was deleted, and the rest of your library is here."
          detailTone="faint"
        />
      )}
    </>
  );
}
