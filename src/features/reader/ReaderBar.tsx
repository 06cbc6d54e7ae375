import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Heading, PageChannel } from '@/core/pageMessages';
import type { DocumentRecord } from '@/core/records';
import { chooseFolderAndMove } from '@/features/shared/folders/moveToFolder';
import { useFolder } from '@/features/shared/folders/useFolder';
import { folderLook } from '@/features/shared/looks';
import { usePageEvent } from '@/features/shared/page/usePage';
import { useLibrary } from '@/features/shared/useLibrary';
import { useServices } from '@/services';
import { size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { FloatingBar } from '@/ui/FloatingBar';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { present } from '@/ui/overlays';
import { BAR_TEXT_GROWTH, Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { OutlineSheet } from './OutlineSheet';

interface Props {
  document: DocumentRecord;
  page: PageChannel;
  onFind(): void;
}

/** Filing, Outline and Find, within a thumb's reach. It slides away while the person reads down. */
export function ReaderBar({ document, page, onFind }: Props): ReactElement {
  const styles = useStyles();
  const library = useLibrary();
  const { diagnostics } = useServices();
  const { title, tile } = folderLook(useFolder(document.folderId));
  const [isAway, setIsAway] = useState(false);

  usePageEvent(page, 'scrolled', ({ readingDown }) => setIsAway(readingDown));
  usePageEvent(page, 'outline', async (outline) => {
    diagnostics.track('outline_open', {});
    const heading = await present<Heading>((overlay) => (
      <OutlineSheet overlay={overlay} outline={outline} documentName={document.displayName} />
    ));
    if (heading) page.send({ type: 'jump', line: heading.line });
  });

  return (
    <FloatingBar away={isAway}>
      <Touchable
        aria-label={`Move to folder, now in ${title}`}
        onPress={() => chooseFolderAndMove(library, [document])}
        style={styles.folder}
      >
        <Icon {...tile} size={19} />
        <Text
          variant="control"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          style={styles.folderName}
        >
          {title}
        </Text>
      </Touchable>
      <View style={styles.divider} />
      <IconButton
        glyph={List}
        label="Outline"
        onPress={() => page.send({ type: 'requestOutline' })}
      />
      <IconButton glyph={Search} label="Find" onPress={onFind} />
    </FloatingBar>
  );
}

const useStyles = themedStyles((colors) => ({
  folder: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
  },
  folderName: { maxWidth: 128 },
  divider: { width: 1, height: 18, marginHorizontal: 2, backgroundColor: colors.line },
}));
