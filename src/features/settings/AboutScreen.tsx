import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { goBack } from '@/features/shared/navigation';
import { useServices } from '@/services';
import { space } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { RowValue } from '@/ui/RowValue';
import { Screen, useContentPadding } from '@/ui/Screen';
import { SectionLabel } from '@/ui/SectionLabel';
import { Text } from '@/ui/Text';
import { BackButton, BarTitle, TitleBar } from '@/ui/TitleBar';

const PROMISES = [
  {
    title: 'Your files stay on this phone',
    text: 'There is no account and no sync, and the library is left out of phone backups. A file leaves only when you share it. Removing the app removes its copies, with any changes made only here.',
  },
  {
    title: 'Documents fetch nothing',
    text: 'A remote image loads only when you tap it, and a link opens only after you confirm it.',
  },
  {
    title: 'Diagnostics are anonymous',
    text: 'They count installs, feature use and crashes. They never hold file names, text or an identifier, and you can turn them off in Settings.',
  },
];

export function AboutScreen(): ReactElement {
  const { device } = useServices();
  return (
    <Screen>
      <TitleBar>
        <BackButton onPress={goBack} />
        <BarTitle title="About" />
      </TitleBar>
      <ScrollView contentContainerStyle={useContentPadding()}>
        <View style={styles.identity}>
          <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.mark} />
          <Text variant="sheet">Uncrease</Text>
          <Text tone="faint">Version {device.appVersion}</Text>
        </View>

        <SectionLabel title="Privacy" />
        <Card>
          {PROMISES.map(({ title, text }) => (
            <View key={title} style={styles.promise}>
              <Text variant="row">{title}</Text>
              <Text variant="detail" tone="faint">
                {text}
              </Text>
            </View>
          ))}
        </Card>

        <SectionLabel title="Open source" />
        <Row
          tile={{ glyph: Scale, tone: 'violet' }}
          title="Licences"
          trailing={<RowValue leadsOn />}
          onPress={() => router.navigate('/licences')}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: space.l },
  mark: { width: 88, height: 88, borderRadius: 20, marginBottom: space.m },
  promise: { gap: 2 },
});
