import type { ReactElement } from 'react';

import { ExportSheet } from '@/features/export/ExportSheet';
import { ReaderScreen } from '@/features/reader/ReaderScreen';

export default function Reader(): ReactElement {
  return <ReaderScreen ExportSheet={ExportSheet} />;
}
