import type { Page } from '@playwright/test';

export interface Pinch {
  /** Midway between the fingers, in points on the screen. */
  x: number;
  y: number;
  /** The distance between the fingers, first and last. */
  from: number;
  to: number;
  steps?: number;
}

/** Pinches with real touch events, one finger above the other. */
export async function pinch(page: Page, { x, y, from, to, steps = 20 }: Pinch): Promise<void> {
  const input = await page.context().newCDPSession(page);
  for (let step = 0; step <= steps; step++) {
    const reach = (from + ((to - from) * step) / steps) / 2;
    await input.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-reach, reach].map((offset, id) => ({ id, x, y: y + offset })),
    });
  }
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await input.detach();
}
