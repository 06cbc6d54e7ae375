import { native, resetPhone } from './fakes';
import { attach } from './fakes/intents';
import {
  bytesOf,
  CONTAINER,
  disk,
  DOCUMENTS,
  isAndroid,
  provided,
  textOf,
  uriOfPath,
} from './fakes/storage';

import { handedOverFile } from '@/adapters/externalFile';
import { filePicker } from '@/adapters/filePicker';

const SIX_MB = new Uint8Array(6 * 1024 * 1024);

beforeEach(resetPhone);

test('a size is found without loading the content', async () => {
  expect(await handedOverFile(attach('big.md', SIX_MB)).size()).toBe(SIX_MB.length);
  expect(disk.bytesLoaded).toBe(0);
});

test.each(['# Notes', ''])('the file %j is read, and leaves nothing behind', async (text) => {
  const file = handedOverFile(attach('notes.md', text));

  expect(await file.size()).toBe(text.length);
  expect(textOf(await file.read())).toBe(text);
  await file.release();
  expect(disk.files.size).toBe(0);
  expect(provided.has(file.uri)).toBe(isAndroid);
});

describe('Import', () => {
  const { getDocumentAsync } = native.ExpoDocumentPicker;

  test('offers every type, and keeps the real URI, which tells the source', async () => {
    const copy = `${CONTAINER}/tmp/app.uncrease.reader-Inbox/Read me.md`;
    const download = 'content://com.android.providers.downloads.documents/document/msf%3A31';
    if (isAndroid) provided.set(download, { name: 'Read me.md', bytes: bytesOf('hello') });
    else disk.put(copy, bytesOf('hello'));
    const uri = isAndroid ? download : uriOfPath(`/private${copy}`);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });

    const [file] = await filePicker.pick();

    expect(getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({ type: ['*/*'], multiple: true, copyToCacheDirectory: false }),
    );
    expect(file!.uri).toBe(uri);
    expect(await file!.name()).toBe('Read me.md');
    expect(textOf(await file!.read())).toBe('hello');
    await file!.release();
    expect(disk.files.size).toBe(0);
  });

  test('gives nothing when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await filePicker.pick()).toEqual([]);
  });
});

if (isAndroid) {
  const MAIL = 'content://com.google.android.gm.sapi/reader@example.com/attachment/0.1';

  test('a pipe, which measures zero, is read whole', async () => {
    provided.set(MAIL, { bytes: bytesOf('# Streamed'), isPipe: true });
    const file = handedOverFile(MAIL);

    expect(await file.size()).toBe(10);
    expect(textOf(await file.read())).toBe('# Streamed');
    expect(await file.name()).toBeNull();
  });

  test('a large pipe is measured without being loaded', async () => {
    provided.set(MAIL, { bytes: SIX_MB, isPipe: true });
    const file = handedOverFile(MAIL);

    expect(await file.size()).toBe(SIX_MB.length);
    expect(disk.bytesLoaded).toBe(0);
    await file.release();
    expect(disk.files.size).toBe(0);
  });

  test('a pipe that fills the disk says so, and leaves nothing behind', async () => {
    provided.set(MAIL, { bytes: SIX_MB, isPipe: true });
    disk.freeBytes = 2 ** 21;
    const file = handedOverFile(MAIL);

    await expect(file.size()).rejects.toMatchObject({ reason: 'diskFull' });
    await file.release();
    expect(disk.files.size).toBe(0);
  });

  test('a URI with ///, which Expo collapses, is still read', async () => {
    const uri =
      'content://com.google.android.apps.nbu.files.provider/1/file:///sdcard/Download/a.md';
    provided.set(uri, { name: 'a.md', bytes: bytesOf('# A') });
    const file = handedOverFile(uri);

    expect([await file.name(), textOf(await file.read())]).toEqual(['a.md', '# A']);
  });

  test("a sender's name is never used as a path", async () => {
    const file = handedOverFile(attach('../../databases/RKStorage-journal', 'x'));

    expect(await file.name()).toBe('../../databases/RKStorage-journal');
    expect(disk.files.size).toBe(0);
  });

  test('a lapsed grant fails the read, and never reads as an empty file', async () => {
    const file = handedOverFile(MAIL);

    await expect(file.read()).rejects.toThrow('Permission Denial');
    expect(await file.name()).toBeNull();
    await expect(file.release()).resolves.toBeUndefined();
  });
} else {
  test.each(['/var/mobile/Library/Mobile Documents/Vault/Inbox/a.md', `${DOCUMENTS}/copies/a.md`])(
    'releasing %s, which is no Inbox copy, keeps it',
    async (path) => {
      disk.put(path, bytesOf('# A'));
      await handedOverFile(uriOfPath(path)).release();
      expect(disk.files.has(path)).toBe(true);
    },
  );
}
