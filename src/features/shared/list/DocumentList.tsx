import { useNavigation } from 'expo-router';
import { useLayoutEffect, type ReactElement } from 'react';

import { Screen } from '@/ui/Screen';

import { useBackButton } from '../useBackButton';
import { DatedRows, type DatedRowsProps } from './DatedRows';
import { SelectionActions, SelectionHeader } from './SelectionBars';
import { useSelection } from './useSelection';

interface Props extends DatedRowsProps {
  /** `select` starts a selection, for those who don't know of the long press. */
  header(select: () => void): ReactElement;
  empty: ReactElement;
}

/** The screen of a source group, a folder, a search and Recents: dated rows with multi-select. */
export function DocumentList({ header, empty, ...rows }: Props): ReactElement {
  const navigation = useNavigation();
  const selection = useSelection(rows.documents);
  const isSelecting = selection.ids !== null;

  useBackButton(isSelecting, selection.end);
  useLayoutEffect(() => {
    navigation.setOptions({
      gestureEnabled: !isSelecting,
      tabBarStyle: isSelecting ? { display: 'none' } : undefined,
    });
  }, [isSelecting, navigation]);

  return (
    <>
      <Screen>
        {isSelecting ? (
          <SelectionHeader selection={selection} all={rows.documents} />
        ) : (
          header(() => selection.replace([]))
        )}
        {rows.documents.length === 0 ? (
          empty
        ) : (
          <DatedRows {...rows} selectedIds={selection.ids} onToggle={selection.toggle} />
        )}
      </Screen>
      {isSelecting && <SelectionActions selection={selection} />}
    </>
  );
}
