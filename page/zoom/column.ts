// A browser zooms out only until the page fits, so the page's size is what sets the lower limit.
import { PAGE_ZOOM } from '@/core/webView';

import { moveView } from '../view/view';
import { article, boundsOf, scrollViewTo, viewTop } from '../view/viewport';

/** Nobody means to zoom out by less than this. */
const NEARLY_ONE = 0.96;

/** How many screens wide the column is. */
let columnWidth = 1;

export const isColumnWide = (): boolean => columnWidth > 1;

function sizePage(screens: number): void {
  const { style } = document.documentElement;
  style.width = screens > 1 ? `${screens * 100}vw` : '';
  style.minHeight = screens > 1 ? `${screens * 100}vh` : '';
  document.body.style.width = screens > 1 ? `${columnWidth * 100}vw` : '';
}

/**
 * Chromium zooms out only within its layout viewport, so it would hold the top of the screen still
 * and not the fingers. This slides that viewport up around them, and leaves the view where it is.
 */
function makeRoomAbove(fingersAt: number): void {
  if (!visualViewport || innerHeight <= visualViewport.height + 1) return;
  const { pageTop, pageLeft, offsetTop, scale } = visualViewport;
  const room = Math.min((fingersAt - pageTop) * (scale / PAGE_ZOOM.min - 1), pageTop);

  // `scrollIntoView` moves the view inside the layout viewport, and `scrollBy` moves the two as one.
  const marker = document.body.appendChild(document.createElement('div'));
  marker.style.cssText = `position:absolute;left:${pageLeft + 1}px;top:${pageTop + Math.floor(room - offsetTop)}px`;
  marker.scrollIntoView();
  marker.remove();
  scrollViewTo(pageTop);
}

/** Makes the page larger than its column, which moves nothing. */
export function allowZoomingOut(fingersAt: number): void {
  sizePage(1 / PAGE_ZOOM.min);
  makeRoomAbove(fingersAt);
}

/** Below 1× the column widens to fill the screen. `held` keeps its height on the screen. */
export function fitColumn(scale: number, held: Element | Range | null): void {
  const wanted = scale < NEARLY_ONE ? 1 / Math.max(scale, PAGE_ZOOM.min) : 1;
  if (Math.abs(wanted - columnWidth) < 0.005) return sizePage(columnWidth);

  const belowTop = held ? boundsOf(held).top - viewTop() : 0;
  const hold = (): void => {
    if (held) scrollViewTo(boundsOf(held).top - belowTop);
  };
  columnWidth = wanted;
  sizePage(columnWidth);
  article.style.maxWidth = columnWidth > 1 ? `calc(var(--column) * ${columnWidth})` : '';
  // Twice, since the first brings slices into view whose heights were only estimates.
  moveView(hold);
  moveView(hold);
}
