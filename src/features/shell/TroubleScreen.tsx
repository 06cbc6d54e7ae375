import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/useTheme';
import { EmptyState } from '@/ui/EmptyState';

type Props = Pick<ComponentProps<typeof EmptyState>, 'title' | 'hint' | 'action'>;

/** Covers the whole app. It stands outside the router, which may be what failed. */
export function TroubleScreen(props: Props): ReactElement {
  const backgroundColor = useTheme().colors.canvas;
  return (
    <View role="alert" style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <EmptyState glyph={TriangleAlert} tone="amber" {...props} />
    </View>
  );
}
