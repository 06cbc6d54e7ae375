import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/theme/useTheme';

import { fadeIn } from './motion';
import type { Overlay } from './overlays';

interface Props {
  overlay: Overlay;
  label: string;
  dimmed?: boolean;
  /** Ignores taps outside, so that a stray one loses nothing that was typed. */
  sticky?: boolean;
  children: ReactNode;
}

/** The layer over the app on which dialogs and menus stand. */
export function Popup({ overlay, label, dimmed, sticky, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { isOpen, close, onClosed } = overlay;

  // Android closes a Modal at once, and never calls onDismiss.
  useEffect(() => {
    if (!isOpen && Platform.OS === 'android') onClosed();
  }, [isOpen, onClosed]);

  return (
    <Modal
      aria-label={label}
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => close()}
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
