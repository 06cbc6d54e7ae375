// Find, over the text as it is shown, including slices that are not drawn.
import { post } from '../app';
import { parseInert } from '../dom';
import { nextTask, runStep } from '../schedule';
import type { PlacedSlice } from '../slicing/DocumentIndex';
import { renderSlice } from '../slicing/renderSlice';
import { indexed } from '../view/opening';
import type { Slot } from '../view/Slot';
import { drawnSlots, drawSlot, index, positionAt, slots } from '../view/slots';
import { article, boundsOf, viewTop } from '../view/viewport';
import { createSearchPattern, markMatches, searchableText, unmarkMatches } from './matches';
import { bringIntoView } from './reveal';

/** Match number `nth` of the slot at `position`, both from 0. */
interface Match {
  position: number;
  nth: number;
}

interface Search {
  pattern: RegExp;
  /** For each slot that has been searched so far. */
  counts: number[];
  current?: Match;
}

const REPORT_EVERY_STEPS = 20;

const texts = new WeakMap<PlacedSlice, string>();
let search: Search | null = null;

const sum = (counts: number[]): number => counts.reduce((total, count) => total + count, 0);

function countIn(slice: PlacedSlice, pattern: RegExp): number {
  const text = texts.get(slice) ?? searchableText(parseInert(renderSlice(slice, index)));
  texts.set(slice, text);
  return text.match(pattern)?.length ?? 0;
}

function report(): void {
  const { counts = [], current } = search ?? {};
  const number = current ? sum(counts.slice(0, current.position)) + current.nth + 1 : 0;
  post({ type: 'found', count: sum(counts), current: number });
}

function markCurrent(): Element | undefined {
  for (const mark of article.querySelectorAll('.match.current')) mark.classList.remove('current');
  const { position = -1, nth } = search?.current ?? {};
  const marks = slots[position]?.element.querySelectorAll(`[data-match="${nth}"]`) ?? [];
  for (const mark of marks) mark.classList.add('current');
  return marks[0];
}

export function markSlot({ element }: Slot): void {
  if (!search) return;
  unmarkMatches(element);
  markMatches(element, search.pattern);
  markCurrent();
}

function select(active: Search, match: Match): void {
  active.current = match;
  const slot = slots[match.position];
  if (slot && !slot.isDrawn) drawSlot(slot);
  const mark = markCurrent();
  if (mark) bringIntoView(mark);
}

/** The number of the slot's first match that is not above the screen. */
function firstAhead({ element, isDrawn }: Slot): number | undefined {
  if (!isDrawn) return 0;
  const marks = [...element.querySelectorAll<HTMLElement>('.match')];
  const ahead = marks.find(
    (mark) => mark.closest('details:not([open])') ?? boundsOf(mark).top >= viewTop(),
  );
  return ahead && Number(ahead.dataset.match);
}

/** Counts from the screen onwards and round to it again, a slot for each step of the generator. */
function* countAll(active: Search, staysPut: boolean): Generator<void> {
  const first = positionAt(viewTop());
  for (let passed = 0; passed < slots.length; passed += 1) {
    const position = (first + passed) % slots.length;
    const slot = slots[position] as Slot;
    active.counts[position] = countIn(slot.slice, active.pattern);
    const nth = passed === 0 ? firstAhead(slot) : 0;
    if (!active.current && active.counts[position] && nth !== undefined) {
      select(active, { position, nth });
    }
    yield;
  }

  const { counts, current } = active;
  if (current && current.nth < (counts[current.position] ?? 0)) return;
  const position = counts.findIndex(Boolean);
  active.current = position < 0 ? undefined : { position, nth: 0 };
  if (active.current && !staysPut) select(active, active.current);
  else markCurrent();
}

async function run(active: Search): Promise<void> {
  search = active;
  await indexed();
  if (search !== active) return;
  drawnSlots().forEach(markSlot);
  const counting = countAll(active, Boolean(active.current));
  for (let steps = 1; runStep(() => !counting.next().done); steps += 1) {
    if (active.current && steps % REPORT_EVERY_STEPS === 0) report();
    await nextTask();
    if (search !== active) return;
  }
  report();
}

export function endSearch(): void {
  search = null;
  unmarkMatches(article);
}

export function find(query: string): void {
  if (query.trim()) return void run({ pattern: createSearchPattern(query), counts: [] });
  endSearch();
  report();
}

/** Counts again after the text has changed. */
export function findAgain(): void {
  if (search) void run({ ...search, counts: [] });
}

export function stepToMatch(step: 1 | -1): void {
  if (!search?.current || sum(search.counts) === 0) return;
  const { counts } = search;
  let { position, nth } = search.current;
  nth += step;
  while (nth < 0 || nth >= (counts[position] ?? 0)) {
    position = (position + step + counts.length) % counts.length;
    nth = step > 0 ? 0 : (counts[position] ?? 0) - 1;
  }
  select(search, { position, nth });
  report();
}
