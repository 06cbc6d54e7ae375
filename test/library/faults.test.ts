// Fails, and then kills, every storage step of every change, with nothing, part or all of it done.
import { Failure } from '@/core/failure';

import { sha256, textOf } from '../support/bytes';
import { REACHES, type Fault } from '../support/faults';
import { settle, TestPhone } from '../support/testPhone';

const PLAN = 'Notes/plan.md';
const NOTES_TEXT = '- [ ] Buy flour\n';
const PLAN_TEXT = '- [ ] Book the lab\n- [ ] Print the poster\n';
const LONGER = `# A longer plan than before\n\n${PLAN_TEXT}`;

/** An attachment with a draft and a shared copy, a granted file, and a folder. */
async function usedPhone() {
  const phone = await TestPhone.start();
  const notes = await phone.receive(NOTES_TEXT);
  const plan = await phone.grantPlan(PLAN_TEXT);
  const folder = await phone.createFolder('Thesis');
  await phone.library.drafts.keep(notes, { text: 'Typed', baseHash: sha256(NOTES_TEXT) });
  await phone.library.documents.share(notes, 'current');
  return { phone, notes, plan, folder };
}
type Used = Awaited<ReturnType<typeof usedPhone>>;

interface Change {
  prepare?(used: Used): Promise<unknown>;
  run(used: Used): Promise<unknown>;
  /** By name, the texts that it changes. Null stands for a deleted Document. */
  texts?: Record<string, string | null>;
}

const moveBoth = ({ phone, notes, plan, folder }: Used) =>
  phone.library.documents.move([notes, plan], folder);

const CHANGES: Record<string, Change> = {
  intake: { run: ({ phone }) => phone.receive('New', 'new.md'), texts: { new: 'New' } },
  'intake of a known file': { run: ({ phone }) => phone.receive(NOTES_TEXT) },
  'a listing': {
    prepare: async ({ phone }) => phone.storage.put('Notes/new.md', 'New'),
    run: ({ phone }) => phone.library.grants.refresh(),
    texts: { new: 'New' },
  },
  'a tick': {
    run: ({ phone, notes }) => phone.library.contents.setTask(notes, 1, true),
    texts: { notes: '- [x] Buy flour\n' },
  },
  'a tick back to the received text': {
    prepare: ({ phone, notes }) => phone.library.contents.setTask(notes, 1, true),
    run: ({ phone, notes }) => phone.library.contents.setTask(notes, 1, false),
    texts: { notes: NOTES_TEXT },
  },
  'a tick in a granted file': {
    run: ({ phone, plan }) => phone.library.contents.setTask(plan, 2, true),
    texts: { plan: '- [ ] Book the lab\n- [x] Print the poster\n' },
  },
  'a save': { run: ({ phone, notes }) => phone.save(notes, 'Typed'), texts: { notes: 'Typed' } },
  'a save that shortens a granted file': {
    run: ({ phone, plan }) => phone.save(plan, 'Shorter'),
    texts: { plan: 'Shorter' },
  },
  'a save that lengthens a ticked granted file': {
    prepare: ({ phone, plan }) => phone.library.contents.setTask(plan, 2, true),
    run: ({ phone, plan }) => phone.save(plan, LONGER),
    texts: { plan: LONGER },
  },
  'opening a file that both sides changed': {
    async prepare({ phone, plan }) {
      phone.storage.isReadOnly = true;
      await phone.save(plan, 'Mine');
      phone.storage.isReadOnly = false;
      phone.storage.put(PLAN, 'Theirs');
    },
    run: ({ phone, plan }) => phone.library.contents.open(plan),
    texts: { plan: 'Theirs', 'plan (my changes)': 'Mine' },
  },
  'a move': { run: moveBoth },
  'deleting a folder': {
    prepare: moveBoth,
    run: ({ phone, folder }) => phone.library.folders.remove(folder),
  },
  'a delete': {
    run: ({ phone, notes, plan }) => phone.library.documents.remove([notes, plan]),
    texts: { notes: null, plan: null },
  },
};

async function prepared(change: Change) {
  const used = await usedPhone();
  await change.prepare?.(used);
  const before = await textsOn(used.phone);
  await used.phone.restart();
  used.phone.time += 1000;
  const after = Object.entries({ ...before, ...change.texts }).filter(([, text]) => text !== null);
  return { used, before, after: Object.fromEntries(after) };
}

/** Rejects unless every Document opens whole. */
async function textsOn(phone: TestPhone) {
  const texts: Record<string, string> = {};
  for (const { id, displayName, receivedHash } of phone.documents) {
    expect(texts).not.toHaveProperty([displayName]);
    texts[displayName] = await phone.text(id);
    expect(textOf(phone.storedBytes(id))).toBe(texts[displayName]);
    expect(sha256(phone.privateFiles.files.get(`documents/${id}/${receivedHash}.md`)!)).toBe(
      receivedHash,
    );
  }
  return texts;
}

/** Less the two fields that the next start's repair of an original changes. */
function rowsOn({ documents, state }: TestPhone) {
  return [state.folders, new Set(documents.map(({ syncedHash, pendingHash, ...row }) => row))];
}

async function expectToSurvive(change: Change, fault: Fault) {
  const { used, before, after } = await prepared(change);
  const { phone, notes, plan } = used;
  const originalBefore = phone.storage.text(PLAN);

  phone.faults.plan(fault);
  const [result] = await Promise.allSettled([change.run(used)]);
  await settle();
  const shown = rowsOn(phone);
  await phone.restart();
  const texts = await textsOn(phone);

  for (const name of Object.keys({ ...before, ...texts })) {
    expect([before[name], after[name]]).toContain(texts[name]);
  }
  const isPlanChanged = texts.plan !== undefined && texts.plan !== before.plan;
  if (phone.storage.text(PLAN) !== (isPlanChanged ? texts.plan : originalBefore)) {
    // An original may lack a change only when it is whole, and the person was told.
    expect(phone.storage.text(PLAN)).toBe(originalBefore);
    expect([fault.kill, result]).toMatchObject([false, { value: { outcome: 'originalFailed' } }]);
  }
  if (texts.notes !== undefined) {
    expect([texts.notes, (await phone.library.drafts.read(notes))?.text]).toContain('Typed');
  }
  for (const id of [notes, plan].filter((candidate) => !phone.record(candidate))) {
    expect(phone.privateFiles.pathsUnder(`documents/${id}`)).toEqual([]);
    expect(phone.shared.map(({ documentId }) => documentId)).not.toContain(id);
  }

  if (!fault.kill) {
    expect(shown).toEqual(rowsOn(phone));
    expect(await phone.privateFiles.list('documents')).toHaveLength(phone.documents.length);
  }
  if (!fault.kill && result.status === 'rejected') {
    expect(result.reason).toBeInstanceOf(Failure);
    expect(texts).toMatchObject(before);
    expect(texts).not.toHaveProperty('new');
  }

  await change.run(used);
  expect(await textsOn(phone)).toEqual(after);
}

describe.each(Object.entries(CHANGES))('%s', (_, change) => {
  test.each(['failure', 'kill'])('survives a %s at every step, and then works', async (kind) => {
    const { used } = await prepared(change);
    used.phone.faults.clear();
    await change.run(used);
    const { steps } = used.phone.faults;
    expect(steps.length).toBeGreaterThan(0);

    for (const [at, step] of steps.entries()) {
      for (const reach of REACHES) {
        await expectToSurvive(change, { at, reach, kill: kind === 'kill' }).catch((error) => {
          error.message = `At step ${at} (${step}), with ${reach} done:\n${error.message}`;
          throw error;
        });
      }
    }
  });
});

test('storage that fails again and again is not written to until it can be read', async () => {
  const { phone, notes } = await usedPhone();
  phone.faults.plan(
    { at: 'repository.save', reach: 'all' },
    { at: 'repository.save' },
    { at: 'repository.load' },
    { at: 'repository.load' },
  );
  await expect(phone.save(notes, 'Typed')).rejects.toBeInstanceOf(Failure);
  await expect(phone.library.documents.star([notes], true)).rejects.toBeInstanceOf(Failure);
  expect(phone.faults.count('repository.save')).toBe(2);

  await phone.library.documents.star([notes], true);
  await phone.restart();
  expect(await phone.text(notes)).toBe('Typed');
});
