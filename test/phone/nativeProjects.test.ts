// Generates the Android or the iOS project in a scratch folder, and reads what would be built.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Platform } from 'react-native';

import { schemes } from '@/theme/tokens';

const ROOT = join(__dirname, '../..');
let project: string;
let introspected;

const read = (path: string) => readFileSync(join(project, Platform.OS, path), 'utf8');

function run(tool: string, ...args: string[]) {
  return execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin', tool), ...args], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'uncrease-native-'));
  for (const part of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(join(ROOT, part), join(project, part), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  run('cli', 'prebuild', '--no-install', '--platform', Platform.OS);
  const config = JSON.parse(run('cli', 'config', '--type', 'introspect', '--json'));
  introspected = config._internal.modResults[Platform.OS];
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

if (Platform.OS === 'android') {
  const manifest = () => introspected.manifest.manifest;
  const application = () => manifest().application[0];
  const activity = () => application().activity[0];
  const values = (elements, name) => elements.map(({ $ }) => $[`android:${name}`]);

  const filterFor = (action: string) =>
    activity()['intent-filter'].find(
      (filter) =>
        values(filter.action, 'name').includes(`android.intent.action.${action}`) &&
        values(filter.data, 'mimeType').includes('text/markdown'),
    );

  test('"Open with" offers the app, also for the nameless binary that WhatsApp sends', () => {
    const { data, category } = filterFor('VIEW');

    expect(data.map(({ $ }) => $)).toEqual(
      ['text/markdown', 'text/x-markdown', 'text/plain', 'application/octet-stream'].map(
        (type) => ({
          'android:scheme': 'content',
          'android:mimeType': type,
        }),
      ),
    );
    expect(values(category, 'name')).toEqual(['android.intent.category.DEFAULT']);
  });

  test('Share offers the app, but not for text/plain, whose file Expo cannot reach', () => {
    expect(values(filterFor('SEND').data, 'mimeType')).toEqual([
      'text/markdown',
      'text/x-markdown',
      'application/octet-stream',
    ]);
    expect(read('app/src/main/res/values/strings.xml')).toMatch(/"share_into_scheme".*>uncrease</);
  });

  test('the only permission is the network, and those that libraries add are removed', () => {
    const permissions = manifest()['uses-permission'].map(({ $ }) => [
      $['android:name'].replace('android.permission.', ''),
      $['tools:node'] ?? 'request',
    ]);
    expect(Object.fromEntries(permissions)).toEqual({
      INTERNET: 'request',
      READ_EXTERNAL_STORAGE: 'remove',
      WRITE_EXTERNAL_STORAGE: 'remove',
      SYSTEM_ALERT_WINDOW: 'remove',
      VIBRATE: 'remove',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('nothing leaves by %s', (road) => {
    expect(application().$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const [, rules] = read('app/src/main/res/xml/data_extraction_rules.xml').split(road);
    for (const domain of ['root', 'file', 'database', 'sharedpref']) {
      expect(rules).toContain(`<exclude domain="${domain}" path="." />`);
    }
  });

  test('one activity takes every file, rotates, and forgets an old intent before it starts', () => {
    expect(activity().$).toMatchObject({
      'android:launchMode': 'singleTask',
      'android:screenOrientation': 'unspecified',
    });
    expect(read('app/src/main/java/app/uncrease/reader/MainActivity.kt')).toMatch(
      /fun onCreate.*LAUNCHED_FROM_HISTORY.*setIntent.*super\.onCreate/s,
    );
  });

  test("AsyncStorage's 6 MB cap is raised", () => {
    expect(read('gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
  });

  test('the module that names files is linked', () => {
    expect(run('autolinking', 'resolve', '--platform', 'android', '--json')).toContain(
      'app.uncrease.displayname.DisplayNameModule',
    );
  });

  test("the splash and the icon have the theme's colours", () => {
    const colors = (folder) => read(`app/src/main/res/${folder}/colors.xml`);
    expect(colors('values')).toContain(`"splashscreen_background">${schemes.light.canvas}`);
    expect(colors('values-night')).toContain(`"splashscreen_background">${schemes.dark.canvas}`);
    expect(colors('values')).toContain(`"iconBackground">${schemes.dark.solid}`);
    expect(read('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  });
} else {
  test('the app is offered for .md and .markdown, and is handed a copy', () => {
    const { infoPlist } = introspected;
    const [markdown] = infoPlist.UTImportedTypeDeclarations;

    expect(markdown).toMatchObject({
      UTTypeIdentifier: 'net.daringfireball.markdown',
      UTTypeConformsTo: ['public.plain-text'],
      UTTypeTagSpecification: { 'public.filename-extension': ['md', 'markdown'] },
    });
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
      markdown.UTTypeIdentifier,
    ]);
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('its files are neither backed up nor shown to a computer', () => {
    expect(read('Uncrease/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*return super/s,
    );
    expect(introspected.infoPlist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
    expect(introspected.infoPlist.UIFileSharingEnabled).toBeFalsy();
  });

  test('it asks for no permission or entitlement, and allows no plain HTTP', () => {
    const { infoPlist, entitlements } = introspected;
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
    expect(entitlements).toEqual({});
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("it rotates, and follows the system's theme", () => {
    expect(introspected.infoPlist).toMatchObject({
      UIUserInterfaceStyle: 'Automatic',
      UISupportedInterfaceOrientations: expect.arrayContaining([
        'UIInterfaceOrientationLandscapeLeft',
      ]),
    });
  });
}
