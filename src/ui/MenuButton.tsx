import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { Icon, type Glyph } from './Icon';
import { IconButton } from './IconButton';
import { present, type Overlay } from './overlays';
import { Popup } from './Popup';
import { lifted, panel } from './surfaces';
import { Text } from './Text';

export interface MenuItem {
  label: string;
  glyph: Glyph;
  destructive?: boolean;
  onPress(): void;
}

interface Props {
  items: readonly MenuItem[];
  label?: string;
  glyph?: Glyph;
}

/** An icon button with a menu that hangs from it. */
export function MenuButton({ items, label = 'More', glyph = Ellipsis }: Props): ReactElement {
  const button = useRef<View>(null);

  function open(): void {
    button.current?.measure(async (_x, _y, width, height, pageX, pageY) => {
      const corner = { x: pageX + width, y: pageY + height + space.s };
      const item = await present<MenuItem>((overlay) => (
        <Menu overlay={overlay} label={label} items={items} corner={corner} />
      ));
      item?.onPress();
    });
  }

  return (
    <View ref={button} collapsable={false}>
      <IconButton glyph={glyph} label={label} onPress={open} />
    </View>
  );
}

interface MenuProps {
  overlay: Overlay<MenuItem>;
  label: string;
  items: readonly MenuItem[];
  /** Where its top right corner goes. */
  corner: { x: number; y: number };
}

function Menu({ overlay, label, items, corner }: MenuProps): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const place = {
    top: corner.y,
    right: Math.max(window.width - corner.x, space.s),
    width: Math.min(250 * window.fontScale, corner.x - space.s),
    maxHeight: window.height - corner.y - useSafeAreaInsets().bottom - space.s,
  };
  return (
    <Popup overlay={overlay} label={label}>
      <View style={[styles.menu, place]}>
        <ScrollView role="menu" bounces={false} style={styles.items}>
          {items.map((item, index) => (
            <Pressable
              key={item.label}
              role="menuitem"
              onPress={() => overlay.close(item)}
              style={({ pressed }) => [
                styles.item,
                index > 0 && styles.ruled,
                pressed && styles.pressed,
              ]}
            >
              <Text variant="row" tone={item.destructive ? 'danger' : 'ink'} style={styles.label}>
                {item.label}
              </Text>
              <Icon glyph={item.glyph} tone={item.destructive ? 'danger' : 'soft'} size={19} />
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </Popup>
  );
}

const useStyles = themedStyles((colors) => ({
  menu: { ...panel(colors, radius.card), ...lifted(colors), position: 'absolute' },
  items: { borderRadius: radius.card },
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  pressed: { backgroundColor: colors.fill },
  label: { flex: 1 },
}));
