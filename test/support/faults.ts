/** How much of a write reaches storage before it goes wrong. */
type Reach = 'nothing' | 'part' | 'all';
export const REACHES: Reach[] = ['nothing', 'part', 'all'];

export interface Fault {
  /** The storage step that goes wrong: its number from now, or the next one of that name. */
  at: number | string;
  reach?: Reach;
  /** After a kill nothing more reaches storage, until the faults are cleared. */
  kill?: boolean;
}

/** Every call to the in-memory storage is a step that passes through here. */
export class Faults {
  /** The names of the steps taken so far. */
  steps: string[] = [];
  isDiskFull = false;
  isKilled = false;
  private planned: Fault[] = [];

  plan(...faults: Fault[]) {
    this.steps = [];
    this.planned = faults;
  }

  clear() {
    this.plan();
    this.isKilled = false;
  }

  count(name: string) {
    return this.steps.filter((step) => step === name).length;
  }

  async read<Result>(name: string, read: () => Result) {
    let result!: Result;
    await this.change(name, () => (result = read()));
    return result;
  }

  /** A change that needs room on the disk. */
  async write(name: string, apply: (isTorn: boolean) => void) {
    if (!this.isDiskFull) return this.change(name, apply);
    await this.change(name, () => apply(true));
    throw new Error('write failed: ENOSPC (No space left on device)');
  }

  async change(name: string, apply: (isTorn: boolean) => void) {
    await Promise.resolve();
    if (this.isKilled) throw new Error('The process is dead.');
    const number = this.steps.push(name) - 1;
    const fault = this.planned.find(({ at }) => at === number || at === name);
    if (!fault) return apply(false);

    this.planned = this.planned.filter((other) => other !== fault);
    const { reach = 'nothing', kill = false } = fault;
    if (reach !== 'nothing') apply(reach === 'part');
    this.isKilled = kill;
    throw new Error(`${name} failed for content://secret/name.md`);
  }
}

/** All of the items, or the first half of them when the write is torn. */
export function reached<Items extends { length: number; slice(from: number, to: number): Items }>(
  items: Items,
  isTorn: boolean,
) {
  return items.slice(0, isTorn ? Math.floor(items.length / 2) : items.length);
}
