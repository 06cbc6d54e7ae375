// Decides which slots are drawn: those on screen at once, those near it a frame at a time.
import { restorePlace } from './anchor';
import type { Slot } from './Slot';
import { addNewSlots, drawnSlots, drawSlot, emptySlot, index, positionAt, slots } from './slots';
import { boundsOf, viewBottom, viewHeight, viewTop } from './viewport';

const SCREENS_AHEAD = 3;
/** A document of up to this many slices is drawn whole. A longer one keeps this many. */
const MOST_DRAWN = 24;

function screensAway({ element }: Slot): number {
  const { top, bottom } = boundsOf(element);
  return Math.max(top - viewBottom(), viewTop() - bottom) / viewHeight();
}

function drawNearest(withinScreens: number): boolean {
  const middle = positionAt(viewTop());
  const isEmpty = ({ isDrawn }: Slot): boolean => !isDrawn;
  const [nearest] = [
    slots.slice(middle).find(isEmpty),
    slots.slice(0, middle).reverse().find(isEmpty),
  ]
    .filter((slot) => slot !== undefined)
    .sort((one, other) => screensAway(one) - screensAway(other));
  if (!nearest || screensAway(nearest) >= withinScreens) return false;
  drawSlot(nearest);
  restorePlace();
  return true;
}

function indexToBottomOfScreen(): boolean {
  const last = slots.at(-1);
  if ((last && boundsOf(last.element).bottom >= viewBottom()) || !index.grow()) return false;
  addNewSlots();
  return true;
}

export function fillScreen(): void {
  while (drawNearest(0) || indexToBottomOfScreen());
}

function emptyFarthest(): void {
  const drawn = drawnSlots();
  if (drawn.length <= MOST_DRAWN) return;
  const selection = getSelection();
  const farthest = drawn
    .map((slot) => ({ slot, away: screensAway(slot) }))
    .filter(
      ({ slot, away }) => away > 2 * SCREENS_AHEAD && !selection?.containsNode(slot.element, true),
    )
    .sort((one, other) => other.away - one.away);
  for (const { slot } of farthest.slice(0, drawn.length - MOST_DRAWN)) emptySlot(slot);
}

/** Draws one slot near the screen. False when none was left to draw. */
export function fillAhead(): boolean {
  emptyFarthest();
  const isShort = index.isComplete && !index.isPartial && slots.length <= MOST_DRAWN;
  return drawNearest(isShort ? Infinity : SCREENS_AHEAD);
}
