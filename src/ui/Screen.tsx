import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface Props {
  /** A document's screen: on paper, and as wide as the device rather than a centred column. */
  paper?: boolean;
  children: ReactNode;
}

/** Keeps content clear of the status bar and the notch. Content may scroll under the home bar. */
export function Screen({ paper, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const ground = {
    backgroundColor: paper ? colors.paper : colors.canvas,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.fill, ground]}>
      <View style={[styles.fill, !paper && styles.column]}>{children}</View>
    </View>
  );
}

/** The padding of a screen's scrolling content, which ends above the home bar. */
export function useContentPadding(): ViewStyle {
  return { paddingHorizontal: space.l, paddingBottom: useSafeAreaInsets().bottom + space.xl };
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
