import { MAX_FILE_BYTES } from '@/core/files';

import { bytesOf, ENCODERS, sha256, textOf } from '../support/bytes';
import { attachment, settle, TestPhone } from '../support/testPhone';

const TASKS = '# Plan\n\n- [ ] One\n- [ ] Two\n';
const TICKED = '# Plan\n\n- [x] One\n- [ ] Two\n';
const ofSize = (size: number) => new Uint8Array(size).fill(0x61);

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.start();
});

const receive = (file: ReturnType<typeof attachment>) => phone.library.intake.receive(file);

function unreadable(uri?: string) {
  const file = attachment('', 'gone.md', uri);
  file.size.mockResolvedValue(null);
  file.read.mockRejectedValue(new Error(`Permission denied: ${file.uri}`));
  return file;
}

describe('a new file', () => {
  test('becomes a Document whose copy is the received bytes', async () => {
    const bytes = ENCODERS['UTF-16LE']('# Flow\r\n```mermaid\r\npie\r\n```\r\n');
    const file = attachment(bytes, 'Checkout.md');
    const { document, isEditedCopy } = await receive(file);

    expect(isEditedCopy).toBe(false);
    expect(file.release).toHaveBeenCalledTimes(1);
    await phone.restart();
    expect(phone.documents).toEqual([
      {
        id: document.id,
        displayName: 'Checkout',
        originalUri: file.uri,
        localPath: `documents/${document.id}/${sha256(bytes)}.md`,
        source: 'whatsapp',
        folderId: null,
        sizeBytes: bytes.length,
        contentHash: sha256(bytes),
        receivedHash: sha256(bytes),
        syncedHash: null,
        grantUri: null,
        firstSeenAt: phone.time,
        lastOpenedAt: phone.time,
        starred: false,
        originalWritable: false,
        diagramCount: 1,
      },
    ]);
    expect(phone.storedBytes(document.id)).toEqual(bytes);
    expect(await phone.text(document.id)).toBe('# Flow\n```mermaid\npie\n```\n');
  });

  test('opens, and takes ticks, without being read again', async () => {
    const file = attachment(TASKS);
    const { id } = (await receive(file)).document;
    expect(await phone.library.contents.open(id)).toEqual({
      text: TASKS,
      baseHash: sha256(TASKS),
      draft: null,
      keptAs: null,
    });
    await phone.library.contents.setTask(id, 3, true);
    await phone.library.contents.setTask(id, 4, true);
    expect(file.read).toHaveBeenCalledTimes(1);
    expect(phone.privateFiles.reads).toBe(0);
  });

  test.each([0, MAX_FILE_BYTES])('of %d bytes opens', async (size) => {
    const id = await phone.receive(ofSize(size));
    await phone.restart();
    expect((await phone.text(id)).length).toBe(size);
  });

  test('whose name cannot be read is named after its heading', async () => {
    const file = attachment(TASKS);
    file.name.mockRejectedValue(new Error('No such column'));
    expect((await receive(file)).document.displayName).toBe('Plan');
  });

  test('never replaces one of the same name, even from the same URI', async () => {
    const first = await phone.receive('one', 'notes.md', 'file:///Inbox/notes.md');
    const second = await phone.receive('two', 'notes.md', 'file:///Inbox/notes.md');
    expect([await phone.text(first), await phone.text(second)]).toEqual(['one', 'two']);
  });
});

describe('a refused file leaves nothing behind', () => {
  async function expectRefusal(file: ReturnType<typeof attachment>, message: string) {
    await expect(receive(file)).rejects.toMatchObject({ name: 'Failure', message });
    expect(file.release).toHaveBeenCalledTimes(1);
    await phone.restart();
    expect(phone.documents).toEqual([]);
    expect(phone.privateFiles.files.size).toBe(0);
  }

  test('too large, which is decided without reading it', async () => {
    const file = attachment(ofSize(MAX_FILE_BYTES + 1));
    await expectRefusal(file, 'File too large to open');
    expect(file.read).not.toHaveBeenCalled();
  });

  test.each([null, 10])('too large, though its size was given as %s', async (size) => {
    const file = attachment(ofSize(MAX_FILE_BYTES + 1));
    file.size.mockResolvedValue(size);
    await expectRefusal(file, 'File too large to open');
  });

  test('not text', async () => {
    const picture = attachment(Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 0x0d));
    await expectRefusal(picture, "This isn't a Markdown or text file");
  });

  test('unreadable', async () => {
    await expectRefusal(
      unreadable(),
      "Couldn't read the file. Open it again from the app that sent it.",
    );
  });

  test('on a full disk', async () => {
    phone.faults.isDiskFull = true;
    await expectRefusal(
      attachment(TASKS),
      'Your phone is out of storage. Free some space and try again.',
    );
  });
});

describe('the same file again', () => {
  test('is the same Document, opened later, with its name and source kept', async () => {
    const id = await phone.receive(TASKS);
    const firstSeenAt = phone.time;
    phone.time += 5000;
    await phone.receive(TASKS, 'other.md', 'content://org.telegram.messenger.provider/1');
    expect(phone.documents).toMatchObject([
      { id, displayName: 'notes', source: 'whatsapp', firstSeenAt, lastOpenedAt: phone.time },
    ]);
  });

  test('at the same moment is one Document', async () => {
    const ids = await Promise.all([phone.receive(TASKS), phone.receive(TASKS)]);
    expect(ids[0]).toBe(ids[1]);
    expect(phone.privateFiles.files.size).toBe(1);
  });

  test('after a tick shows the edited copy', async () => {
    const id = await phone.receive(TASKS);
    await phone.library.contents.setTask(id, 3, true);
    await phone.restart();
    expect(await receive(attachment(TASKS))).toMatchObject({
      document: { id },
      isEditedCopy: true,
    });
    expect((await phone.library.contents.open(id)).text).toBe(TICKED);
    expect(await receive(attachment(TICKED))).toMatchObject({
      document: { id },
      isEditedCopy: false,
    });
  });

  test('matches a current text before a received one', async () => {
    const [once, now] = [await phone.receive('text'), await phone.receive('other')];
    await phone.save(once, 'changed');
    await phone.save(now, 'text');
    expect(await phone.receive('text')).toBe(now);
  });

  test('never matches what a granted file once was', async () => {
    const granted = await phone.grantPlan(TASKS);
    await phone.library.contents.setTask(granted, 3, true);
    expect(await phone.receive(TICKED)).toBe(granted);
    expect(await phone.receive(TASKS)).not.toBe(granted);
  });

  test('is not lost in a granted file that has changed elsewhere', async () => {
    await phone.grantPlan(TASKS);
    phone.storage.put('Notes/plan.md', 'Rewritten');
    const id = await phone.receive(TASKS);
    expect((await phone.library.contents.open(id)).text).toBe(TASKS);
  });

  test('while its Document is being deleted is a new Document', async () => {
    const old = await phone.receive(TASKS);
    const [id] = await Promise.all([phone.receive(TASKS), phone.library.documents.remove([old])]);
    await phone.restart();
    expect(await phone.text(id)).toBe(TASKS);
  });

  test('opens on a full disk', async () => {
    const id = await phone.receive(TASKS);
    phone.time += 5000;
    phone.faults.isDiskFull = true;
    expect(await phone.receive(TASKS)).toBe(id);
    expect((await phone.library.contents.open(id)).text).toBe(TASKS);
  });

  test('opens the stored copy when a URI that it came by has become unreadable', async () => {
    const id = await phone.receive(TASKS, 'notes.md', 'content://mail/first');
    await phone.receive(TASKS, 'notes.md', 'content://mail/second');
    await phone.restart();
    expect((await receive(unreadable('content://mail/first'))).document.id).toBe(id);
    expect((await receive(unreadable('content://mail/second'))).document.id).toBe(id);
  });
});

describe('a lost private copy', () => {
  test.each([
    ['missing', (path: string) => phone.privateFiles.files.delete(path)],
    ['damaged', (path: string) => phone.privateFiles.files.set(path, bytesOf('# Pl'))],
  ])('that is %s says so, and is restored by the same file', async (_, lose) => {
    const id = await phone.receive(TASKS);
    lose(phone.record(id).localPath);
    await phone.restart();
    await expect(phone.library.contents.open(id)).rejects.toMatchObject({ reason: 'copyMissing' });

    expect(await phone.receive(TASKS)).toBe(id);
    await phone.restart();
    expect(await phone.text(id)).toBe(TASKS);
  });

  test('of edited text goes back to the file as received', async () => {
    const id = await phone.receive(TASKS);
    await phone.save(id, 'Edited');
    phone.privateFiles.files.clear();
    await phone.restart();
    expect(await receive(attachment(TASKS))).toMatchObject({
      document: { id },
      isEditedCopy: false,
    });
    expect(textOf(phone.storedBytes(id))).toBe(TASKS);
  });

  test('of a granted file is restored from its original', async () => {
    const id = await phone.grantPlan(TASKS);
    phone.privateFiles.files.clear();
    await phone.restart();
    expect((await phone.library.contents.open(id)).text).toBe(TASKS);
    expect(textOf(phone.storedBytes(id))).toBe(TASKS);
  });
});

describe('Import', () => {
  test('takes the good files in, names the bad, and releases them all', async () => {
    const files = [
      attachment('one', 'one.md'),
      attachment('\0', 'photo.png'),
      attachment('one', 'one again.md'),
      attachment('two', 'two.md'),
    ];
    expect(await phone.library.intake.importFiles(files)).toMatchObject({
      documents: [{ displayName: 'one' }, { displayName: 'two' }],
      refused: [{ name: 'photo.png', error: { reason: 'notText' } }],
    });
    for (const file of files) expect(file.release).toHaveBeenCalledTimes(1);
  });

  test('into a folder files the known ones there too', async () => {
    await phone.receive('one');
    const folderId = await phone.createFolder('Thesis');
    await phone.library.intake.importFiles([attachment('one'), attachment('two')], folderId);
    expect(phone.documents).toMatchObject([{ folderId }, { folderId }]);
  });

  test('leaves a file out of Recents until it is opened', async () => {
    await phone.library.intake.importFiles([attachment('one')]);
    expect(phone.named('notes').lastOpenedAt).toBeNull();
    await phone.library.contents.open(phone.named('notes').id);
    await settle();
    expect(phone.named('notes').lastOpenedAt).toBe(phone.time);
  });
});
