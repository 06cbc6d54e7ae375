// Follows the reader: after every scroll or change of size it restores the place, draws what has
// come near, and tells the app where the reader is.
import { post } from '../app';
import { holdPlace, restorePlace, scrolledSinceHeld } from './anchor';
import { fillAhead, fillScreen } from './fill';
import { lineAtTop, scrollToLine } from './position';
import { onSlot } from './slots';
import { isAtBottom, isAtTop, isHidden } from './viewport';

const REPORT_EVERY_MS = 100;
/** A finger has to travel this far the other way before the direction counts as changed. */
const TURNING_DISTANCE = 12;

let line = 1;
/** The page is not scrolled to `line`, because it was hidden or had nothing to scroll. */
let isAdrift = false;
let isPaused = true;
let isPrerenderEnabled = true;
let travelled = 0;
let reported = { line, readingDown: false };
let frame = 0;
let reportTimer = 0;

/** The line at the top of the screen. It is remembered while the page is hidden. */
export const readingLine = (): number => line;

function report(): void {
  reportTimer = 0;
  if (isPaused || isHidden()) return;
  const readingDown = travelled > 0 && !isAtTop() && !isAtBottom();
  if (line === reported.line && readingDown === reported.readingDown) return;
  reported = { line, readingDown };
  post({ type: 'scrolled', ...reported });
}

/** False while the page is hidden. */
function keepPlace(): boolean {
  if (isHidden()) {
    isAdrift = true;
    return false;
  }
  if (isAdrift || !restorePlace()) {
    scrollToLine(line);
    holdPlace();
    isAdrift = false;
  }
  return true;
}

function noteScrolling(): void {
  const distance = scrolledSinceHeld();
  const limit = TURNING_DISTANCE;
  holdPlace();
  fillScreen();
  // Otherwise the line stays exactly as it was asked for, even where it cannot reach the top.
  if (Math.abs(distance) < 1) return;
  travelled = Math.max(-limit, Math.min(travelled + distance, limit));
  line = lineAtTop();
}

function refresh(): void {
  frame = 0;
  if (isPaused || !keepPlace()) return;
  noteScrolling();
  if (isPrerenderEnabled && fillAhead()) refreshSoon();
  reportTimer ||= setTimeout(report, REPORT_EVERY_MS);
}

export function refreshSoon(): void {
  frame ||= requestAnimationFrame(refresh);
}

/** Runs a change that decides the scroll position itself, and takes that as the new place. */
export function moveView(move: () => void): void {
  if (!keepPlace()) return;
  move();
  holdPlace();
  fillScreen();
  line = lineAtTop();
  travelled = -TURNING_DISTANCE;
  refreshSoon();
}

export function goToLine(target: number): void {
  // Twice, since near the end the first may fall short until what is below has been drawn.
  moveView(() => scrollToLine(target));
  if (target > 1) moveView(() => scrollToLine(target));
  line = target;
}

/** Runs a change to the slots, and keeps what is being read where it is. */
export function changeInPlace(change: () => void): void {
  if (keepPlace()) noteScrolling();
  change();
  if (!keepPlace()) return;
  fillScreen();
  line = lineAtTop();
  refreshSoon();
}

/** Nothing is drawn ahead or reported until `resumeView`, so that a first screen comes first. */
export function pauseView(startLine: number): void {
  isPaused = true;
  line = startLine;
  reported = { line, readingDown: false };
}

export function resumeView(): void {
  isPaused = false;
  refreshSoon();
}

/** While disabled, only the slices that intersect the viewport are rendered. */
export function setPrerenderEnabled(isEnabled: boolean): void {
  isPrerenderEnabled = isEnabled;
  refreshSoon();
}

export function startView(): void {
  // Observers run before painting, so a diagram or an image that arrives never moves the text.
  const sizes = new ResizeObserver(() => {
    if (!isAdrift && !isHidden()) restorePlace();
    refreshSoon();
  });
  onSlot('drawn', ({ element }) => sizes.observe(element));
  onSlot('leaving', ({ element }) => sizes.unobserve(element));
  for (const source of [window, visualViewport]) {
    source?.addEventListener('scroll', refreshSoon, { passive: true });
    source?.addEventListener('resize', refreshSoon);
  }
}
