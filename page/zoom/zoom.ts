// The WebView does the zooming, off the main thread. This only makes room for it to go below 1×,
// and fits the column when it is over.
import { PAGE_ZOOM } from '@/core/webView';

import { afterPaint } from '../schedule';
import { setPrerenderEnabled } from '../view/view';
import { allowZoomingOut, fitColumn, isColumnWide } from './column';

const STEPS = [PAGE_ZOOM.min, 0.75, 1, 1.5, 2, 3, PAGE_ZOOM.max];
/** The page hears of the last scale a little after the fingers lift. */
const SETTLE_MS = 80;
const SCALE_TOLERANCE = 0.02;

let isPinching = false;
let underFingers: Element | Range | null = null;
let settleTimer = 0;
let stepping = Promise.resolve();

const currentScale = (): number => visualViewport?.scale ?? 1;

/** The letter at a point, or else the element. */
function contentAt(x: number, y: number): Element | Range | null {
  const caret = document.caretRangeFromPoint(x, y);
  if (caret?.startContainer instanceof Text && caret.getClientRects().length > 0) return caret;
  return document.elementFromPoint(x, y)?.closest('.slice *') ?? null;
}

function settleSoon(): void {
  clearTimeout(settleTimer);
  settleTimer = setTimeout(() => {
    if (isPinching) return;
    const isStillDrawn = Boolean(underFingers?.getClientRects().length);
    fitColumn(currentScale(), isStillDrawn ? underFingers : null);
    underFingers = null;
    setPrerenderEnabled(true);
  }, SETTLE_MS);
}

function countFingers({ touches: [one, other] }: TouchEvent): void {
  if (one && other && !isPinching) {
    isPinching = true;
    // Zooming out brings more slices into range, and rendering each one drops a frame.
    setPrerenderEnabled(false);
    underFingers = contentAt((one.clientX + other.clientX) / 2, (one.clientY + other.clientY) / 2);
    allowZoomingOut((one.pageY + other.pageY) / 2);
  } else if (!one && isPinching) {
    isPinching = false;
    settleSoon();
  }
}

/** No script can set the scale. It can only leave the browser no other, for a moment. */
async function forceScale(scale: number): Promise<void> {
  const limit = (limits: string): void =>
    document
      .querySelector('meta[name=viewport]')
      ?.setAttribute('content', `width=device-width, ${limits}`);

  fitColumn(scale, null);
  limit(`minimum-scale=${scale}, maximum-scale=${scale}`);
  await afterPaint();
  // iOS returns to the initial scale, or without one to the scale at which the page fits.
  const initial = scale >= 1 ? `initial-scale=${scale}, ` : '';
  limit(`${initial}minimum-scale=${PAGE_ZOOM.min}, maximum-scale=${PAGE_ZOOM.max}`);
}

export function zoomByStep(step: 1 | -1): void {
  stepping = stepping.then(async () => {
    const beyond = STEPS.filter((scale) => (scale - currentScale()) * step > SCALE_TOLERANCE);
    const next = beyond.at(step > 0 ? 0 : -1);
    if (next) await forceScale(next);
  });
}

/** The WebView is reused, so a new document would inherit the previous one's scale and offset. */
export function resetZoom(): void {
  if (Math.abs(currentScale() - 1) > SCALE_TOLERANCE) stepping = forceScale(1);
}

export function startZoom(): void {
  for (const type of ['touchstart', 'touchend', 'touchcancel'] as const) {
    addEventListener(type, countFingers, { passive: true });
  }
  // A double tap can zoom back in. Only a pinch may start the widening, because a WebView that is
  // still being laid out may report any scale.
  visualViewport?.addEventListener('resize', () => isColumnWide() && settleSoon());
}
