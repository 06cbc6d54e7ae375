import { MAX_FILE_BYTES } from '@/core/files';

import { treeUri } from '../support/memoryFolders';
import { TestPhone } from '../support/testPhone';

const NOTES = treeUri('Notes');
const TASKS = '- [ ] One\n- [ ] Two\n';
const NOTHING_LEFT_OUT = {
  refusedFiles: 0,
  skippedFolders: 0,
  foldersTooDeep: 0,
  overFileLimit: false,
};

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.start();
});

/** Each file holds its own path, so that no two are alike. */
function putFiles(...paths: string[]) {
  for (const path of paths) phone.storage.put(`Notes/${path}`, path);
}

const tick = (id: string, line: number) => phone.library.contents.setTask(id, line, true);

describe('granting a folder', () => {
  test('takes its Markdown files in, unopened, and shows the progress', async () => {
    putFiles('a.md', 'photo.png', 'sub/B.MARKDOWN');
    const progress = new Set<unknown>();
    phone.library.store.subscribe(({ listing }) => listing && progress.add(listing));

    expect(await phone.library.grants.add()).toEqual({
      label: 'Notes',
      added: 2,
      leftOut: NOTHING_LEFT_OUT,
    });
    expect([...progress]).toEqual([0, 1].map((done) => ({ label: 'Notes', done, total: 2 })));
    expect(phone.state.listing).toBeNull();
    await phone.restart();
    expect(phone.state.grants).toMatchObject([
      { uri: NOTES, label: 'Notes', lastListedAt: phone.time },
    ]);
    expect(phone.names).toEqual(['B', 'a']);
    expect(phone.named('a')).toMatchObject({
      source: 'documents',
      grantUri: NOTES,
      originalWritable: true,
      lastOpenedAt: null,
    });
    expect(phone.faults.count('folder.list')).toBe(0);
  });

  test('lets a timer run between two files', async () => {
    putFiles('a.md', 'b.md', 'c.md');
    const countsSeen = new Set<number>();
    phone.library.store.subscribe(() => setTimeout(() => countsSeen.add(phone.documents.length)));
    await phone.library.grants.add();
    expect([...countsSeen]).toEqual(expect.arrayContaining([1, 2]));
  });

  test('says what it left out', async () => {
    putFiles('1/2/3/4/5/deepest.md', '1/2/3/4/5/6/too deep.md', '.git/a.md', 'node_modules/b.md');
    putFiles('.trashed-1-old.md');
    phone.storage.put('Notes/binary.md', '\0');
    phone.storage.put('Notes/huge.md', 'a'.repeat(MAX_FILE_BYTES + 1));
    expect((await phone.library.grants.add())?.leftOut).toEqual({
      refusedFiles: 2,
      skippedFolders: 2,
      foldersTooDeep: 1,
      overFileLimit: false,
    });
    expect(phone.names).toEqual(['deepest']);
  });

  test('stops at 2,000 files', async () => {
    putFiles(...Array.from({ length: 2001 }, (_, index) => `${index}.md`));
    expect(await phone.library.grants.add()).toMatchObject({
      added: 2000,
      leftOut: { overFileLimit: true },
    });
  });

  test('does nothing when the person cancels', async () => {
    phone.storage.choice = null;
    expect(await phone.library.grants.add()).toBeNull();
    expect(phone.state.grants).toEqual([]);
  });

  test('takes the files in once where grants do not last', async () => {
    phone.storage.keepsGrants = false;
    putFiles('a.md');
    expect(await phone.library.grants.add()).toMatchObject({ added: 1 });
    expect(await phone.library.grants.add()).toMatchObject({ added: 0 });
    expect(phone.state.grants).toEqual([]);
    expect(phone.documents).toMatchObject([
      { source: 'documents', grantUri: null, originalWritable: false, lastOpenedAt: null },
    ]);
  });

  test('inside a granted one doubles no file', async () => {
    putFiles('sub/a.md');
    await phone.library.grants.add();
    phone.storage.choice = 'Notes/sub';
    await phone.library.grants.add();
    expect(phone.names).toEqual(['a']);
  });
});

describe('a listed file', () => {
  test('is a Document of its own beside one with the same content', async () => {
    phone.storage.put('Notes/twin.md', TASKS);
    await tick(await phone.grantPlan(TASKS), 1);
    expect(phone.names).toEqual(['plan', 'twin']);
    expect(phone.storage.text('Notes/twin.md')).toBe(TASKS);
  });

  test('adopts an unchanged, unlinked Document', async () => {
    const id = await phone.receive(TASKS);
    expect(await phone.grantPlan(TASKS)).toBe(id);
    expect(await tick(id, 1)).toEqual({ outcome: 'savedEverywhere' });
  });

  test.each([TASKS, '- [x] One\n- [ ] Two\n'])(
    'holding %j adopts no edited Document',
    async (text) => {
      const id = await phone.receive(TASKS);
      await tick(id, 1);
      expect(await phone.grantPlan(text)).not.toBe(id);
    },
  );

  test('keeps its Document when it is moved within the folder', async () => {
    const id = await phone.grantPlan(TASKS);
    phone.storage.files.clear();
    phone.storage.put('Notes/old/plan.md', TASKS);
    await phone.library.grants.refresh();
    await tick(id, 2);
    expect(phone.documents).toHaveLength(1);
    expect(phone.storage.text('Notes/old/plan.md')).toBe('- [ ] One\n- [x] Two\n');
  });

  test('that was deleted from the library stays on the phone, and does not return', async () => {
    await phone.library.documents.remove([await phone.grantPlan(TASKS)]);
    await phone.restart();
    expect(await phone.library.grants.refresh()).toEqual([]);
    expect(phone.documents).toEqual([]);
    expect(phone.storage.text('Notes/plan.md')).toBe(TASKS);
  });
});

describe('a refresh', () => {
  beforeEach(async () => {
    putFiles('a.md');
    phone.storage.put('Notes/binary.md', '\0');
    await phone.library.grants.add();
    await phone.restart();
  });

  test('of an unchanged folder reads no content, and reports nothing', async () => {
    const { documents } = phone.state;
    expect(await phone.library.grants.refresh()).toEqual([]);
    expect(phone.faults.count('original.read') + phone.faults.count('files.read')).toBe(0);
    expect(phone.state.documents).toBe(documents);
  });

  test('takes a new file in once, even when it is asked for twice at once', async () => {
    putFiles('b.md');
    const { refresh } = phone.library.grants;
    expect(await Promise.all([refresh(), refresh()])).toMatchObject([[{ added: 1 }], []]);
    expect(phone.names).toEqual(['a', 'b']);
  });

  test('tries a refused file again once it has changed', async () => {
    putFiles('binary.md');
    await phone.library.grants.refresh();
    expect(phone.names).toEqual(['a', 'binary']);
  });

  test('tries a file that could not be read again', async () => {
    putFiles('b.md');
    phone.faults.plan({ at: 'original.read' });
    expect(await phone.library.grants.refresh()).toEqual([]);
    expect(await phone.library.grants.refresh()).toMatchObject([{ added: 1 }]);
  });

  test('stops on a full disk, and says so', async () => {
    putFiles('b.md', 'c.md');
    phone.faults.isDiskFull = true;
    await expect(phone.library.grants.refresh()).rejects.toMatchObject({ reason: 'diskFull' });
    expect(phone.faults.count('original.read')).toBe(1);
    expect(phone.state.listing).toBeNull();
  });

  test('stops when the grant is removed', async () => {
    putFiles('b.md', 'c.md');
    const unsubscribe = phone.library.store.subscribe(({ listing }) => {
      if (listing?.done !== 1) return;
      unsubscribe();
      void phone.library.grants.remove(NOTES);
    });
    await phone.library.grants.refresh();
    expect(phone.names).toEqual(['a', 'b']);
  });
});

describe('a grant', () => {
  let id: string;
  beforeEach(async () => {
    id = await phone.grantPlan(TASKS);
    await tick(id, 1);
  });

  test('that was revoked keeps its Documents, and is repaired by granting it again', async () => {
    phone.storage.isRevoked = true;
    await phone.library.grants.refresh();
    expect([...phone.state.revokedGrants]).toEqual([NOTES]);
    expect((await phone.library.contents.open(id)).text).toBe('- [x] One\n- [ ] Two\n');

    phone.storage.isRevoked = false;
    expect(await phone.library.grants.repair(NOTES)).toMatchObject({ added: 0 });
    expect(phone.state.revokedGrants.size).toBe(0);
    expect(await tick(id, 2)).toEqual({ outcome: 'savedEverywhere' });
  });

  test('whose folder was renamed is repaired by picking the new one', async () => {
    phone.storage.put('Archive/plan.md', phone.storage.text('Notes/plan.md'));
    phone.storage.files.delete('Notes/plan.md');
    await phone.library.grants.refresh();
    phone.storage.choice = 'Archive';
    await phone.library.grants.repair(NOTES);
    expect(phone.state.grants).toMatchObject([{ label: 'Archive' }]);
    expect(phone.state.revokedGrants.size).toBe(0);
    expect(phone.documents).toMatchObject([{ id, grantUri: treeUri('Archive') }]);
  });

  test('that is removed keeps its Documents, and no longer touches their originals', async () => {
    await phone.library.grants.remove(NOTES);
    await phone.restart();
    expect(phone.state.grants).toEqual([]);
    expect(phone.record(id)).toMatchObject({ grantUri: null, originalWritable: false });
    expect(await tick(id, 2)).toEqual({ outcome: 'savedInCopy', isFirst: true });
    expect(phone.faults.count('original.read') + phone.faults.count('original.write')).toBe(0);
  });

  test('that is removed and granted again finds its Documents', async () => {
    await phone.library.grants.remove(NOTES);
    await tick(id, 2);
    await phone.library.grants.add();
    expect(phone.documents).toMatchObject([{ id, grantUri: NOTES, originalWritable: true }]);
    expect((await phone.library.contents.open(id)).text).toBe('- [x] One\n- [x] Two\n');
  });

  test('that is replaced by one for its parent hands its Documents over', async () => {
    phone.storage.put('Work/sub/a.md', 'Text');
    phone.storage.choice = 'Work/sub';
    await phone.library.grants.add();
    await phone.library.grants.remove(treeUri('Work/sub'));
    phone.storage.choice = 'Work';
    expect(await phone.library.grants.add()).toMatchObject({ added: 0 });
    expect(phone.named('a').originalUri).toBe(`${treeUri('Work')}/document/Work%2Fsub%2Fa.md`);
  });
});
