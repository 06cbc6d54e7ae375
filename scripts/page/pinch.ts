import type { Page } from '@playwright/test';

export interface Pinch {
  /** Midway between the fingers, in points on the screen. */
  x: number;
  y: number;
  /** How many times further apart the fingers end. Recognisers start late, so zoom falls short. */
  by: number;
  steps?: number;
  /** Frames to wait after each step. With none, the fingers wander a little. */
  rest?: number;
}

const WIDEST = 480;

/** Pinches with real touch events, one finger above the other. */
export async function pinch(page: Page, { x, y, by, steps = 16, rest = 3 }: Pinch): Promise<void> {
  const input = await page.context().newCDPSession(page);
  const first = WIDEST / Math.max(by, 1);
  for (let step = 0; step <= steps; step++) {
    // Chromium takes these positions in the page's pixels, whose size the pinch is changing.
    const scale = await page.evaluate(async (frames) => {
      while (frames--) await new Promise(requestAnimationFrame);
      return visualViewport?.scale ?? 1;
    }, rest);
    const reach = (first * by ** (step / steps)) / 2;
    await input.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-reach, reach].map((offset, id) => ({
        id,
        x: x / scale,
        y: (y + offset) / scale,
      })),
    });
  }
  // Fingers that lift while still moving would fling the page.
  await page.waitForTimeout(100);
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await input.detach();
}
