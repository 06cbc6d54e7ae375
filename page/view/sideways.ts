// The pieces of a split table or code block scroll sideways as one.
import { closestTo } from '../dom';
import { onSlot } from './slots';

const SCROLLER = '.table:is(.continues, .continued), .code:is(.continues, .continued) > pre';

/** Where each was put by script, to tell the event that follows from a person's scrolling. */
const placedAt = new WeakMap<Element, number>();

function neighbour(scroller: Element, side: 'continued' | 'continues'): Element | null | undefined {
  const slice = scroller.closest(`.${side}`)?.parentElement;
  const beside = side === 'continued' ? slice?.previousElementSibling : slice?.nextElementSibling;
  return beside?.querySelector(SCROLLER);
}

function place(scroller: Element, left: number): void {
  scroller.scrollLeft = left;
  placedAt.set(scroller, scroller.scrollLeft);
}

function spread(event: Event): void {
  const moved = closestTo(event, SCROLLER);
  if (!moved || placedAt.get(moved) === moved.scrollLeft) return;
  placedAt.set(moved, moved.scrollLeft);
  for (const side of ['continued', 'continues'] as const) {
    for (let other = neighbour(moved, side); other; other = neighbour(other, side)) {
      place(other, moved.scrollLeft);
    }
  }
}

export function startSidewaysScrolling(): void {
  document.addEventListener('scroll', spread, { capture: true, passive: true });
  onSlot('drawn', ({ element, slice }) => {
    const scroller = slice.piece && element.querySelector(SCROLLER);
    const other =
      scroller && (neighbour(scroller, 'continued') ?? neighbour(scroller, 'continues'));
    const left = other && placedAt.get(other);
    if (left) place(scroller, left);
  });
}
