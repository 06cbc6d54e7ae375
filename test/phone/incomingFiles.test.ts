import { native, resetPhone } from './fakes';
import { attach, openWith, shareToApp } from './fakes/intents';
import { bytesOf, disk, DOCUMENTS, isAndroid, textOf, uriOfPath } from './fakes/storage';

import { DeviceEventEmitter } from 'react-native';

import { watchIncomingFiles } from '@/adapters/incomingFiles';
import type { ExternalFile } from '@/core/files';

function listen(incomingFiles = watchIncomingFiles()) {
  const files: ExternalFile[] = [];
  const stop = incomingFiles.subscribe((file) => files.push(file));
  return { files, stop, names: () => Promise.all(files.map((file) => file.name())) };
}

beforeEach(resetPhone);
afterEach(() => DeviceEventEmitter.removeAllListeners('url'));

test('a file that starts the app arrives once, with its name and content', async () => {
  openWith(attach('Plan [v2] 100%.md', '# Plan'), 'cold');
  const { files, names } = listen();

  expect(await names()).toEqual(['Plan [v2] 100%.md']);
  expect(textOf(await files[0]!.read())).toBe('# Plan');
});

test('files opened while the app runs arrive in order', async () => {
  const { names } = listen();
  openWith(attach('a.md', 'a'), 'warm');
  openWith(attach('b.md', 'b'), 'warm');

  expect(await names()).toEqual(['a.md', 'b.md']);
});

test('an incoming file dismisses the in-app browser on iOS', () => {
  listen();
  openWith(attach('a.md', 'a'), 'warm');

  expect(native.ExpoWebBrowser.dismissBrowser).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('files that come during start-up wait for the app, announced or not', async () => {
  openWith(attach('a.md', 'a'), 'cold');
  const incomingFiles = watchIncomingFiles();
  openWith(attach('b.md', 'b'), 'warm');
  openWith(attach('c.md', 'c'), 'unannounced');

  expect(await listen(incomingFiles).names()).toEqual(['a.md', 'b.md', 'c.md']);
});

test('a file that is announced after it was collected arrives once', () => {
  const uri = attach('a.md', 'a');
  openWith(uri, 'unannounced');
  const { files } = listen();
  openWith(uri, 'warm');

  expect(files).toHaveLength(1);
});

test('the same attachment arrives again when it is tapped again', async () => {
  const { files } = listen();
  const uri = attach('a.md', 'a');
  openWith(uri, 'warm');
  await files[0]!.release();
  openWith(uri, 'warm');

  expect(files).toHaveLength(2);
});

test('a new listener is not given a file that the last one took', async () => {
  openWith(attach('a.md', 'a'), 'cold');
  const incomingFiles = watchIncomingFiles();
  const first = listen(incomingFiles);
  await first.files[0]!.release();
  first.stop();
  openWith(attach('b.md', 'b'), 'warm');

  expect(await listen(incomingFiles).names()).toEqual(['b.md']);
  expect(first.files).toHaveLength(1);
});

test('a link is no file', () => {
  const { files } = listen();
  openWith('uncrease://settings', 'warm');

  expect(files).toEqual([]);
});

if (isAndroid) {
  test.each(['cold', 'unannounced', 'warm'] as const)('Share, %s, is taken once', async (start) => {
    const uris = [attach('a.md', 'a'), attach('b.md', 'b')];
    if (start !== 'warm') shareToApp(uris, start);
    const { files, names } = listen();
    if (start === 'warm') shareToApp(uris, start);
    await Promise.all(files.map((file) => file.release()));
    openWith(attach('c.md', 'c'), 'warm');

    expect(await names()).toEqual(['a.md', 'b.md', 'c.md']);
  });

  test('another app cannot point ours at its own private files', () => {
    disk.put(`${DOCUMENTS}/Inbox/copy.md`, bytesOf('private'));
    const { files } = listen();
    openWith(uriOfPath(`${DOCUMENTS}/Inbox/copy.md`), 'warm');

    expect(files).toEqual([]);
  });
}
