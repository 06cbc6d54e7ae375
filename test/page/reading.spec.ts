import { readGenerated } from '../../scripts/page/generated';
import { lines, sections } from '../support/markdownDocuments';
import { expect, frames, heading, test, topOf } from './reader';

const DIAGRAM = '```mermaid\nflowchart TD\n  A --> B --> C --> D --> E --> F\n```\n\n';
const lineOfSection = (number) => 4 * number - 3;

test('an empty file says so', async ({ page, reader }) => {
  await reader.show(' \n\n');
  await expect(page.locator('article')).toHaveText('This file is empty');
  await reader.send({ type: 'update', text: '# Hi' });
  await expect(page.locator('article')).toHaveText('Hi');
});

test('heavy parts load only when needed, and after the first screen', async ({ page, reader }) => {
  await reader.show('At 12:30:45 it cost $8.\n\n```\nplain\n```');
  await frames(page);
  expect(reader.heard('needBundle')).toEqual([]);

  const paintedWhenAsked = reader.next('needBundle').then(() => reader.heard('painted').length);
  await reader.show(
    `:tada: :no_such:\n\n\`\`\`ts\nconst a = 1;\n\`\`\`\n\n${sections(40)}${DIAGRAM}`,
  );
  await expect(page.locator('.hljs-keyword')).toHaveText('const');
  await expect(page.locator('p').first()).toHaveText('🎉 :no_such:');
  expect(await paintedWhenAsked).toBe(2);
  expect(reader.heard('needBundle').map(({ bundle }) => bundle)).toEqual(['highlight', 'emoji']);
});

test('a long document keeps only a few screens drawn, wherever it is read', async ({
  page,
  reader,
}) => {
  await reader.show(sections(5000));
  await Promise.all([reader.next('outline'), reader.send({ type: 'requestOutline' })]);
  for (let stop = 1; stop <= 20; stop += 1) {
    await page.evaluate((share) => scrollTo(0, document.body.scrollHeight * share), stop / 20);
    await frames(page, 4);
  }
  await expect(heading(page, 'Section 5000')).toBeInViewport();
  expect(await page.locator('h2').count()).toBeLessThan(200);
});

test('the start that is sent ahead stays as it is when the rest arrives', async ({
  page,
  reader,
}) => {
  const text = `# Title\n\n- [ ] See [the guide][late][^1]\n\n${sections(900)}[late]: /guide\n\n[^1]: Note`;
  await reader.send({ type: 'show', text: text.slice(0, 16_384), line: 1, more: true });
  await expect(page.locator('li').first()).toHaveText('See the guide1');
  const title = await page.locator('h1').elementHandle();
  await page.getByRole('checkbox').tap();

  await reader.send({ type: 'update', text });
  await expect(page.getByRole('link', { name: 'the guide' })).toHaveAttribute('href', '/guide');
  await expect(page.getByRole('checkbox')).toBeChecked();
  expect(await title!.evaluate((node) => node.isConnected)).toBe(true);
  expect(await page.evaluate(() => scrollY)).toBe(0);
});

test('it reopens exactly where it was left', async ({ page, reader }) => {
  await reader.show(sections(3000), lineOfSection(2000));
  expect(await topOf(heading(page, 'Section 2000'))).toBeCloseTo(12, -0.5);
  const scrolled = reader.next('scrolled');
  await page.evaluate(() => scrollBy(0, 100));
  const { line, readingDown } = await scrolled;
  expect(readingDown).toBe(true);

  await reader.show('Another');
  await reader.show(sections(3000), line);
  await frames(page, 10);
  expect(await topOf(heading(page, 'Section 2000'))).toBeCloseTo(-88, -0.7);
  expect(reader.heard('scrolled')).toHaveLength(1);
});

test('scrolling up through undrawn text moves it by just what was scrolled', async ({
  page,
  reader,
}) => {
  await reader.show(sections(3000), lineOfSection(60));
  const worst = await page.evaluate(async () => {
    let most = 0;
    while (scrollY > 300) {
      const seen = [...document.querySelectorAll('h2')].find(
        (h) => h.getBoundingClientRect().top > 0,
      )!;
      const before = seen.getBoundingClientRect().top;
      scrollBy(0, -300);
      for (let frame = 0; frame < 2; frame += 1) await new Promise(requestAnimationFrame);
      most = Math.max(most, Math.abs(seen.getBoundingClientRect().top - before - 300));
    }
    return most;
  });
  expect(worst).toBeLessThan(2);
  await expect(heading(page, 'Section 3')).toBeInViewport();
});

test('a diagram drawn above the screen does not move the text', async ({ page, reader }) => {
  await reader.show(`${sections(50)}${DIAGRAM}# Here\n\n${sections(50)}`, 206);
  await expect(page.locator('figure > svg')).toBeAttached();
  await frames(page);
  expect(await topOf(heading(page, 'Here'))).toBeCloseTo(12, -0.7);
});

test('turning the phone or enlarging the text keeps the place', async ({ page, reader }) => {
  await reader.show(sections(400), lineOfSection(390));
  await frames(page, 10);
  await page.setViewportSize({ width: 844, height: 390 });
  await frames(page, 10);
  expect(await topOf(heading(page, 'Section 390'))).toBeCloseTo(12, -0.7);
  await reader.setAppearance({ textScale: 2 });
  await frames(page, 10);
  expect(await topOf(heading(page, 'Section 390'))).toBeCloseTo(12, -0.7);
  await expect(page.locator('p').first()).toHaveCSS('font-size', '34px');
});

test('a diagram follows the theme, and a tap opens it under its heading', async ({
  page,
  reader,
}) => {
  await reader.show(`## The *flow*\n\n${DIAGRAM}\`\`\`mermaid\nnonsense\n\`\`\``);
  const label = page.locator('svg text').first();
  const fill = () => label.evaluate((node) => getComputedStyle(node).fill);
  const inDark = await fill();
  await expect(page.getByText("Diagram couldn't be drawn.")).toBeVisible();
  await reader.setAppearance({ scheme: 'light' });
  await expect.poll(fill).not.toBe(inDark);

  const tapped = reader.next('diagramTap');
  await page.getByRole('button', { name: 'Open diagram' }).tap();
  expect(await tapped).toMatchObject({ title: 'The flow', svg: expect.stringContaining('<svg') });
  expect(reader.heard('diagramError')).toEqual([{ type: 'diagramError', id: 'line-8' }]);
});

test('a tick outlasts scrolling far away, and can be taken back', async ({ page, reader }) => {
  await reader.show(
    lines(20_000, (n) => `- [ ] Task ${n}`),
    15_000,
  );
  const box = page.getByLabel('Task 15001', { exact: true });
  await box.tap();
  await expect
    .poll(() => reader.heard('taskToggle'))
    .toMatchObject([{ line: 15_001, checked: true }]);

  for (let line = 1; line < 10_000; line += 300) await reader.send({ type: 'jump', line });
  await expect(box).toHaveCount(0);
  await reader.send({ type: 'jump', line: 15_000 });
  await expect(box).toBeChecked();
  await reader.send({ type: 'setTask', line: 15_001, checked: false });
  await expect(box).not.toBeChecked();
});

test('hidden and shown again, it keeps its place and reports no other', async ({ page }) => {
  await page.setContent('<iframe style="display:none;width:390px;height:700px"></iframe>');
  const bridge =
    '<script>heard=[];ReactNativeWebView={postMessage:(m)=>heard.push(JSON.parse(m))}</script>';
  const html = (await readGenerated('page')).replace('<head>', `<head>${bridge}`);
  const element = page.locator('iframe');
  await element.evaluate(
    (iframe: HTMLIFrameElement, srcdoc) =>
      new Promise((onload) => Object.assign(iframe, { onload, srcdoc })),
    html,
  );
  const frame = page.frames()[1]!;
  const heard = () => frame.evaluate<string[]>('heard.map(({ type }) => type)');
  await expect(frame.locator('html')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');

  await frame.evaluate(
    (data) => document.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify({ type: 'show', text: sections(500), line: lineOfSection(300) }),
  );
  await expect.poll(heard).toEqual(['ready', 'painted']);
  for (const display of ['block', 'none', 'block']) {
    await element.evaluate((iframe, value) => (iframe.style.display = value), display);
    await frames(page, 20);
  }
  expect(await topOf(heading(frame, 'Section 300'))).toBeCloseTo(12, -0.7);
  expect(await heard()).toEqual(['ready', 'painted']);
});
