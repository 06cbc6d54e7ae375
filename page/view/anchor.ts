// Keeps what is being read still while things above it change height. iOS has no scroll anchoring,
// so the browser's own is off everywhere and this one is used.
import { positionAt, slots } from './slots';
import {
  boundsOf,
  isAtBottom,
  isAtTop,
  READING_GAP,
  scrollViewTo,
  viewHeight,
  viewTop,
} from './viewport';

/** A point on the page that is a `fraction` of the way down an element. */
interface Anchor {
  element: Element;
  fraction: number;
}

/** After this long with no scroll event, a fling is over. */
const FLING_GAP_MS = 150;

let held: (Anchor & { y: number; viewTop: number; width: number }) | null = null;
let lastScrollAt = -Infinity;

addEventListener('scroll', () => (lastScrollAt = performance.now()), { passive: true });

const pageWidth = (): number => document.documentElement.clientWidth;

function heightOf({ element, fraction }: Anchor): number {
  const { top, bottom } = boundsOf(element);
  return top + (bottom - top) * fraction;
}

function anchorAt(y: number): Anchor | null {
  const last = slots.at(-1);
  if (last && !last.isDrawn && isAtBottom()) return { element: last.element, fraction: 1 };

  const position = positionAt(y);
  const marks = slots[position]?.marks() ?? [];
  // The next block to begin, if it is well in view. What ends above it may then change freely.
  const next = marks.find(({ top }) => top >= y - 1);
  const reach = viewHeight() * (slots[position]?.isDrawn ? 0.4 : 1);
  if (next && next.top < y + reach) {
    return { element: next.element, fraction: next === marks.at(-1) ? 1 : 0 };
  }
  const around = marks.filter(({ top }) => top < y).at(-1);
  if (!around) return null;
  const { top, bottom } = boundsOf(around.element);
  return { element: around.element, fraction: Math.min((y - top) / (bottom - top), 1) };
}

/** Holds on to the top of `element`, or else to what is at the top of the screen. */
export function holdPlace(element?: Element): void {
  const anchor = element
    ? { element, fraction: 0 }
    : !isAtTop() && anchorAt(viewTop() + READING_GAP);
  held = anchor ? { ...anchor, y: heightOf(anchor), viewTop: viewTop(), width: pageWidth() } : null;
}

/** Scrolling by script would end a fling on iOS, so empty slots above give or take the room. */
function absorb(shift: number): void {
  const above = slots.slice(0, positionAt(viewTop() + Math.min(shift, 0))).reverse();
  for (const slot of above.filter(({ isDrawn }) => !isDrawn).slice(0, 8)) {
    const { height } = slot.element.getBoundingClientRect();
    const taken = Math.min(shift, height / 2);
    slot.setHeight(height - taken);
    shift -= taken;
    if (shift === 0) return;
  }
}

/** Undoes any movement of the held place. False when that place is no longer on the page. */
export function restorePlace(): boolean {
  if (!held) return true;
  if (!held.element.isConnected) return false;
  const shift = heightOf(held) - held.y;
  const isTurned = held.width !== pageWidth();
  if (Math.abs(shift) < 0.5 && !isTurned) return true;
  held.width = pageWidth();

  // When the page is turned or gets shorter, it is the browser that scrolls and not the person.
  const scrolled = isTurned || (shift < 0 && isAtBottom()) ? 0 : viewTop() - held.viewTop;
  const isFlinging = performance.now() - lastScrollAt < FLING_GAP_MS;
  if (isFlinging && Math.abs(shift) < 4 * viewHeight()) absorb(shift);
  const y = heightOf(held);
  held.viewTop += y - held.y;
  held.y = y;
  scrollViewTo(held.viewTop + scrolled);
  return true;
}

/** How far the person has scrolled down since the place was last held. */
export const scrolledSinceHeld = (): number => viewTop() - (held?.viewTop ?? 0);
