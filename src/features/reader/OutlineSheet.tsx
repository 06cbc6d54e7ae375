import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import type { Heading, PageEvent } from '@/core/pageMessages';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import type { Overlay } from '@/ui/overlays';
import { Row, rowPlace } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { SheetList } from '@/ui/SheetList';
import { Text } from '@/ui/Text';

interface Props {
  overlay: Overlay<Heading>;
  outline: PageEvent<'outline'>;
  documentName: string;
}

export function OutlineSheet({
  overlay,
  outline: { headings, current },
  documentName,
}: Props): ReactElement {
  const topLevel = headings.reduce((top, { level }) => Math.min(top, level), Infinity);
  return (
    <Sheet overlay={overlay} title="Outline" subtitle={documentName}>
      {headings.length === 0 ? (
        <Card>
          <Text tone="faint">This file has no headings. Use Find to move around in it.</Text>
        </Card>
      ) : (
        <SheetList
          data={headings}
          currentIndex={current}
          renderItem={({ item: heading, index }) => (
            <Row
              title={heading.text || 'Untitled'}
              indent={heading.level - topLevel}
              place={rowPlace(index, headings.length)}
              onPress={() => overlay.close(heading)}
              {...(index === current && {
                titleTone: 'accent',
                'aria-label': `${heading.text}, current section`,
                trailing: <Icon glyph={Check} tone="accent" />,
              })}
            />
          )}
        />
      )}
    </Sheet>
  );
}
