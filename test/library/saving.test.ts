import { hasChangesOnlyInApp } from '@/core/changes';
import { MAX_FILE_BYTES } from '@/core/files';

import { bytesOf, ENCODERS, sha256 } from '../support/bytes';
import { TestPhone } from '../support/testPhone';

const TASKS = '- [ ] One\n- [ ] Two\n';
const latin1 = ENCODERS['Latin-1'];

const LINE_ENDS = { LF: ['\n'], CRLF: ['\r\n'], CR: ['\r'], mixed: ['\r\n', '\n', '\r', '\r\n'] };
const FORMS = Object.entries(ENCODERS).flatMap(([encoding, encode]) =>
  Object.entries(LINE_ENDS).map(([style, ends]) => ({
    form: `${encoding}, ${style}`,
    fileOf: (...lines: string[]) =>
      encode(lines.map((line, index) => line + ends[index % ends.length]).join('')),
  })),
);

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.start();
});

const tick = (id: string, line: number, checked = true) =>
  phone.library.contents.setTask(id, line, checked);

describe('a tick', () => {
  test.each(FORMS)('changes one byte in $form', async ({ fileOf }) => {
    const received = fileOf('- [ ] Größe', '', '- [ ] café [ ]', '- [X] Done');
    const id = await phone.receive(received);
    await tick(id, 3);

    expect(phone.storedBytes(id)).toEqual(
      fileOf('- [ ] Größe', '', '- [x] café [ ]', '- [X] Done'),
    );
    expect(phone.storedBytes(id).filter((byte, at) => byte !== received[at])).toHaveLength(1);
    expect(await phone.text(id)).toBe('- [ ] Größe\n\n- [x] café [ ]\n- [X] Done\n');
    await phone.restart();
    await tick(id, 3, false);
    expect(phone.storedBytes(id)).toEqual(received);
  });

  test('leaves the bytes of an unknown encoding intact', async () => {
    const everyHighByte = Array.from({ length: 128 }, (_, index) => 128 + index);
    const id = await phone.receive(Uint8Array.from([...bytesOf('- [ ] '), ...everyHighByte]));
    await tick(id, 1);
    expect([...phone.storedBytes(id)]).toEqual([...bytesOf('- [x] '), ...everyHighByte]);
  });

  test("says once that it is saved in the app's copy", async () => {
    const id = await phone.receive(TASKS);
    expect(await tick(id, 1)).toEqual({ outcome: 'savedInCopy', isFirst: true });
    await tick(id, 1, false);
    await phone.restart();
    expect(await tick(id, 2)).toEqual({ outcome: 'savedInCopy', isFirst: false });
  });

  test('on a line without a box changes nothing', async () => {
    const id = await phone.receive(`Intro\n${TASKS}`);
    expect(await tick(id, 1)).toEqual({ outcome: 'stale' });
    expect(await phone.text(id)).toBe(`Intro\n${TASKS}`);
  });

  test('that fails changes nothing, and does not stop the next', async () => {
    const id = await phone.receive(TASKS);
    phone.faults.plan({ at: 'repository.save', reach: 'all' });
    expect(await Promise.allSettled([tick(id, 1), tick(id, 2)])).toMatchObject([
      { reason: { message: "Couldn't save the change. Try again." } },
      { value: { outcome: 'savedInCopy', isFirst: true } },
    ]);
    await phone.restart();
    expect(await phone.text(id)).toBe('- [ ] One\n- [x] Two\n');
  });

  test.each(['receive', 'grantPlan'] as const)(
    'lands 100 times in a rush, after %s',
    async (road) => {
      const id = await phone[road]('- [ ] Task\n'.repeat(80));
      const ticks = Array.from({ length: 80 }, (_, index) => tick(id, index + 1));
      const unticks = Array.from({ length: 20 }, (_, index) => tick(id, index + 1, false));
      await Promise.all([...ticks, phone.library.documents.star([id], true), ...unticks]);

      await phone.restart();
      const expected = '- [ ] Task\n'.repeat(20) + '- [x] Task\n'.repeat(60);
      expect(await phone.text(id)).toBe(expected);
      expect(phone.record(id).starred).toBe(true);
      expect(phone.privateFiles.files.size).toBe(2);
      if (road === 'grantPlan') expect(phone.storage.text('Notes/plan.md')).toBe(expected);
    },
  );
});

describe('Save', () => {
  test.each(FORMS)('keeps the form of $form', async ({ fileOf }) => {
    const id = await phone.receive(fileOf('# Größe', '', 'middle', 'end'));
    await phone.save(id, '# Maße\n\nmiddle\nend\nmore\n');
    expect(phone.storedBytes(id)).toEqual(fileOf('# Maße', '', 'middle', 'end', 'more'));
  });

  test('updates the size, hash and diagram count', async () => {
    const id = await phone.receive(TASKS);
    const text = '```mermaid\npie\n```\né';
    expect(hasChangesOnlyInApp(phone.record(id))).toBe(false);
    await phone.save(id, text);
    expect(phone.record(id)).toMatchObject({
      sizeBytes: 21,
      contentHash: sha256(text),
      receivedHash: sha256(TASKS),
      diagramCount: 1,
    });
    expect(hasChangesOnlyInApp(phone.record(id))).toBe(true);
  });

  test.each([
    ['pasted line ends', 'a\r\nb\rc', 'a\nb\nc'],
    ['half an emoji', 'a\ud83d', 'a\ufffd'],
    ['a NUL', 'a\0b', 'a\0b'],
    ['nothing', '', ''],
  ])('of %s opens again', async (_, typed, read) => {
    const id = await phone.receive('one\r\ntwo');
    await phone.save(id, typed);
    await phone.restart();
    expect(await phone.text(id)).toBe(read);
  });

  test.each([
    ['that the encoding lacks', 'café → 漢\n'],
    ['that would be read back as other text', 'cafÃ©\n'],
  ])('of characters %s needs a UTF-8 copy', async (_, text) => {
    const id = await phone.receive(latin1('café\r\n'));
    const folderId = await phone.createFolder('Thesis');
    await phone.library.documents.move([id], folderId);
    expect(await phone.save(id, text)).toEqual({ outcome: 'needsUtf8' });
    expect(phone.documents).toHaveLength(1);

    const copy = await phone.library.contents.saveAsUtf8Copy(id, text);
    expect(copy).toMatchObject({ displayName: 'notes (UTF-8)', folderId, source: 'whatsapp' });
    expect(hasChangesOnlyInApp(copy)).toBe(true);
    expect(phone.storedBytes(copy.id)).toEqual(bytesOf(text.replace('\n', '\r\n')));
    expect(phone.storedBytes(id)).toEqual(latin1('café\r\n'));
  });

  test('of more than 5 MB is refused', async () => {
    const id = await phone.receive(TASKS);
    const tooLarge = phone.save(id, 'é'.repeat(MAX_FILE_BYTES / 2 + 1));
    await expect(tooLarge).rejects.toMatchObject({ reason: 'tooLargeToSave' });
    expect(await phone.text(id)).toBe(TASKS);
  });

  test('works when the copy went missing during the edit', async () => {
    const id = await phone.receive(TASKS);
    phone.privateFiles.files.clear();
    await phone.restart();
    await phone.save(id, 'Typed');
    expect(phone.storedBytes(id)).toEqual(bytesOf('Typed'));
  });
});

describe('a draft', () => {
  const draft = { text: 'Typed 🙂', baseHash: sha256(TASKS) };
  let id: string;
  beforeEach(async () => {
    id = await phone.receive(TASKS);
    await phone.library.drafts.keep(id, draft);
  });

  async function offeredAfterRestart() {
    await phone.restart();
    return (await phone.library.contents.open(id)).draft;
  }

  test('is offered after a kill, and only the latest is kept', async () => {
    for (let count = 1; count <= 12; count++) {
      void phone.library.drafts.keep(id, { ...draft, text: `Draft ${count}` });
    }
    expect(await offeredAfterRestart()).toEqual({ ...draft, text: 'Draft 12' });
    expect(phone.privateFiles.files.size).toBe(2);
    expect(await phone.text(id)).toBe(TASKS);
  });

  test('outlives a newer one that was cut short', async () => {
    phone.faults.plan({ at: 'files.write', reach: 'part', kill: true });
    await expect(phone.library.drafts.keep(id, { ...draft, text: 'More' })).rejects.toThrow();
    expect(await offeredAfterRestart()).toEqual(draft);
  });

  test('outlives a save on a full disk', async () => {
    phone.faults.isDiskFull = true;
    await expect(phone.library.contents.save(id, draft)).rejects.toMatchObject({
      reason: 'diskFull',
    });
    expect(await offeredAfterRestart()).toEqual(draft);
  });

  test('goes with Save', async () => {
    await phone.save(id, 'Typed more');
    expect(await phone.library.drafts.read(id)).toBeNull();
  });

  test('goes with Discard', async () => {
    await phone.library.drafts.drop(id);
    expect(await offeredAfterRestart()).toBeNull();
  });

  test('is not offered when its text was saved', async () => {
    phone.faults.plan({ at: 'files.remove', kill: true });
    await phone.library.contents.save(id, draft);
    expect(await offeredAfterRestart()).toBeNull();
  });

  test('never undoes a later change: it becomes a Document of its own', async () => {
    await tick(id, 1);
    expect(await phone.library.contents.save(id, draft)).toMatchObject({
      outcome: 'keptApart',
      document: { displayName: 'notes (my changes)' },
    });
    expect(await offeredAfterRestart()).toBeNull();
    expect(await phone.text(id)).toBe('- [x] One\n- [ ] Two\n');
    expect(await phone.text(phone.named('notes (my changes)').id)).toBe(draft.text);
  });
});
