import { native, resetPhone } from './fakes';
import { bytesOf, disk, isAndroid, provided, textOf, uriOfPath } from './fakes/storage';

import { folderAccess } from '@/adapters/folderAccess';

const { pickDirectoryAsync } = native.FileSystem;
const PLAN = '- [ ] A long first version';

/** "My notes", holding `plan: 100%.md` and `Inbox/idea.md`, as a document provider serves it. */
function provideTree(authority: string, idOf: (path: string) => string) {
  const tree = `content://${authority}/tree/${encodeURIComponent(idOf(''))}`;
  const uriOf = (path: string) => `${tree}/document/${encodeURIComponent(idOf(path))}`;
  const root = { name: 'My notes', children: [uriOf('/Inbox'), uriOf('/plan: 100%.md')] };
  provided
    .set(tree, root)
    .set(uriOf(''), root)
    .set(uriOf('/plan: 100%.md'), { name: 'plan: 100%.md', bytes: bytesOf(PLAN) })
    .set(uriOf('/Inbox'), { name: 'Inbox', children: [uriOf('/Inbox/idea.md')] })
    .set(uriOf('/Inbox/idea.md'), { name: 'idea.md', bytes: bytesOf('# Idea') });
  return `${tree}/`;
}

const onOwnStorage = () =>
  provideTree('com.android.externalstorage.documents', (path) => `primary:My notes${path}`);
const withOpaqueIds = () => provideTree('org.nextcloud.documents', (path) => `id${btoa(path)}`);

function inFiles() {
  const root = '/var/mobile/Library/Mobile Documents/My notes';
  disk.put(`${root}/plan: 100%.md`, bytesOf(PLAN));
  disk.put(`${root}/Inbox/idea.md`, bytesOf('# Idea'));
  return `${uriOfPath(root)}/`;
}

beforeEach(resetPhone);

describe.each(Object.entries(isAndroid ? { onOwnStorage, withOpaqueIds } : { inFiles }))(
  'a folder %s',
  (kind, makeFolder) => {
    test('is picked with its name', async () => {
      const uri = makeFolder();
      pickDirectoryAsync.mockResolvedValue({ uri });
      expect(await folderAccess.pick()).toEqual({ uri, label: 'My notes' });
    });

    test('lists a level at a time, without loading any content', async () => {
      const top = await folderAccess.list(makeFolder());

      expect(top).toMatchObject([
        { name: 'Inbox', isFolder: true },
        { name: 'plan: 100%.md', isFolder: false },
      ]);
      expect(await folderAccess.list(top![0]!.uri)).toMatchObject([{ name: 'idea.md' }]);
      expect(disk.bytesLoaded).toBe(0);
      expect(folderAccess.canWriteBack(top![1]!.uri)).toBe(kind === 'onOwnStorage');
    });

    test('keeps a file that was read and released', async () => {
      const [inbox] = (await folderAccess.list(makeFolder()))!;
      const [idea] = (await folderAccess.list(inbox!.uri))!;
      await folderAccess.file(idea!.uri).release();

      expect(textOf(await folderAccess.file(idea!.uri).read())).toBe('# Idea');
    });

    test('lists as null, not as empty, once access is gone', async () => {
      const uri = makeFolder();
      resetPhone();
      expect(await folderAccess.list(uri)).toBeNull();
    });
  },
);

test('only Android keeps a grant', () => {
  expect(folderAccess.keepsGrants).toBe(isAndroid);
});

test('cancelling the picker is no error, and any other failure is', async () => {
  const code = isAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED';
  pickDirectoryAsync.mockRejectedValueOnce({ code });
  expect(await folderAccess.pick()).toBeNull();

  pickDirectoryAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(folderAccess.pick()).rejects.toThrow('No activity');
});

if (isAndroid) {
  test('granting again starts the picker at the same folder', async () => {
    const uri = onOwnStorage();
    pickDirectoryAsync.mockResolvedValue({ uri });
    await folderAccess.pick(uri);
    expect(pickDirectoryAsync).toHaveBeenCalledWith(`${uri}document/primary%3AMy%20notes`);
  });

  describe('writing back', () => {
    async function thePlan() {
      const { uri } = (await folderAccess.list(onOwnStorage()))![1]!;
      return { plan: provided.get(uri)!, write: (text) => folderAccess.write(uri, bytesOf(text)) };
    }

    test.each(['', 'Short', PLAN.replace('[ ]', '[x]'), `${PLAN}, and more`])(
      'leaves exactly %j',
      async (text) => {
        const { plan, write } = await thePlan();
        await write(text);
        expect(textOf(plan.bytes)).toBe(text);
      },
    );

    test.each(['isReadOnly', 'losesWrites'])('fails when the file %s', async (fault) => {
      const { plan, write } = await thePlan();
      plan[fault] = true;

      await expect(write(PLAN.replace('[ ]', '[x]'))).rejects.toThrow();
      expect(textOf(plan.bytes)).toBe(PLAN);
    });

    test('names a full disk', async () => {
      const { write } = await thePlan();
      disk.freeBytes = 0;
      await expect(write(`${PLAN}, and more`)).rejects.toMatchObject({ reason: 'diskFull' });
    });
  });
}
