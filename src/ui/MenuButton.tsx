import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { ActionList, type Action } from './ActionList';
import { IconButton } from './IconButton';
import { present, type Overlay } from './overlays';
import { Popup } from './Popup';
import { lifted } from './surfaces';

const MENU_WIDTH = 250;

/** The "More" button, with a menu that hangs from it. */
export function MenuButton({ actions }: { actions: readonly Action[] }): ReactElement {
  const button = useRef<View>(null);

  function open(): void {
    button.current?.measure(async (_x, _y, width, height, pageX, pageY) => {
      const corner = { x: pageX + width, y: pageY + height + space.s };
      const action = await present<Action>((overlay) => (
        <Menu overlay={overlay} actions={actions} corner={corner} />
      ));
      action?.onPress();
    });
  }

  return (
    <View ref={button} collapsable={false}>
      <IconButton glyph={Ellipsis} label="More" onPress={open} />
    </View>
  );
}

interface MenuProps {
  overlay: Overlay<Action>;
  actions: readonly Action[];
  /** Where its top right corner goes. */
  corner: { x: number; y: number };
}

function Menu({ overlay, actions, corner }: MenuProps): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const place = {
    top: corner.y,
    right: Math.max(window.width - corner.x, space.s),
    width: Math.min(MENU_WIDTH * window.fontScale, corner.x - space.s),
    maxHeight: window.height - corner.y - useSafeAreaInsets().bottom - space.s,
  };
  return (
    <Popup overlay={overlay} label="Menu">
      <View style={[styles.menu, place]}>
        <ActionList actions={actions} onChoose={overlay.close} />
      </View>
    </Popup>
  );
}

const useStyles = themedStyles((colors) => ({
  menu: { ...lifted(colors), position: 'absolute', borderRadius: radius.card },
}));
