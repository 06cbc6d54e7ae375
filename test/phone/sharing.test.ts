import { resetPhone } from './fakes';
import { shareSheet } from './fakes/intents';
import { bytesOf, CACHE, disk } from './fakes/storage';

import { sharing } from '@/adapters/sharing';

const share = (documentId: string, name: string, text = '# Notes') =>
  sharing.share({ documentId, name, mimeType: 'text/markdown', bytes: bytesOf(text) });

beforeEach(resetPhone);

test.each(['notes.md', 'Plan [v2] | final.md', '100% #1?.md', 'a%20b.md', '議事録 😀.md'])(
  'the share sheet is given %s under that name',
  async (name) => {
    await share('1', name);
    expect(shareSheet).toEqual([{ name, mimeType: 'text/markdown', text: '# Notes' }]);
  },
);

test('sharing again offers the new content', async () => {
  await share('1', 'notes.md', 'as it was received');
  await share('1', 'notes.md', 'changed');
  expect(shareSheet.at(-1)?.text).toBe('changed');
});

test("forgetting a Document deletes its copies, and no other's", async () => {
  await share('1', 'notes.md');
  await share('1', 'notes.pdf');
  await share('2', 'notes.md');
  await sharing.forget('1');
  await sharing.forget('never shared');

  expect([...disk.files.keys()]).toEqual([`${CACHE}/shared/2/notes.md`]);
});

test('a copy that does not fit on the disk is never offered', async () => {
  disk.freeBytes = 3;
  await expect(share('1', 'notes.md')).rejects.toMatchObject({ reason: 'diskFull' });
  expect(shareSheet).toEqual([]);
});
