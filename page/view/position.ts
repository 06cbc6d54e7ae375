// Converts between source lines and heights on the page.
import type { Mark } from './Slot';
import { drawSlot, positionAt, slotOfLine, slots } from './slots';
import { isAtTop, READING_GAP, scrollViewTo, viewTop } from './viewport';

type Axis = 'line' | 'top';

function interpolate(marks: Mark[], from: Axis, to: Axis, value: number): number {
  const before = marks.filter((mark) => mark[from] <= value).at(-1) ?? marks[0];
  const after = marks.find((mark) => mark[from] > value);
  if (!before || !after || after[from] <= before[from]) return before?.[to] ?? 1;
  const share = (value - before[from]) / (after[from] - before[from]);
  return before[to] + share * (after[to] - before[to]);
}

export function lineAtTop(): number {
  if (isAtTop()) return 1;
  const y = viewTop() + READING_GAP;
  const marks = slots[positionAt(y + 1)]?.marks() ?? [];
  // Scrolling is by whole pixels, so a block within one is the block that was meant.
  const meant = marks.filter(({ top }) => Math.abs(top - y) < 1).at(-1);
  return meant?.line ?? interpolate(marks, 'top', 'line', y);
}

/** It draws the slot that the line is in. */
export function heightOfLine(line: number): number {
  const slot = slotOfLine(line);
  if (!slot) return 0;
  if (!slot.isDrawn) drawSlot(slot);
  return interpolate(slot.marks(), 'line', 'top', line);
}

export function scrollToLine(line: number): void {
  scrollViewTo(line <= 1 ? 0 : heightOfLine(line) - READING_GAP);
}
