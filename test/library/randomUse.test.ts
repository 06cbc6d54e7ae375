// Random use, with restarts, failed writes and kills, checked against a plain model.
import * as fc from 'fast-check';

import { Failure } from '@/core/failure';
import type { Undo } from '@/library/types';

import { REACHES, type Fault } from '../support/faults';
import { settle, TestPhone } from '../support/testPhone';

/** What the person can see of a Document. */
interface Seen {
  text: string;
  folderId: string | null;
  starred: boolean;
}
/** By name. */
type Model = Record<string, Seen | undefined>;

interface Action {
  run(): Promise<unknown>;
  /** What it makes of each Document when it succeeds. */
  expected: Model;
}

const KINDS = [
  ...['receive', 'tick', 'save', 'star', 'delete', 'restart', 'rename folder', 'reorder'],
  ...['receive', 'create folder', 'move', 'move', 'move', 'delete folder', 'undo', 'undo'],
];

const fault = fc.record({
  at: fc.oneof(
    fc.nat(5),
    fc.constantFrom('repository.save', 'repository.remove', 'repository.load'),
  ),
  reach: fc.constantFrom(...REACHES),
  kill: fc.constantFrom(false, false, true),
});
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  picks: fc.array(fc.nat(20), { minLength: 1, maxLength: 5 }),
  choice: fc.nat(20),
  faults: fc.oneof(fc.constant<Fault[]>([]), fc.array(fault, { maxLength: 3 })),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const FOLDER_NAMES = ['Thesis', 'THESIS', 'Recipes', 'Work', 'Café', 'Cafe\u0301'];
const pick = <Item>(items: readonly Item[], number: number) => items[number % items.length];

class Session {
  model: Model = {};
  private received = 0;
  /** The Undo in the toast, and the Documents that it concerns as they were. */
  private offer?: { undo: Undo; from: Model };

  constructor(private phone: TestPhone) {}

  plan({ kind, picks, choice }: Omit<Step, 'faults'>): Action | null {
    const { phone, model, offer } = this;
    const { documents, contents, folders } = phone.library;
    const names = [...new Set(picks.flatMap((number) => pick(phone.names, number) ?? []))];
    const ids = names.map((name) => phone.named(name).id);
    const folderIds = phone.state.folders.map(({ id }) => id);
    const folder = pick(folderIds, choice);
    const details = { name: pick(FOLDER_NAMES, picks[0]!)!, color: 'pink' } as const;
    const each = (chosen: string[], change: (seen: Seen, name: string) => Seen | undefined) =>
      Object.fromEntries(chosen.map((name) => [name, change(model[name]!, name)]));
    const withText = (text: string) => each(names.slice(0, 1), (seen) => ({ ...seen, text }));

    if (kind === 'receive') {
      const name = `file ${++this.received}`;
      const seen = { text: `- [ ] ${name}\n`, folderId: null, starred: false };
      return { run: () => phone.receive(seen.text, name), expected: { [name]: seen } };
    }
    if (kind === 'tick' && ids[0]) {
      const { text } = model[names[0]!]!;
      const checked = text.startsWith('- [ ]');
      const expected = withText((checked ? '- [x]' : '- [ ]') + text.slice(5));
      return { run: () => contents.setTask(ids[0]!, 1, checked), expected };
    }
    if (kind === 'save' && ids[0]) {
      const text = `${model[names[0]!]!.text}line ${choice}\n`;
      return { run: () => phone.save(ids[0]!, text), expected: withText(text) };
    }
    if (kind === 'star') {
      const starred = choice % 2 === 0;
      return {
        run: () => documents.star(ids, starred),
        expected: each(names, (seen) => ({ ...seen, starred })),
      };
    }
    if (kind === 'delete') {
      return { run: () => documents.remove(ids), expected: each(names, () => undefined) };
    }
    if (kind === 'move') {
      const to = pick([...folderIds, null], choice) ?? null;
      const from = each(names, (seen) => seen);
      this.offer = undefined;
      return {
        run: async () => (this.offer = { undo: await documents.move(ids, to), from }),
        expected: each(names, (seen) => ({ ...seen, folderId: to })),
      };
    }
    if (kind === 'delete folder' && folder) {
      const inside = phone.names.filter((name) => model[name]!.folderId === folder);
      const from = each(inside, (seen) => seen);
      this.offer = undefined;
      return {
        run: async () => (this.offer = { undo: await folders.remove(folder), from }),
        expected: each(inside, (seen) => ({ ...seen, folderId: null })),
      };
    }
    if (kind === 'undo' && offer) {
      this.offer = undefined;
      const left = phone.names.filter((name) => offer.from[name]);
      const expected = each(left, (seen, name) => ({
        ...seen,
        folderId: offer.from[name]!.folderId,
      }));
      return { run: offer.undo, expected };
    }
    if (kind === 'create folder') return { run: () => folders.create(details), expected: {} };
    if (kind === 'rename folder' && folder)
      return { run: () => folders.edit(folder, details), expected: {} };
    if (kind === 'reorder')
      return { run: () => folders.reorder(folderIds.reverse()), expected: {} };
    return null;
  }

  async perform(next: Step) {
    const { phone, model } = this;
    if (next.kind === 'restart') return this.expectRestartToChangeNothing();
    const action = this.plan(next);
    if (!action) return;

    phone.faults.plan(...next.faults);
    const [result] = await Promise.allSettled([action.run()]);
    await settle();
    if (phone.faults.isKilled) await this.restart();
    phone.faults.clear();
    // Where even reading failed, the next change is what finds out what is stored.
    await phone.library.documents.star([], false);

    const seen = await this.look();
    const wanted = { ...model, ...action.expected };
    if (result.status === 'fulfilled') {
      expect(seen).toEqual(wanted);
    } else {
      expect(result.reason).toBeInstanceOf(Failure);
      if (next.faults.length === 0) expect(result.reason.reason).toBe('badName');
      for (const name of Object.keys({ ...wanted, ...seen })) {
        expect([model[name], wanted[name]]).toContainEqual(seen[name]);
      }
    }
    this.model = seen;
  }

  async expectRestartToChangeNothing() {
    const shown = this.phone.state;
    await this.restart();
    expect(this.phone.state).toEqual(shown);
    expect(await this.look()).toEqual(this.model);
  }

  private restart() {
    this.offer = undefined;
    return this.phone.restart();
  }

  /** Goes through Unfiled and each folder, as the person would, so a hidden file is missed. */
  private async look() {
    const { phone } = this;
    const { folders } = phone.state;
    const seen: Model = {};
    for (const place of [null, ...folders.map(({ id }) => id)]) {
      for (const { id, displayName, folderId, starred } of phone.documents) {
        if (folderId === place)
          seen[displayName] = { text: await phone.text(id), folderId, starred };
      }
    }
    expect(new Set(folders.map(({ name }) => name.normalize().toLowerCase())).size).toBe(
      folders.length,
    );
    return seen;
  }
}

test('no file is lost, hidden or altered, and the state shows what is stored', async () => {
  const start = ['receive', 'receive', 'receive', 'receive', 'create folder', 'create folder'].map(
    (kind, index) => ({ kind, picks: [index * 2], choice: 0, faults: [] }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      const session = new Session(await TestPhone.start());
      for (const next of [...start, ...steps]) await session.perform(next);
      await session.expectRestartToChangeNothing();
    }),
    { seed: 20270107, numRuns: 400 },
  );
});
