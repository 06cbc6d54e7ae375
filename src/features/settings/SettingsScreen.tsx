import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Settings } from '@/core/records';
import { showFailure } from '@/features/shared/showFailure';
import { useLibrary, useLibraryState } from '@/features/shared/useLibrary';
import { useServices } from '@/services';
import { space } from '@/theme/tokens';
import { Footnote } from '@/ui/Footnote';
import { LargeTitle } from '@/ui/LargeTitle';
import { Row } from '@/ui/Row';
import { RowValue } from '@/ui/RowValue';
import { Screen, useContentPadding } from '@/ui/Screen';
import { SectionLabel } from '@/ui/SectionLabel';
import { Segments } from '@/ui/Segments';
import { SwitchMark } from '@/ui/SwitchMark';

import { GrantedFolders } from './GrantedFolders';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

const PANE_ORDERS = [
  { value: true, label: 'Editor on top' },
  { value: false, label: 'Preview on top' },
];

export function SettingsScreen(): ReactElement {
  const library = useLibrary();
  const { device } = useServices();
  const { theme, editorOnTop, diagnosticsEnabled } = useLibraryState((state) => state.settings);

  function change(settings: Partial<Settings>): void {
    device.haptic('select');
    library.changeSettings(settings).catch(showFailure);
  }

  return (
    <Screen>
      <LargeTitle title="Settings" />
      <ScrollView contentContainerStyle={useContentPadding()}>
        <SectionLabel title="Theme" />
        <Segments
          label="Theme"
          options={THEMES}
          value={theme}
          onChange={(value) => change({ theme: value })}
        />

        <SectionLabel title="Default pane order" />
        <Segments
          label="Default pane order"
          options={PANE_ORDERS}
          value={editorOnTop}
          onChange={(value) => change({ editorOnTop: value })}
        />

        <GrantedFolders />

        <SectionLabel title="Privacy" />
        <Row
          role="switch"
          aria-checked={diagnosticsEnabled}
          tile={{ glyph: Activity, tone: 'green' }}
          title="Diagnostics"
          trailing={<SwitchMark isOn={diagnosticsEnabled} />}
          onPress={() => change({ diagnosticsEnabled: !diagnosticsEnabled })}
        />
        <Footnote>
          Anonymous counts of installs, feature use and crashes. Never your files or their names.
        </Footnote>

        <View style={styles.about}>
          <Row
            tile={{ glyph: Info, tone: 'faint' }}
            title="About Uncrease"
            trailing={<RowValue value={device.appVersion} leadsOn />}
            onPress={() => router.navigate('/about')}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { paddingTop: space.l } });
