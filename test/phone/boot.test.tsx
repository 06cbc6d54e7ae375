// The phone's own entry point, with every real adapter, from an intent to the Reader.
import { native, resetPhone } from './fakes';
import { attach, openWith, shareSheet, shareToApp } from './fakes/intents';
import { disk, isAndroid } from './fakes/storage';
import './fakes/views';
import { commands, emit } from './fakes/webView';

import {
  act,
  configure,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { toast } from 'sonner-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// It looks for a running Metro.
jest.mock('@expo/metro-runtime', () => ({}));
const mockLoadBundle = jest.fn((name) => ({ default: `${name} script` }));
jest.mock('@/generated/mermaid', () => mockLoadBundle('mermaid'));
jest.mock('@/generated/maths', () => mockLoadBundle('maths'));
configure({ asyncUtilTimeout: 60_000 });

const PLAN = '# Plan\n\n- [ ] Pack\n';
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const createLibrary = jest.spyOn(jest.requireActual('@/library/createLibrary'), 'createLibrary');
let App;
let library;

/** The first launch is a new process. The others are a new activity in the same one. */
async function launch() {
  if (!App) {
    jest.requireActual('../../index');
    App = registerComponent.mock.lastCall![1]();
  }
  await renderAsync(<App />);
  library ??= createLibrary.mock.results[0]!.value;
  await waitFor(() => expect(native.ExpoSplashScreen.hide).toHaveBeenCalled());
}

const pageSays = (message) => emit('onMessage', { data: JSON.stringify(message) });

async function press(name: string | RegExp) {
  const control = await screen.findByRole(/button|menuitem/, { name });
  await act(async () => fireEvent.press(control));
}

async function expectReader(name: string, text: string) {
  await screen.findByRole('heading', { name });
  await pageSays({ type: 'ready' });
  await waitFor(() => {
    const sent = commands.postMessage.mock.calls.map(([, data]) => JSON.parse(data));
    expect(sent.findLast(({ type }) => type === 'show')).toMatchObject({ text });
  });
}

beforeEach(async () => {
  await library?.documents.remove([...library.store.getState().documents.keys()]);
  resetPhone();
});

afterEach(() => act(async () => void toast.dismiss()));

test('cold: an attachment opens in the Reader, with the Library behind it', async () => {
  openWith(attach('Trip plan.md', PLAN), 'cold');
  await launch();
  await expectReader('Trip plan', PLAN);

  await press('Back');
  await press(isAndroid ? /WhatsApp/ : /Other/);
  expect(await screen.findByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('Trip plan')).toBeOnTheScreen();
});

test('warm: each attachment opens in the Reader', async () => {
  await launch();
  await screen.findByText(/No Markdown files yet/);

  await act(async () => openWith(attach('Trip plan.md', PLAN), 'warm'));
  await expectReader('Trip plan', PLAN);
  await act(async () => openWith(attach('Other.md', '# Other'), 'warm'));
  await expectReader('Other', '# Other');
});

test('a recreated activity reuses the library', async () => {
  await launch();
  await screen.unmountAsync();
  createLibrary.mockClear();

  await launch();
  expect(createLibrary).not.toHaveBeenCalled();
});

test('Mermaid and maths are not loaded until the page requests one', async () => {
  openWith(attach('Trip plan.md', PLAN), 'cold');
  await launch();
  await expectReader('Trip plan', PLAN);
  expect(mockLoadBundle).not.toHaveBeenCalled();

  await pageSays({ type: 'needBundle', bundle: 'mermaid' });
  await pageSays({ type: 'needBundle', bundle: 'maths' });
  expect(mockLoadBundle.mock.calls).toEqual([['mermaid'], ['maths']]);
});

test('a tick is stored, and shared under the name of the file', async () => {
  openWith(attach('Trip [v2].md', PLAN), 'cold');
  await launch();
  await expectReader('Trip [v2]', PLAN);

  await pageSays({ type: 'taskToggle', line: 3, checked: true });
  await screen.findByText("Changes saved in the app's copy.");
  await press('More');
  await press('Share original');
  await press('With my changes');

  await waitFor(() =>
    expect(shareSheet).toEqual([
      { name: 'Trip [v2].md', mimeType: 'text/markdown', text: PLAN.replace('[ ]', '[x]') },
    ]),
  );
});

test('a 6 MB attachment is refused unread, and leaves nothing behind', async () => {
  openWith(attach('Huge.md', new Uint8Array(6 * 1024 * 1024)), 'cold');
  await launch();

  expect(await screen.findByText('File too large to open')).toBeOnTheScreen();
  expect(disk).toMatchObject({ bytesLoaded: 0, files: new Map() });
});

test('a sheet and the editor mount with their native parts, and an edit is saved', async () => {
  openWith(attach('Trip plan.md', PLAN), 'cold');
  await launch();
  await expectReader('Trip plan', PLAN);

  await press('More');
  await press('Edit');
  fireEvent.changeText(await screen.findByLabelText('Markdown text'), '# Café ☕');
  await press('Save');
  await expectReader('Trip plan', '# Café ☕');

  await press('More');
  await press('Move to folder');
  expect(await screen.findByText('New folder')).toBeOnTheScreen();
});

if (isAndroid) {
  test('cold: a shared file opens in the Reader', async () => {
    shareToApp([attach('Trip plan.md', PLAN)], 'cold');
    await launch();
    await expectReader('Trip plan', PLAN);
  });
}
