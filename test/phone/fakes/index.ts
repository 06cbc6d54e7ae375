// Import this first. It replaces the native half of each Expo module with a fake that behaves as
// the installed Kotlin or Swift does, so that Expo's JavaScript and our adapters run unchanged.
import { createHash, randomUUID } from 'node:crypto';

import { expo as manifest } from '../../../app.json';
import { DisplayName, FileSystem, legacyFileSystem } from './fileSystem';
import { ExpoLinking, ExpoSharing, resetIntents } from './intents';
import { ExpoFetchModule } from './network';
import { resetStorage } from './storage';

export const native = {
  FileSystem,
  ExponentFileSystem: legacyFileSystem,
  DisplayName,
  ExpoLinking,
  ExpoSharing,
  ExpoFetchModule,
  ExponentConstants: { manifest, executionEnvironment: 'bare' },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoUI: { getMaterialColors: () => ({}) },
  ExpoClipboard: { setStringAsync: jest.fn(async () => true) },
  ExpoWebBrowser: {
    openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
    dismissBrowser: jest.fn().mockRejectedValue(new Error('WebBrowserNotOpenException')),
  },
  ExpoSystemUI: { setBackgroundColorAsync: jest.fn() },
  ExpoLocalization: { getCalendars: jest.fn(() => [{ firstWeekday: 2 as number | null }]) },
  ExpoHaptics: {
    performHapticsAsync: jest.fn(),
    selectionAsync: jest.fn(),
    impactAsync: jest.fn(),
  },
  ExpoSplashScreen: { preventAutoHideAsync: jest.fn(), hide: jest.fn() },
  ExpoCrypto: {
    randomUUID,
    digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
  },
};

const core = jest.requireMock('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const stock = core[lookUp];
  core[lookUp] = (name) => native[name] ?? stock(name);
}
jest.dontMock('expo-file-system/legacy');

// A phone has no Buffer, and @exodus/bytes takes other paths where it finds one.
Reflect.deleteProperty(globalThis, 'Buffer');

export function resetPhone() {
  resetStorage();
  resetIntents();
  jest.clearAllMocks();
}
