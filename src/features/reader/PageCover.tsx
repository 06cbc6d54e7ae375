import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { describeFailure } from '@/core/failure';
import { useTheme } from '@/theme/useTheme';
import { EmptyState } from '@/ui/EmptyState';

import type { ReadingState } from './useReading';

/** Lies over the page until it has the right text, so that the page can stay loaded beneath. */
export function PageCover({
  state,
  onRetry,
}: {
  state: ReadingState;
  onRetry(): void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[StyleSheet.absoluteFill, { justifyContent: 'center', backgroundColor: colors.paper }]}
    >
      {state.status === 'failed' ? (
        <EmptyState
          glyph={FileX}
          tone="amber"
          title="Couldn't open this file"
          hint={describeFailure(state.error)}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      ) : (
        <ActivityIndicator aria-label="Opening" color={colors.faint} />
      )}
    </View>
  );
}
