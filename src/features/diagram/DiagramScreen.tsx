import { Redirect } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/features/shared/navigation';
import { useOpenedDiagram } from '@/features/shared/openedDiagram';
import { useServices } from '@/services';
import { useTheme } from '@/theme/useTheme';
import { FLOATING_BAR_ROOM } from '@/ui/FloatingBar';
import { Screen } from '@/ui/Screen';
import { BarTitle, CloseButton, TitleBar } from '@/ui/TitleBar';

import { frame, type Size } from './framing';
import { parseDrawing } from './parseDrawing';
import { ZoomableDrawing } from './ZoomableDrawing';

export function DiagramScreen(): ReactElement {
  const diagram = useOpenedDiagram();
  if (!diagram) return <Redirect href="/" />;
  return (
    <Screen paper>
      <TitleBar>
        <CloseButton onPress={goBack} />
        <BarTitle title={diagram.title ?? 'Diagram'} subtitle={diagram.documentName} />
      </TitleBar>
      <Stage svg={diagram.svg} />
    </Screen>
  );
}

function Stage({ svg }: { svg: string }): ReactElement {
  const { diagnostics } = useServices();
  const { bottom } = useSafeAreaInsets();
  // The diagram's colours are fixed, so it keeps its ground if the theme changes while it is open.
  const [ground] = useState(useTheme().colors.paper);
  const [stage, setStage] = useState<Size>();
  const drawing = useMemo(() => parseDrawing(svg), [svg]);
  const framing = useMemo(() => {
    // Only its size: the framing is copied to the UI thread.
    const { width, height } = drawing;
    return stage && frame({ width, height }, stage, bottom + FLOATING_BAR_ROOM);
  }, [bottom, drawing, stage]);

  useEffect(() => diagnostics.track('diagram_open', {}), [diagnostics]);

  return (
    <View
      style={[styles.stage, { backgroundColor: ground }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setStage({ width: layout.width, height: layout.height })
      }
    >
      {framing && (
        <ZoomableDrawing
          // Turning the phone starts again from the whole diagram.
          key={`${framing.stage.width} ${framing.stage.height}`}
          drawing={drawing}
          framing={framing}
          ground={ground}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
