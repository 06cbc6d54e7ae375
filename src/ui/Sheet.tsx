import { BottomSheet } from '@expo/ui/community/bottom-sheet';
import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import type { Overlay } from './overlays';
import { BAR_TEXT_GROWTH, Text } from './Text';
import { CloseButton } from './TitleBar';

/** Material's limit. Past it, Android centres a parent of the window's width over the sheet. */
const MAX_WIDTH = 640;

interface Props {
  overlay: Overlay;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** The system's bottom sheet, with our heading. */
export function Sheet({ overlay, title, subtitle, children }: Props): ReactElement {
  const styles = useStyles();
  const sheet = useRef<ComponentRef<typeof BottomSheet>>(null);
  const line = { numberOfLines: 1, maxFontSizeMultiplier: BAR_TEXT_GROWTH };

  // Closing through the `index` prop would skip the animation on Android.
  useEffect(() => {
    if (!overlay.isOpen) sheet.current?.close();
  }, [overlay.isOpen]);

  return (
    <BottomSheet
      ref={sheet}
      enablePanDownToClose
      handleComponent={null}
      backgroundStyle={styles.ground}
      onClose={overlay.onClosed}
    >
      <View style={styles.content}>
        <View style={styles.handle} />
        <View style={styles.head}>
          <View style={styles.titles}>
            <Text role="heading" variant="sheet" {...line}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="detail" tone="faint" {...line}>
                {subtitle}
              </Text>
            )}
          </View>
          <CloseButton onPress={() => overlay.close()} />
        </View>
        {children}
      </View>
    </BottomSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: {
    maxWidth: MAX_WIDTH,
    marginLeft: 'auto',
    marginRight: 'auto',
    padding: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.canvas,
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
  content: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    gap: space.m,
    padding: space.l,
    paddingTop: space.s,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingStart: space.xs },
  titles: { flex: 1 },
}));
