import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { Folder } from '@/core/records';
import { folderLook } from '@/features/shared/looks';
import { goBack } from '@/features/shared/navigation';
import { showFailure } from '@/features/shared/showFailure';
import { useLibrary, useLibraryState } from '@/features/shared/useLibrary';
import { useServices } from '@/services';
import { size, space } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Screen, useContentPadding } from '@/ui/Screen';
import { BackButton, BarTitle, TitleBar } from '@/ui/TitleBar';

export function ReorderScreen(): ReactElement {
  const library = useLibrary();
  const { device } = useServices();
  const folders = useLibraryState((state) => state.folders);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps a dragged order of its own, so after a failed write it has to start afresh.
  const [failures, setFailures] = useState(0);

  function store(order: readonly Folder[]): void {
    library.folders.reorder(order.map(({ id }) => id)).catch((error: unknown) => {
      setFailures((count) => count + 1);
      showFailure(error);
    });
  }

  function moveTo(folder: Folder, index: number): void {
    const order = folders.filter((other) => other !== folder);
    order.splice(index, 0, folder);
    store(order);
  }

  return (
    <Screen>
      <TitleBar>
        <BackButton onPress={goBack} />
        <BarTitle title="Reorder folders" subtitle="Drag a handle, or use the arrows" />
      </TitleBar>
      <Animated.ScrollView
        ref={scroller}
        contentContainerStyle={[useContentPadding(), styles.content]}
      >
        <Sortable.Grid
          key={failures}
          data={[...folders]}
          rowGap={space.s}
          customHandle
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          scrollableRef={scroller}
          onDragStart={() => device.haptic('hold')}
          onDragEnd={({ data }) => store(data)}
          renderItem={({ item: folder, index }) => (
            <Row
              {...folderLook(folder)}
              control={
                <>
                  <IconButton
                    glyph={ArrowUp}
                    tone="soft"
                    label={`Move up: ${folder.name}`}
                    disabled={index === 0}
                    onPress={() => moveTo(folder, index - 1)}
                  />
                  <IconButton
                    glyph={ArrowDown}
                    tone="soft"
                    label={`Move down: ${folder.name}`}
                    disabled={index === folders.length - 1}
                    onPress={() => moveTo(folder, index + 1)}
                  />
                  <Sortable.Handle>
                    <View style={styles.handle}>
                      <Icon glyph={GripHorizontal} tone="faint" />
                    </View>
                  </Sortable.Handle>
                </>
              }
            />
          )}
        />
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.m },
  handle: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
