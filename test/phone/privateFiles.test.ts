import { resetPhone } from './fakes';
import { bytesOf, disk, DOCUMENTS, textOf } from './fakes/storage';

import { privateFiles } from '@/adapters/privateFiles';

beforeEach(resetPhone);

test('a write makes its folders, and replaces all that was there', async () => {
  await privateFiles.write('copies/1/a.md', bytesOf('a longer text'));
  await privateFiles.write('copies/1/a.md', bytesOf('short'));

  expect(textOf(await privateFiles.read('copies/1/a.md'))).toBe('short');
  expect([...disk.files.keys()]).toEqual([`${DOCUMENTS}/copies/1/a.md`]);
});

test('what is missing reads as null, lists as empty and is removed quietly', async () => {
  expect(await privateFiles.read('copies/a.md')).toBeNull();
  expect(await privateFiles.list('copies')).toEqual([]);
  await expect(privateFiles.remove('copies')).resolves.toBeUndefined();
});

test('a folder lists one level, and is removed with all that it holds', async () => {
  for (const path of ['copies/1/a.md', 'copies/10/b.md', 'copies/c.md']) {
    await privateFiles.write(path, bytesOf(path));
  }
  expect(await privateFiles.list('copies')).toEqual(['1', '10', 'c.md']);

  await privateFiles.remove('copies/1');
  await privateFiles.remove('copies/c.md');
  expect([...disk.files.keys()]).toEqual([`${DOCUMENTS}/copies/10/b.md`]);
});

test.each([0, 4])('a write with %i bytes free fails as a full disk', async (freeBytes) => {
  disk.freeBytes = freeBytes;
  await expect(privateFiles.write('a.md', bytesOf('more than that'))).rejects.toMatchObject({
    reason: 'diskFull',
  });
});
