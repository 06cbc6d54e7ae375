import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { goBack } from '@/features/shared/navigation';
import licenses from '@/generated/licenses';
import { Card } from '@/ui/Card';
import { Row, rowPlace } from '@/ui/Row';
import { Screen, useContentPadding } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { BackButton, BarTitle, TitleBar } from '@/ui/TitleBar';

export function LicencesScreen(): ReactElement {
  const [openIndex, setOpenIndex] = useState<number>();
  return (
    <Screen>
      <TitleBar>
        <BackButton onPress={goBack} />
        <BarTitle title="Licences" subtitle="The open source in Uncrease" />
      </TitleBar>
      <FlashList
        data={licenses}
        contentContainerStyle={useContentPadding()}
        renderItem={({ item, index }) => {
          const isOpen = index === openIndex;
          return (
            <>
              <Row
                title={item.name}
                detail={`${item.version} · ${item.license}`}
                place={rowPlace(index, licenses.length + Number(isOpen))}
                aria-expanded={isOpen}
                onPress={() => setOpenIndex(isOpen ? undefined : index)}
              />
              {isOpen && (
                <Card style={styles.terms}>
                  <Text selectable variant="detail" tone="soft">
                    {unwrap(item.text)}
                  </Text>
                </Card>
              )}
            </>
          );
        }}
      />
    </Screen>
  );
}

/** Licences come wrapped for a terminal. */
function unwrap(text: string): string {
  return text.replace(/(\S) *\n *(?=[\w"(])/g, '$1 ');
}

const styles = StyleSheet.create({ terms: { borderRadius: 0, borderTopWidth: 0 } });
