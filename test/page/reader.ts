// Opens the built page as a top-level page, and plays the app that hosts it.
import { test as base, expect, type Frame, type Locator, type Page } from '@playwright/test';

import { hostPage, type HostedPage } from '../../scripts/page/hostPage';

export { expect };

export const test = base.extend<{ reader: HostedPage }>({
  reader: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(await hostPage(page));
    expect(errors).toEqual([]);
  },
});

export const frames = (page: Page, count = 3) =>
  page.evaluate(async (left) => {
    while (left--) await new Promise(requestAnimationFrame);
  }, count);

/** How far below the top of the screen an element is. */
export const topOf = (element: Locator) =>
  element.evaluate((node) => node.getBoundingClientRect().top);

export const heading = (page: Page | Frame, name: string) =>
  page.getByRole('heading', { name, exact: true });
