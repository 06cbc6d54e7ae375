// The real repository, on AsyncStorage's own in-memory mock.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { repository } from '@/adapters/repository';

import release1 from '../fixtures/library-1.0.0.json';
import { bytesOf, ENCODERS } from '../support/bytes';
import { attachment, TestPhone } from '../support/testPhone';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

let phone: TestPhone;
beforeEach(async () => {
  await AsyncStorage.clear();
  phone = await TestPhone.start({ repository });
});

const stored = async (key: string) => JSON.parse((await AsyncStorage.getItem(key))!);

test('each record has a key of its own, and a large library comes back whole', async () => {
  await AsyncStorage.setItem('another-library', 'not ours');
  await phone.library.intake.importFiles(
    Array.from({ length: 600 }, (_, index) => attachment(`File ${index}`)),
  );
  const shown = phone.state;
  await phone.restart();
  expect(phone.state).toEqual(shown);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(602);
});

test.each([
  ['cut short', (json: string) => json.slice(0, 40)],
  ['of the wrong shape', (json: string) => json.replace('"starred":false', '"starred":"no"')],
  ['no record at all', () => 'null'],
  ['in a later format', (json: string) => json.replace('"format":1', '"format":2')],
])('a record that is %s is counted and kept, and the rest opens', async (_, damage) => {
  const [id, other] = [await phone.receive('one'), await phone.receive('two')];
  const { localPath } = phone.record(id);
  const key = `uncrease/documents/${id}`;
  const damaged = damage((await AsyncStorage.getItem(key))!);
  await AsyncStorage.setItem(key, damaged);
  await phone.restart();

  expect(phone.state).toMatchObject({ status: 'ready', unreadableRecords: 1 });
  expect(await phone.text(other)).toBe('two');
  await phone.library.documents.remove([other, await phone.receive('one')]);
  expect(await AsyncStorage.getItem(key)).toBe(damaged);
  expect([...phone.privateFiles.files.keys()]).toEqual([localPath]);
});

test('the files of an unreadable folder are Unfiled, and return to it if it is read again', async () => {
  const [id, folderId] = [await phone.receive('one'), await phone.createFolder('Thesis')];
  await phone.library.documents.move([id], folderId);
  const key = `uncrease/folders/${folderId}`;
  const whole = (await AsyncStorage.getItem(key))!;
  await AsyncStorage.setItem(key, '{');
  await phone.restart();
  expect(phone.record(id).folderId).toBeNull();

  await phone.library.documents.star([id], true);
  await AsyncStorage.setItem(key, whole);
  await phone.restart();
  expect(phone.record(id).folderId).toBe(folderId);
});

test('unreadable settings leave diagnostics off, and are set aside before a change', async () => {
  await AsyncStorage.setItem('uncrease/settings/app', '{"format":1,"rec');
  await phone.restart();
  expect(phone.state.unreadableRecords).toBe(1);
  expect(phone.diagnostics.isEnabled).toBe(false);

  await phone.library.changeSettings({ theme: 'dark' });
  await phone.restart();
  expect(phone.state.settings).toMatchObject({ theme: 'dark', diagnosticsEnabled: false });
  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toContainEqual([
    expect.stringMatching(/^set-aside\//),
    '{"format":1,"rec',
  ]);
});

test('a field from a later release outlives our changes to its record', async () => {
  const id = await phone.grantPlan('- [ ] One');
  const folderId = await phone.createFolder('Thesis');
  const keys = await AsyncStorage.getAllKeys();
  for (const key of keys) await AsyncStorage.mergeItem(key, '{"record":{"later":[1]}}');
  await phone.restart();

  await phone.library.contents.setTask(id, 1, true);
  await phone.library.folders.edit(folderId, { name: 'Work', color: 'pink' });
  await phone.library.grants.add();
  await phone.library.changeSettings({ theme: 'dark' });
  expect(keys).toHaveLength(4);
  for (const key of keys) expect((await stored(key)).record.later).toEqual([1]);
});

test('storage that cannot be read fails the load', async () => {
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Database Error'));
  await phone.restart();
  expect(phone.state.status).toBe('failed');
});

// Never change the fixture: every later release has to open it as it is.
test('a library stored by release 1.0.0 opens whole', async () => {
  const filesIn = (files: Record<string, string>) =>
    new Map(
      Object.entries(files).map(([path, base64]) => [path, bytesOf(Buffer.from(base64, 'base64'))]),
    );
  await AsyncStorage.multiSet(Object.entries(release1.asyncStorage));
  phone.privateFiles.files = filesIn(release1.privateFiles);
  phone.storage.files = filesIn(release1.grantedFiles);
  await phone.restart();
  const { contents, documents, grants } = phone.library;
  const [chapter, budget, plan] = ['Chapter 3', 'Café budget', 'plan'].map((name) =>
    phone.named(name),
  );

  expect(phone.state).toMatchObject({
    unreadableRecords: 0,
    settings: {
      theme: 'light',
      editorOnTop: false,
      diagnosticsEnabled: false,
      librarySegment: 'folders',
    },
    folders: [
      { name: 'Recipes', color: 'amber' },
      { name: 'Thesis', color: 'violet', id: chapter!.folderId },
    ],
    grants: [{ label: 'Notes' }],
  });
  expect(chapter).toMatchObject({
    source: 'whatsapp',
    starred: true,
    readingLine: 2.5,
    firstSeenAt: Date.UTC(2027, 0, 7, 9, 41),
  });
  expect(await contents.open(chapter!.id)).toMatchObject({
    text: '# Größe\n\n- [x] Measure\n',
    draft: { text: '# Größe\n\nUnsaved', baseHash: chapter!.contentHash },
  });
  await documents.share(chapter!.id, 'received');
  expect(phone.shared[0]!.bytes).toEqual(ENCODERS['UTF-16LE']('# Größe\r\n\r\n- [ ] Measure\r\n'));

  // Its folder was deleted.
  expect(budget).toMatchObject({ source: 'other', folderId: null });
  expect(await phone.text(budget!.id)).toBe('# Café\n');

  // A kill cut a write to this original short, and a delete as well.
  expect(await phone.text(plan!.id)).toBe('- [ ] Shorter\n');
  expect(phone.storage.text('Notes/plan.md')).toBe('- [ ] Shorter\n');
  expect(await phone.privateFiles.list('documents')).toHaveLength(3);

  // The folder also holds a file that was deleted from the library, and one that was refused.
  expect(await grants.refresh()).toEqual([]);
  expect(phone.names).toEqual(['Café budget', 'Chapter 3', 'plan']);
});
