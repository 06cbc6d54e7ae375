import { hasChangesOnlyInApp, isEdited } from '@/core/changes';
import { MAX_FILE_BYTES } from '@/core/files';

import { bytesOf, sha256 } from '../support/bytes';
import { TestPhone } from '../support/testPhone';

const PLAN = 'Notes/plan.md';
const TASKS = '- [ ] One\n- [ ] Two\n';
const TICKED = '- [x] One\n- [ ] Two\n';
const BOTH_TICKED = '- [x] One\n- [x] Two\n';
const THEIRS = '- [ ] Zero\n- [ ] One\n- [ ] Two\n';

let phone: TestPhone;
let id: string;
beforeEach(async () => {
  phone = await TestPhone.start();
  id = await phone.grantPlan(TASKS);
});

const tick = (line: number) => phone.library.contents.setTask(id, line, true);
const open = () => phone.library.contents.open(id);

describe('a writable original', () => {
  test('takes a tick, after the private copy and its record', async () => {
    phone.faults.clear();
    expect(await tick(1)).toEqual({ outcome: 'savedEverywhere' });
    expect(phone.storage.text(PLAN)).toBe(TICKED);
    expect(hasChangesOnlyInApp(phone.record(id))).toBe(false);
    expect(phone.faults.steps.filter((step) => /write|save/.test(step))).toEqual([
      'files.write',
      'repository.save',
      'original.write',
      'repository.save',
    ]);
  });

  test('takes shorter text, down to none, and then more', async () => {
    for (const text of ['Short', '', 'Back again']) {
      expect(await phone.save(id, text)).toEqual({ outcome: 'savedEverywhere' });
      expect(phone.storage.text(PLAN)).toBe(text);
    }
  });

  test('is not written for a Save that changes nothing', async () => {
    expect(await phone.save(id, TASKS)).toEqual({ outcome: 'savedEverywhere' });
    expect(phone.faults.count('original.write')).toBe(0);
  });

  test('that refuses a change gets it with the next one', async () => {
    phone.storage.isReadOnly = true;
    expect(await tick(1)).toEqual({ outcome: 'originalFailed' });
    await phone.restart();
    expect((await open()).text).toBe(TICKED);
    expect(hasChangesOnlyInApp(phone.record(id))).toBe(true);

    phone.storage.isReadOnly = false;
    expect(await tick(2)).toEqual({ outcome: 'savedEverywhere' });
    expect(phone.storage.text(PLAN)).toBe(BOTH_TICKED);
  });
});

test('an original in a cloud folder is never written', async () => {
  phone = await TestPhone.start();
  phone.storage.isCloud = true;
  id = await phone.grantPlan(TASKS);
  expect(await tick(1)).toEqual({ outcome: 'savedInCopy', isFirst: true });
  expect(phone.storage.text(PLAN)).toBe(TASKS);
});

describe('an original that changed elsewhere', () => {
  test('refreshes an unchanged copy on opening', async () => {
    await tick(1);
    phone.storage.put(PLAN, THEIRS);
    expect(await phone.text(id)).toBe(TICKED);
    expect(await open()).toMatchObject({ text: THEIRS, baseHash: sha256(THEIRS), keptAs: null });
    expect(isEdited(phone.record(id))).toBe(false);
    expect(phone.privateFiles.files.size).toBe(1);
  });

  test('drops the ticks made on the stale text, even one that waits behind the reload', async () => {
    phone.storage.put(PLAN, THEIRS);
    expect(await Promise.all([tick(1), open(), tick(2)])).toMatchObject([
      { outcome: 'stale' },
      { text: THEIRS, keptAs: null },
      { outcome: 'stale' },
    ]);
    expect(phone.storage.text(PLAN)).toBe(THEIRS);
    expect(await tick(1)).toEqual({ outcome: 'savedEverywhere' });
  });

  test('turns a Save into a Document of its own', async () => {
    phone.storage.put(PLAN, THEIRS);
    expect(await phone.save(id, 'Mine')).toMatchObject({
      outcome: 'keptApart',
      document: { displayName: 'plan (my changes)', grantUri: null, originalWritable: false },
    });
    expect(phone.storage.text(PLAN)).toBe(THEIRS);
    expect((await open()).text).toBe(THEIRS);
    expect(await phone.text(phone.named('plan (my changes)').id)).toBe('Mine');
  });

  test('moves changes that it never got to a Document of their own', async () => {
    phone.storage.isReadOnly = true;
    await tick(1);
    phone.storage.put(PLAN, THEIRS);
    const { text, keptAs } = await open();
    expect(text).toBe(THEIRS);
    expect(await phone.text(keptAs!.id)).toBe(TICKED);
  });

  test('to just our text is no conflict', async () => {
    phone.storage.isReadOnly = true;
    await tick(1);
    phone.storage.put(PLAN, TICKED);
    expect(await open()).toMatchObject({ text: TICKED, keptAs: null });
    expect(hasChangesOnlyInApp(phone.record(id))).toBe(false);
  });

  test.each([
    ['missing', () => phone.storage.files.delete(PLAN)],
    ['unreadable', () => (phone.storage.isRevoked = true)],
    ['empty', () => phone.storage.put(PLAN, '')],
    ['binary', () => phone.storage.put(PLAN, 'PK\0\0')],
    ['oversized', () => phone.storage.put(PLAN, 'a'.repeat(MAX_FILE_BYTES + 1))],
  ])('and is now %s neither replaces the copy nor is overwritten', async (_, change) => {
    change();
    expect((await open()).text).toBe(TASKS);
    expect(await tick(1)).toEqual({ outcome: 'originalFailed' });
    expect(phone.faults.count('original.write')).toBe(0);
    await phone.restart();
    expect((await open()).text).toBe(TICKED);
    expect(phone.faults.count('original.write')).toBe(0);
  });
});

describe('a write that a kill cut short', () => {
  const LONGER = '- [ ] A much longer first task\n';

  async function tearWhileSaving(text: string) {
    phone.faults.plan({ at: 'original.write', reach: 'part', kill: true });
    await phone.save(id, text);
  }

  test.each([
    ['shorter', 'Shorter text', 'Shorte'],
    ['longer', LONGER, '- [ ] A much lo Two\n'],
  ])('of %s text is finished by the next start', async (_, text, torn) => {
    await tearWhileSaving(text);
    expect(phone.storage.text(PLAN)).toBe(torn);
    await phone.restart();
    expect(phone.storage.text(PLAN)).toBe(text);
    expect(phone.record(id).pendingHash).toBeUndefined();
    expect(phone.record(id).syncedHash).toBe(sha256(text));
  });

  test('just after emptying the file is finished too', async () => {
    await tearWhileSaving('A');
    expect(phone.storage.files.get(PLAN)).toEqual(bytesOf(''));
    await phone.restart();
    expect(phone.storage.text(PLAN)).toBe('A');
  });

  test('never becomes the text, however long it cannot be finished', async () => {
    await tearWhileSaving(LONGER);
    phone.storage.isReadOnly = true;
    await phone.restart();
    expect(await open()).toMatchObject({ text: LONGER, keptAs: null });
    expect(await tick(1)).toEqual({ outcome: 'originalFailed' });

    phone.storage.isReadOnly = false;
    await phone.restart();
    expect(phone.storage.text(PLAN)).toBe(LONGER);
    expect((await open()).text).toBe(LONGER.replace('[ ]', '[x]'));
  });

  test('is not finished over a change made elsewhere since', async () => {
    await tearWhileSaving('Mine, and short');
    phone.storage.put(PLAN, THEIRS);
    await phone.restart();
    expect(phone.storage.text(PLAN)).toBe(THEIRS);
    expect(await phone.text((await open()).keptAs!.id)).toBe('Mine, and short');
  });

  test('is not what a refused write is taken for, when the file is shortened later', async () => {
    phone.storage.isReadOnly = true;
    await tick(2);
    phone.storage.isReadOnly = false;
    phone.storage.put(PLAN, '- [ ] One\n');
    await phone.restart();
    expect(phone.storage.text(PLAN)).toBe('- [ ] One\n');
  });
});
