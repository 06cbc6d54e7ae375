import { moveView } from '../view/view';
import { boundsOf, READING_GAP, scrollViewTo, viewHeight, viewTop } from '../view/viewport';

export function unfoldAround(element: Element): void {
  for (let parent = element.parentElement; parent; parent = parent.parentElement) {
    if (parent instanceof HTMLDetailsElement) parent.open = true;
  }
}

export function bringToTop(element: Element): void {
  moveView(() => {
    unfoldAround(element);
    scrollViewTo(boundsOf(element).top - READING_GAP);
  });
}

/** Scrolls a height on the page to the upper part of the screen, unless it is well in view. */
export function scrollIntoView(y: number): void {
  const share = (y - viewTop()) / viewHeight();
  if (share < 0 || share > 0.8) scrollViewTo(y - viewHeight() / 3);
}

export function bringIntoView(element: Element): void {
  moveView(() => {
    unfoldAround(element);
    scrollIntoView(boundsOf(element).top);
    // Sideways, in code, in a table, or on a page that is zoomed in.
    element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  });
}
