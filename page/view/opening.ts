// Shows a document, first screen first, and follows the changes to its text.
import { normalizeLineEnds } from '@/core/lines';

import { post } from '../app';
import { create } from '../dom';
import { afterPaint, nextTask, runStep } from '../schedule';
import { DocumentIndex } from '../slicing/DocumentIndex';
import { addNewSlots, changeTo, drawnSlots, drawSlot, index, startAfresh } from './slots';
import { changeInPlace, goToLine, pauseView, readingLine, refreshSoon, resumeView } from './view';
import { article } from './viewport';

/** Enough lines below the one to open at for it to reach the top of the screen. */
const LINES_BELOW = 150;

const emptyNote = create('p', 'empty', 'This file is empty');

/** The newest text's index. The page may still be showing the one before. */
let latest = index;
let painted = Promise.resolve();
let indexing = Promise.resolve();

export const whenPainted = (): Promise<void> => painted;

/** The index of the current text, once it is complete and on the page. */
export async function indexed(): Promise<DocumentIndex> {
  for (let awaited; awaited !== indexing;) await (awaited = indexing);
  return index;
}

/** False when a newer text has made the work needless. */
async function growUntil(growing: DocumentIndex, isEnough: () => boolean): Promise<boolean> {
  while (latest === growing) {
    const hasMore = runStep(() => !isEnough() && growing.grow());
    if (index === growing) addNewSlots();
    refreshSoon();
    if (!hasMore) return true;
    await nextTask();
  }
  return false;
}

function noteIfEmpty(): void {
  if (index.isPartial || /\S/.test(index.text)) emptyNote.remove();
  else article.append(emptyNote);
}

async function finish(growing: DocumentIndex): Promise<void> {
  if (!(await growUntil(growing, () => false))) return;
  // Links, footnotes and anchors may depend on text that has only now been read.
  for (const slot of drawnSlots()) drawSlot(slot);
}

async function paintFirstScreen(opening: DocumentIndex, line: number): Promise<void> {
  pauseView(line);
  startAfresh(opening);
  await growUntil(opening, () => line <= 1 || opening.nextLine > line + LINES_BELOW);
  if (index !== opening) return;
  noteIfEmpty();
  goToLine(line);
  await afterPaint();
  if (index !== opening) return;
  post({ type: 'painted' });
  resumeView();
}

export function show(text: string, line: number, isPartial: boolean): void {
  const opening = DocumentIndex.of(normalizeLineEnds(text), { isPartial });
  latest = opening;
  painted = paintFirstScreen(opening, line).then(nextTask);
  indexing = painted.then(() => finish(opening));
}

async function revise(text: string): Promise<void> {
  if (text !== latest.text || latest.isPartial) latest = index.revised(text);
  const revision = latest;
  // The old text stays up until the new one reaches as far, so that the page never gets shorter.
  const isEnough = (): boolean => revision.slices.length > index.slices.length + 8;
  if (revision !== index && (await growUntil(revision, isEnough))) {
    // The whole text was already on its way when these were ticked in its start.
    if (index.isPartial) index.ticks.forEach((checked, line) => revision.setTask(line, checked));
    changeInPlace(() => changeTo(revision, readingLine()));
    noteIfEmpty();
    // `finish` renders every drawn slot again, which must not delay the edited block.
    await afterPaint();
  }
  await finish(revision);
}

export function update(text: string): void {
  const firstScreen = painted;
  indexing = firstScreen.then(async () => {
    if (firstScreen === painted) await revise(normalizeLineEnds(text));
  });
}
