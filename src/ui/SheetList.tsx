import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radius } from '@/theme/tokens';

import { ROW_HEIGHT } from './Row';

/** What a sheet needs besides its list: its heading, a button, and the system's bars. */
const ROOM_AROUND = 220;

interface Props<Item> extends Pick<FlashListProps<Item>, 'renderItem' | 'role' | 'aria-label'> {
  data: readonly Item[];
  /** Starts scrolled so that this item is in view. */
  currentIndex?: number;
}

/** A sheet takes its height from its content, so a list in one has to choose its own. */
export function SheetList<Item>({ currentIndex = 0, ...list }: Props<Item>): ReactElement {
  const window = useWindowDimensions();
  const rowHeight = ROW_HEIGHT * Math.max(1, window.fontScale * 0.6);
  const room = Math.min(window.height * 0.55, window.height - ROOM_AROUND);
  const height = Math.min(list.data.length * rowHeight + 1, room);
  const isCurrentHidden = (currentIndex + 1) * rowHeight > height;
  return (
    <View style={{ height, borderRadius: radius.card, overflow: 'hidden' }}>
      <FlashList
        {...list}
        nestedScrollEnabled
        initialScrollIndex={isCurrentHidden ? currentIndex - 1 : undefined}
      />
    </View>
  );
}
