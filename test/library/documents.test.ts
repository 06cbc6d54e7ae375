import { bytesOf, ENCODERS } from '../support/bytes';
import { attachment, TestPhone } from '../support/testPhone';

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.start();
});

test('a star, a name and a reading place that are set at once are all kept', async () => {
  const id = await phone.grantPlan('Text');
  const { star, rename, rememberPlace } = phone.library.documents;
  await Promise.all([
    star([id], true),
    rename(id, ' Week 9 '),
    rememberPlace(id, 12.5),
    rememberPlace(id, NaN),
  ]);
  await phone.restart();
  expect(phone.record(id)).toMatchObject({
    starred: true,
    displayName: 'Week 9',
    readingLine: 12.5,
  });
  expect(phone.storage.files).toEqual(new Map([['Notes/plan.md', bytesOf('Text')]]));
});

test('an empty name is refused', async () => {
  const rename = phone.library.documents.rename(await phone.receive('Text'), ' ');
  await expect(rename).rejects.toMatchObject({ message: 'Enter a name.' });
});

test('sharing gives the bytes as received, or with the changes, under the library name', async () => {
  const encode = ENCODERS['UTF-16BE'];
  const id = await phone.receive(encode('one\r\n'));
  await phone.save(id, 'two\n');
  await phone.save(id, 'three\n');
  await phone.library.documents.rename(id, 'Plan A/B');
  await phone.restart();
  await phone.library.documents.share(id, 'received');
  await phone.library.documents.share(id, 'current');

  const file = { documentId: id, name: 'Plan A-B.md', mimeType: 'text/markdown' };
  expect(phone.shared).toEqual([
    { ...file, bytes: encode('one\r\n') },
    { ...file, bytes: encode('three\r\n') },
  ]);
});

describe('deleting', () => {
  test.each([false, true])(
    'takes the copies, draft and shared files along (full disk: %s)',
    async (isFull) => {
      const [id, other] = [await phone.receive('one'), await phone.receive('other')];
      await phone.save(id, 'two');
      await phone.library.drafts.keep(id, { text: 'three', baseHash: '' });
      await phone.library.documents.share(id, 'current');
      phone.faults.isDiskFull = isFull;
      await phone.library.documents.remove([id]);

      expect(phone.documents).toMatchObject([{ id: other }]);
      expect([...phone.privateFiles.files.keys()]).toEqual([phone.record(other).localPath]);
      expect(phone.shared).toEqual([]);
    },
  );

  test('is not undone by what a closing screen still asks for', async () => {
    const id = await phone.receive('- [ ] One');
    const { documents, drafts, contents } = phone.library;
    const results = await Promise.allSettled([
      contents.setTask(id, 1, true),
      documents.remove([id]),
      drafts.keep(id, { text: 'late', baseHash: '' }),
      contents.setTask(id, 1, false),
    ]);
    await documents.rememberPlace(id, 3);
    expect(results[3]).toMatchObject({ reason: { reason: 'documentGone' } });
    await phone.restart();
    expect(phone.documents).toEqual([]);
    expect(phone.privateFiles.files.size).toBe(0);
  });

  test('two overlapping selections at once deletes them both', async () => {
    const [a, b] = [await phone.receive('a'), await phone.receive('b')];
    const { remove } = phone.library.documents;
    await Promise.all([remove([a, b, a]), remove([b, a])]);
    expect(phone.documents).toEqual([]);
  });
});

test('moving 1,000 files is one batch write, and so is its Undo', async () => {
  const files = Array.from({ length: 1000 }, (_, index) => attachment(`File ${index}`));
  const { documents } = await phone.library.intake.importFiles(files);
  const folderId = await phone.createFolder('Thesis');
  phone.faults.clear();

  const undo = await phone.library.documents.move(
    documents.map(({ id }) => id),
    folderId,
  );
  expect(phone.documents.filter((document) => document.folderId === folderId)).toHaveLength(1000);
  await undo();
  expect(phone.faults.steps).toEqual(['repository.save', 'repository.save']);
});

test('whatever a change leaves alone keeps its identity', async () => {
  const [starred, plain, unfiled] = [
    await phone.receive('a'),
    await phone.receive('b'),
    await phone.receive('c'),
  ];
  const [deleted, kept] = [await phone.createFolder('Deleted'), await phone.createFolder('Kept')];
  await phone.library.documents.move([unfiled], deleted);
  await phone.library.folders.remove(deleted);

  const first = phone.state;
  await phone.library.documents.star([starred], true);
  expect(phone.record(plain)).toBe(first.documents.get(plain));
  expect(phone.record(unfiled)).toBe(first.documents.get(unfiled));
  for (const part of ['folders', 'grants', 'settings', 'revokedGrants'] as const) {
    expect(phone.state[part]).toBe(first[part]);
  }

  const { documents } = phone.state;
  await phone.library.documents.star([starred], true);
  await phone.library.folders.edit(kept, { name: 'Renamed', color: 'pink' });
  await phone.library.changeSettings({ librarySegment: 'folders' });
  expect(phone.state.documents).toBe(documents);
});
