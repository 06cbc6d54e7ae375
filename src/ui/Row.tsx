import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View, type PressableProps } from 'react-native';

import { radius, space, type Tone } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { panel } from './surfaces';
import { Text } from './Text';
import { Tile, type TileLook } from './Tile';

/** Where a row stands in its card. Rows draw the card themselves, so that lists can recycle them. */
export type RowPlace = 'only' | 'first' | 'middle' | 'last';

export function rowPlace(index: number, count: number): RowPlace {
  if (count === 1) return 'only';
  if (index === 0) return 'first';
  return index === count - 1 ? 'last' : 'middle';
}

export const ROW_HEIGHT = 53;
const LARGE_TEXT = 1.4;

interface Props extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  titleTone?: Tone;
  place?: RowPlace;
  /** Steps of indentation. */
  indent?: number;
  tile?: TileLook;
  detail?: string;
  /** A detail with a tone is a message, and is never cut short. */
  detailTone?: Tone;
  /** Shown at the end, as part of the row. */
  trailing?: ReactNode;
  /** Shown at the end, as a control of its own. */
  control?: ReactNode;
  onPress?(): void;
  /** A long press. Screen readers offer it as an action with this label. */
  hold?: { label: string; onHold(): void };
}

/** The one list shape: a tile, up to two lines, and one thing at the end. */
export function Row(props: Props): ReactElement {
  const {
    title,
    titleTone,
    place = 'only',
    indent = 0,
    tile,
    detail,
    detailTone,
    trailing,
    control,
    hold,
    ...press
  } = props;
  const styles = useStyles();
  // Large text gets a second line, and the tile's room.
  const hasLargeText = useWindowDimensions().fontScale > LARGE_TEXT;
  const lines = hasLargeText ? 2 : 1;
  const body = [styles.body, Boolean(control) && styles.beforeControl];
  const content = (
    <>
      {tile && !hasLargeText && <Tile glyph={tile.glyph} tone={tile.tone} />}
      <View style={[styles.lines, { paddingStart: indent * space.l }]}>
        <Text variant="row" tone={titleTone} numberOfLines={lines}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            variant="detail"
            tone={detailTone ?? 'faint'}
            numberOfLines={detailTone ? undefined : lines}
          >
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, styles[place]]}>
      {press.onPress ? (
        <Pressable
          role="button"
          {...press}
          onLongPress={hold?.onHold}
          accessibilityActions={hold && [{ name: 'longpress', label: hold.label }]}
          onAccessibilityAction={hold?.onHold}
          style={({ pressed }) => [body, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={body}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const OPEN_TOP = { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 };
const OPEN_BOTTOM = { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 };

const useStyles = themedStyles((colors) => ({
  row: { ...panel(colors, radius.card), flexDirection: 'row', overflow: 'hidden' },
  only: {},
  first: OPEN_BOTTOM,
  middle: { ...OPEN_TOP, ...OPEN_BOTTOM },
  last: OPEN_TOP,
  body: {
    flex: 1,
    minHeight: ROW_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 9,
  },
  beforeControl: { paddingEnd: 0 },
  pressed: { opacity: 0.55 },
  lines: { flex: 1 },
  control: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
}));
