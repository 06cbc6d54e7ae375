import { fenced } from '../support/diagrams';
import { readPdf } from '../support/readPdf';
import { chapters, expect, test, type App } from './app';

const FAILED = "Couldn't create the PDF. Try again.";

const exportPdf = (app: App) => app.shared(() => app.menu('Export PDF'));
const exportsTracked = async (app: App) =>
  (await app.eventNames()).filter((name) => name === 'export_pdf').length;

test.beforeEach(({ app }) => app.start());

test('check 9: the share sheet gets an A4 PDF of several pages with both diagrams', async ({
  app,
}) => {
  const first = fenced('flowchart TD\n Basket --> Authorize');
  const last = fenced('sequenceDiagram\n Shop->>Bank: Capture');
  await app.open('Checkout redesign', `${first}${chapters(12)}\n${last}`);

  const { name, mimeType, bytes } = await exportPdf(app);
  const { title, pages } = await readPdf(bytes);
  expect([name, mimeType, title]).toEqual([
    'Checkout redesign.pdf',
    'application/pdf',
    'Checkout redesign',
  ]);
  expect(pages.length).toBeGreaterThan(1);
  for (const { width, height } of pages)
    expect([width, height].map(Math.round)).toEqual([595, 842]);
  expect(pages[0]!.text).toMatch(/Basket\s*Authorize/);
  expect(pages.at(-1)!.text).toContain('Capture');
  expect(pages.at(-1)!.text).not.toContain('sequenceDiagram');
  await expect(app.dialog).toBeHidden();
  await expect.poll(() => exportsTracked(app)).toBe(1);
});

test('the PDF carries the name, whatever characters it has', async ({ app }) => {
  await app.open('Plan [v2] 100% #1 & 计划 🙂');
  expect((await exportPdf(app)).name).toBe('Plan [v2] 100% #1 & 计划 🙂.pdf');
});

test('a failure says so, and trying again works', async ({ app }) => {
  await app.open('Notes');
  await app.setFault('print', 'fail');
  await app.menu('Export PDF');
  await expect(app.dialog.getByRole('alert')).toHaveText(FAILED);
  expect(await exportsTracked(app)).toBe(0);

  await app.setFault('print', null);
  expect((await app.shared(() => app.answer('Try again'))).name).toBe('Notes.pdf');
});

test('Cancel discards the PDF, even when the printer finishes it', async ({ app, page }) => {
  await app.open('Notes');
  await app.setFault('print', 'hang');
  await app.menu('Export PDF');
  await expect(app.text('Laying out pages')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '80');
  await app.answer('Cancel');
  await expect(app.dialog).toBeHidden();

  await app.setFault('print', null);
  await app.open('Other');
  await exportPdf(app);
  expect(await page.evaluate(() => window.phone.shared.map(({ name }) => name))).toEqual([
    'Other.pdf',
  ]);
});

test("an export outlives the page's process, and is whole", async ({ app, page }) => {
  await app.open('Notes', chapters(2));
  await app.setFault('print', 'hang');
  await app.menu('Export PDF');
  await expect(app.text('Laying out pages')).toBeVisible();

  await page.evaluate(() => window.phone.killWebViews());
  const { bytes } = await app.shared(() => app.setFault('print', null));
  expect((await readPdf(bytes)).pages[0]!.text).toContain('Chapter 2');
});

test('an export can be retried after the WebView dies while drawing', async ({ app, page }) => {
  await app.open('Design', `# Design\n\n${fenced('flowchart TD\n A --> B').repeat(150)}`);
  await app.menu('Export PDF');
  await expect(app.text('Drawing diagram')).toBeVisible();
  await page.evaluate(() => window.phone.killWebViews());
  await expect(app.article.locator('h1')).toBeAttached();

  const { bytes } = await app.shared(() => app.tap('Try again'));
  expect((await readPdf(bytes)).pages[0]!.text).toContain('Design');
});

test('the dev server prints for the app alone', async ({ request, baseURL }) => {
  const status = async (headers: Record<string, string>) =>
    (await request.post('/dev/print', { data: '<p>Hello</p>', headers })).status();

  expect(await status({ Origin: baseURL! })).toBe(200);
  expect(await status({})).toBe(403);
  expect(await status({ Origin: 'https://example.com' })).toBe(403);
  expect(await status({ Origin: 'http://example.com', Host: 'example.com' })).toBe(403);
});
