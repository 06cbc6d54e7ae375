import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { crypto } from '@/adapters/crypto';
import { device } from '@/adapters/device';
import { createDiagnostics, postTo } from '@/adapters/diagnostics';
import { filePicker } from '@/adapters/filePicker';
import { folderAccess } from '@/adapters/folderAccess';
import { watchIncomingFiles } from '@/adapters/incomingFiles';
import { printer } from '@/adapters/printer';
import { privateFiles } from '@/adapters/privateFiles';
import { repository } from '@/adapters/repository';
import { sharing } from '@/adapters/sharing';
import { WebView } from '@/adapters/WebView';
import { Root } from '@/Root';
import type { Services } from '@/services';

const services: Services = {
  repository,
  privateFiles,
  folderAccess,
  sharing,
  crypto,
  filePicker,
  printer,
  device,
  WebView,
  incomingFiles: watchIncomingFiles(),
  diagnostics: createDiagnostics(
    postTo(Constants.expoConfig?.extra?.diagnosticsEndpoint, {
      version: device.appVersion,
      system: Platform.OS,
    }),
  ),
  now: () => Date.now(),
};

function App(): ReactNode {
  return <Root services={services} />;
}

void preventAutoHideAsync();
registerRootComponent(App);
