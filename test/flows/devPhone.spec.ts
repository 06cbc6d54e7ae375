// What dev/ adds around the app: the desk, the first visit and the back button.
import { expect, group, test } from './app';

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

  test('the app and its sheets keep to a phone-sized frame', async ({ app, page }) => {
    const frame = page.getByTitle('Uncrease');
    await app.start();
    await app.receive('Plan.md', '# Plan');
    await frame.contentFrame().getByRole('button', { name: 'Outline' }).click();

    const { x, width, height } = (await frame.boundingBox())!;
    expect([width, height]).toEqual([390, 844]);
    expect(await frame.contentFrame().getByRole('dialog').boundingBox()).toMatchObject({
      x,
      width,
    });
  });

  test('the panel sends a file from the chosen app', async ({ app, page }) => {
    const screen = page.getByTitle('Uncrease').contentFrame();
    await app.start();
    await app.tap('Telegram');
    await app.pickFiles(app.button(/choose one/), { 'Plan.md': '# Plan' });
    await screen.getByRole('button', { name: 'Back' }).click();

    await expect(screen.getByRole('button', { name: group('Telegram', 1) })).toBeVisible();
  });
});

test('samples come once, and never after a first visit to /?empty', async ({ app, page }) => {
  await app.start('/?empty');
  await app.restart();
  await expect(app.text('No Markdown files yet')).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await app.restart();
  const whatsApp = await app.button(/^WhatsApp/).innerText();
  await app.restart();
  await expect(app.button(/^WhatsApp/)).toHaveText(whatsApp, { useInnerText: true });
});

test("the browser's Back closes a menu, then a screen, then the app", async ({ app, page }) => {
  const back = () => page.evaluate(() => history.back());
  await app.start();
  await page.reload();
  await page.waitForFunction(() => window.phone);
  await app.open('Plan');
  await app.tap('More');
  await expect(app.dialog).toBeVisible();

  await back();
  await expect(app.dialog).toBeHidden();
  await expect(app.heading('Plan')).toBeVisible();
  await back();
  await expect(app.heading('Library')).toBeVisible();
  await back();
  await expect(page).toHaveURL('about:blank');
});
