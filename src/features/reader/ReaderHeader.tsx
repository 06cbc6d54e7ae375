import type { ReactElement } from 'react';

import type { DocumentRecord } from '@/core/records';
import { SOURCE_LOOKS } from '@/features/shared/looks';
import { goBack } from '@/features/shared/navigation';
import type { Action } from '@/ui/ActionList';
import { Badge } from '@/ui/Badge';
import { MenuButton } from '@/ui/MenuButton';
import { Pill } from '@/ui/Pill';
import { BackButton, BarTitle, TitleBar } from '@/ui/TitleBar';

/** For those who cannot pinch. */
const ZOOM_ACTIONS = [
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
];

interface Props {
  /** Undefined while a file is still arriving. */
  document: DocumentRecord | undefined;
  actionsFor(document: DocumentRecord): Action[];
  onZoom(step: 1 | -1): void;
}

export function ReaderHeader({ document, actionsFor, onZoom }: Props): ReactElement {
  const source = document && SOURCE_LOOKS[document.source];
  return (
    <TitleBar>
      <BackButton onPress={goBack} />
      <BarTitle
        title={document?.displayName ?? 'Opening…'}
        subtitle={source && <Badge label={source.title} tone={source.tile.tone} />}
        accessibilityActions={ZOOM_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onZoom(nativeEvent.actionName === 'zoomIn' ? 1 : -1)
        }
      />
      {document && (
        <Pill>
          <MenuButton actions={actionsFor(document)} />
        </Pill>
      )}
    </TitleBar>
  );
}
