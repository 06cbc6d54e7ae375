import { expect, group, test, type App } from './app';

const WEEK = '# Week\n\n- [ ] Bike\n- [ ] Meter\n';

test.beforeEach(async ({ app, page }) => {
  await app.start();
  await page.evaluate((files) => window.phone.folder.fill(files), {
    'Week.md': WEEK,
    'Journal/May.md': '# May',
  });
});

const original = (app: App) => app.page.evaluate(() => window.phone.folder.read('Week.md'));
const changeOriginal = (app: App, text: string) =>
  app.page.evaluate((t) => window.phone.folder.write('Week.md', t), text);

async function openWeek(app: App) {
  await app.tap('Add folder access');
  await app.tap(group('Notes', 2));
  await app.row('Week').click();
  await expect(app.article.locator('h1')).toHaveText('Week');
}

test('a granted folder is listed, and listing it again reads only what is new', async ({
  app,
  page,
}) => {
  await app.tap('Add folder access');
  await expect(app.text('Added 2 files from Notes')).toBeVisible();
  await expect(app.button(group('Documents', 2))).toBeVisible();
  await app.tab('Recents');
  await expect(app.text('Files you open appear here.')).toBeVisible();

  await page.evaluate(() => window.phone.folder.write('New.md', '# New'));
  await app.tab('Library');
  await expect(app.button(group('Notes', 3))).toBeVisible();
  expect(await page.evaluate(() => window.phone.folder.contentReads)).toBe(3);
});

test('a listing says what it left out', async ({ app, page }) => {
  await page.evaluate(() => window.phone.folder.write('node_modules/x/README.md', '# x'));
  await app.tap('Add folder access');
  await app.tap('Details');
  await expect(app.dialog).toContainText('Skipped 1 folder: hidden, unreadable or node_modules.');
});

test('a revoked grant says so, and one tap repairs it', async ({ app, page }) => {
  await app.tap('Add folder access');
  await expect(app.button(group('Notes', 2))).toBeVisible();
  await page.evaluate(() => window.phone.folder.revoke());
  await app.restart();
  await app.tap(/Access removed — grant again/);
  await expect(app.button(group('Notes', 2))).toBeVisible();
});

test('Remove forgets a grant and keeps its Documents', async ({ app }) => {
  await app.tab('Settings');
  await app.tap('Add folder access');
  await expect(app.text('Added 2 files')).toBeVisible();
  await app.tap('Remove Notes');
  await app.tab('Library');
  await expect(app.button(group('Documents', 2))).toBeVisible();
  await expect(app.heading('Folder access')).toBeHidden();
});

test('where a grant cannot last, the files are taken in once, and the app says so', async ({
  app,
  page,
}) => {
  await page.evaluate(() => window.phone.folder.setKeepsGrants(false));
  await app.restart();
  await app.tap('Add folder access');
  await expect(app.dialog).toContainText('copied in once');
  await app.answer('OK');
  await expect(app.button(group('Documents', 2))).toBeVisible();
  await expect(app.heading('Folder access')).toBeHidden();
});

test('backing out of the picker points to Import for the Download folder', async ({
  app,
  page,
}) => {
  await page.evaluate(() => window.phone.folder.cancelNextPick());
  await app.tap('Add folder access');
  await expect(app.text('Use Import for files there.')).toBeVisible();
});

test('a tick and a shorter Save are written back to the original', async ({ app, page }) => {
  await openWeek(app);
  await app.article.getByRole('checkbox').nth(1).click();
  await expect.poll(() => original(app)).toBe(WEEK.replace('[ ] Meter', '[x] Meter'));

  await app.menu('Edit');
  await page.getByRole('textbox').fill('# Done');
  await app.tap('Save');
  await expect.poll(() => original(app)).toBe('# Done');
});

test("a read-only original says so, and the app's copy keeps the tick", async ({ app, page }) => {
  await openWeek(app);
  await page.evaluate(() => window.phone.folder.setReadOnly(true));
  await app.article.getByRole('checkbox').first().click();
  await expect(app.text("Couldn't write to the original file.")).toBeVisible();
  expect(await original(app)).toBe(WEEK);
  expect(String(await app.editedBytes())).toBe(WEEK.replace('[ ]', '[x]'));
});

test('a tick on stale text is dropped, and the new text loads', async ({ app }) => {
  await openWeek(app);
  await changeOriginal(app, '# Next week\n\n- [ ] Dentist\n');
  await app.article.getByRole('checkbox').first().click();
  await expect(app.text("that tick wasn't saved")).toBeVisible();
  await expect(app.article.locator('h1')).toHaveText('Next week');
  await expect(app.article.getByRole('checkbox')).not.toBeChecked();
  expect(await original(app)).toBe('# Next week\n\n- [ ] Dentist\n');
});

test('a Save never overwrites an original that changed elsewhere', async ({ app, page }) => {
  await openWeek(app);
  await app.menu('Edit');
  await page.getByRole('textbox').fill('# Mine');
  await changeOriginal(app, '# Theirs');
  await app.tap('Save');
  await expect(app.dialog).toContainText('Saved as a separate file');
  await app.answer('OK');
  await expect(app.article.locator('h1')).toHaveText('Mine');
  expect(await original(app)).toBe('# Theirs');
});
