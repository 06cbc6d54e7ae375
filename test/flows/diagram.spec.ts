import type { Locator, Page } from '@playwright/test';

import { pinch } from '../../scripts/page/pinch';
import { DIAGRAM_TYPES, fenced } from '../support/diagrams';
import { chapters, expect, test, type App } from './app';

const FLOW = `## Flow\n\n${fenced('flowchart TD\n Cart --> Authorize --> Receipt & Retry')}`;

const viewer = (page: Page) => page.getByRole('img', { name: /^Diagram: / });
const label = (page: Page, text: string) => viewer(page).getByText(text).last();
const expectZoom = (app: App, scale: string) => expect(app.button(/reset zoom/)).toHaveText(scale);

async function middleOf(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

const near = ({ x, y }: { x: number; y: number }) => ({
  x: expect.closeTo(x, -1.5),
  y: expect.closeTo(y, -1.5),
});

async function openViewer(app: App, text = FLOW) {
  await app.open('Checkout', text);
  await app.article.locator('figure > svg').click();
  await expectZoom(app, '1.0×');
}

async function drag(page: Page, x: number, y: number) {
  await page.mouse.move(195, 400);
  await page.mouse.down();
  await page.mouse.move(195 + x, 400 + y, { steps: 8 });
  await page.mouse.up();
}

test.beforeEach(({ app }) => app.start());

test('check 4: three kinds of diagram draw inline, and one opens and zooms to 8×', async ({
  app,
  page,
}) => {
  await app.open('Design', DIAGRAM_TYPES.slice(0, 3).map(fenced).join(''));
  for (const text of ['Waiting list', 'Place order', 'LOAN']) {
    await app.article.locator('svg').getByText(text).scrollIntoViewIfNeeded();
  }
  await app.article.locator('svg').getByText('Cart').click();

  await expect(label(page, 'R&D says 1 < 2')).toBeVisible();
  for (let pinches = 0; pinches < 3; pinches++) await pinch(page, { x: 195, y: 400, by: 4 });
  await expectZoom(app, '8.0×');
  await expect(app.button('Zoom in')).toBeDisabled();
  expect((await app.eventNames()).filter((name) => name === 'diagram_open')).toHaveLength(1);
});

test('a pinch holds what is under the fingers, stops at 1×, and a double tap resets', async ({
  app,
  page,
}) => {
  await openViewer(app);
  const start = await middleOf(label(page, 'Receipt'));

  await pinch(page, { ...start, by: 0.4 });
  await expectZoom(app, '1.0×');
  await pinch(page, { ...start, by: 3 });
  await expect(app.button(/reset zoom/)).toHaveText(/^[23]\./);
  expect(await middleOf(label(page, 'Receipt'))).toEqual(near(start));

  await page.mouse.dblclick(195, 300);
  await expectZoom(app, '1.0×');
  await expect.poll(() => middleOf(label(page, 'Receipt'))).toEqual(near(start));
});

test('at 8× the part in view is drawn again at the size of the screen', async ({ app, page }) => {
  await openViewer(app);
  for (let presses = 0; presses < 3; presses++) await app.tap('Zoom in');
  await expectZoom(app, '8.0×');

  const sharp = viewer(page).locator('svg').nth(1);
  await expect.poll(async () => (await sharp.boundingBox())!.width).toBeCloseTo(390, 0);
  const beneath = viewer(page).getByText('Retry').first();
  expect(await middleOf(label(page, 'Retry'))).toEqual(near(await middleOf(beneath)));

  await app.tap('Zoom out');
  await expectZoom(app, '4.0×');
  await app.tap(/reset zoom/);
  await expectZoom(app, '1.0×');
});

test('panning reaches a corner of the diagram, and goes no further', async ({ app, page }) => {
  await openViewer(app);
  await app.tap('Zoom in');
  await expectZoom(app, '2.0×');
  await expect(label(page, 'Receipt')).not.toBeInViewport({ ratio: 0.99 });

  for (let drags = 0; drags < 5; drags++) await drag(page, 180, -250);
  await expect(label(page, 'Receipt')).toBeInViewport({ ratio: 0.99 });
});

test('turning the phone fits the whole diagram again', async ({ app, page }) => {
  await openViewer(app);
  await app.tap('Zoom in');
  await page.setViewportSize({ width: 844, height: 390 });

  await expectZoom(app, '1.0×');
  for (const text of ['Cart', 'Receipt', 'Retry']) await expect(label(page, text)).toBeInViewport();
});

test('the viewer is named for its heading, and closes to the same place', async ({ app, page }) => {
  await app.open('Checkout', `${chapters(3)}\n${FLOW}${chapters(3)}`);
  const figure = app.article.locator('figure');
  await figure.scrollIntoViewIfNeeded();
  await figure.locator('svg').evaluate((svg) => svg.scrollIntoView({ block: 'center' }));
  const place = await figure.boundingBox();

  await figure.click();
  await expect(app.heading('Flow')).toBeVisible();
  await app.tap('Close');
  await expect(viewer(page)).toBeHidden();
  expect(await figure.boundingBox()).toEqual(place);
});

test('the Reader can be pinched in a browser too', async ({ app, page }) => {
  await app.open('Survey', chapters(6));
  const heading = app.article.getByRole('heading').first();
  const height = async () => (await heading.boundingBox())!.height;
  const usual = await height();

  await pinch(page, { x: 195, y: 420, by: 2 });
  expect((await height()) / usual).toBeCloseTo(2, 1);
  await pinch(page, { x: 195, y: 420, by: 0.2 });
  expect((await height()) / usual).toBeCloseTo(0.5, 1);
  expect((await app.article.boundingBox())!.width).toBeGreaterThan(350);
});
