import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/theme/useTheme';

import { fadeIn } from './motion';
import type { Overlay } from './overlays';
import { useModalPresentation } from './useModalPresentation';

interface Props {
  overlay: Overlay;
  label: string;
  dimmed?: boolean;
  /** Ignores taps outside, so that a stray one loses nothing that was typed. */
  sticky?: boolean;
  onShow?(): void;
  children: ReactNode;
}

/** The layer over the app on which dialogs and menus stand. */
export function Popup({ overlay, label, dimmed, sticky, onShow, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { isOpen, close, onClosed } = overlay;
  const { attempt, isPending, markShown } = useModalPresentation();

  // `onDismiss` never fires on Android, or for a Modal that iOS has not presented.
  useEffect(() => {
    if (!isOpen && (Platform.OS === 'android' || isPending)) onClosed();
  }, [isOpen, isPending, onClosed]);

  function handleShow(): void {
    markShown();
    onShow?.();
  }

  return (
    <Modal
      key={attempt}
      aria-label={label}
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => close()}
      onShow={handleShow}
      onDismiss={onClosed}
    >
      <Animated.View
        style={[styles.layer, fadeIn, dimmed && { backgroundColor: colors.scrim }]}
        onAccessibilityEscape={() => close()}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={sticky}
          onPress={() => close()}
          style={[StyleSheet.absoluteFill, styles.outside]}
        />
        {children}
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  outside: { outlineStyle: 'solid', outlineWidth: 0 },
});
