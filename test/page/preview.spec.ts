// The page as the editor's preview.
import { sections } from '../support/markdownDocuments';
import { expect, frames, heading, test, topOf } from './reader';

const diagram = (label) => `\`\`\`mermaid\nflowchart LR\n  A[${label}] --> B\n\`\`\`\n\n`;

test('an edit draws only the block that changed', async ({ page, reader }) => {
  const text = `# Title\n\nOld words\n\n${diagram('One')}- [ ] Task\n\n${sections(10)}`;
  await reader.show(text);
  await expect(page.locator('figure > svg, h2')).toHaveCount(11);
  const before = await page.evaluateHandle(() => [...document.querySelectorAll('.slice > *, svg')]);

  await reader.send({ type: 'update', text: text.replace('Old words', 'New\nwords') });
  await expect(page.getByText('New words')).toBeVisible();
  const gone = await before.evaluate((all) =>
    all.filter((node) => !node.isConnected).map((node) => node.textContent),
  );
  expect(gone).toEqual(['Old words']);

  const toggled = reader.next('taskToggle');
  await page.getByRole('checkbox').tap();
  expect((await toggled).line).toBe(11);
});

test('an edit keeps the horizontal scroll offset of an adjacent block', async ({
  page,
  reader,
}) => {
  const fence = `~~~\n${'wide '.repeat(100)}\n~~~`;
  await reader.show(`Old\n\n${fence}`);
  await page.locator('pre').evaluate((pre) => pre.scrollTo(200, 0));

  await reader.send({ type: 'update', text: `New\n\n${fence}` });
  await expect(page.getByText('New')).toBeVisible();
  await expect(page.locator('pre')).toHaveJSProperty('scrollLeft', 200);
});

test('a diagram being edited never goes blank, and its neighbour is left alone', async ({
  page,
  reader,
}) => {
  await reader.show(diagram('One') + diagram('Two'));
  await expect(page.locator('figure > svg')).toHaveCount(2);
  const neighbour = await page.locator('figure > svg').last().elementHandle();
  const counts = await page.evaluateHandle(() => {
    const seen = new Set<number>();
    new MutationObserver(() => seen.add(document.querySelectorAll('figure > svg').length)).observe(
      document.body,
      { childList: true, subtree: true },
    );
    return seen;
  });

  await reader.send({ type: 'update', text: diagram('Changed') + diagram('Two') });
  await expect(page.locator('figure')).toContainText(['Changed', 'Two']);
  expect(await counts.evaluate((seen) => [...seen])).toEqual([2]);
  expect(await neighbour!.evaluate((svg) => svg.isConnected)).toBe(true);
});

test('typing on the screen or far above it does not move the text', async ({ page, reader }) => {
  let text = sections(800);
  await reader.show(text, 4 * 400 - 3);
  for (const [before, after] of [
    ['part 401 ', 'the next part '],
    ['## Section 3\n', '## Section 3\n\nA new\n\nparagraph or two\n'],
    ['## Section 400\n', '## Section *400*\n'],
  ]) {
    text = text.replace(before!, after!);
    await reader.send({ type: 'update', text });
    await frames(page, 10);
    expect(await topOf(heading(page, 'Section 400'))).toBeCloseTo(12, -0.7);
  }
  await expect(page.locator('h2 em')).toHaveText('400');
});

test('it follows the cursor only when that is out of view', async ({ page, reader }) => {
  await reader.show(sections(800));
  await reader.send({ type: 'follow', line: 5 });
  await frames(page, 10);
  expect(await page.evaluate(() => scrollY)).toBe(0);

  await reader.send({ type: 'update', text: `${sections(800)}# Just typed` });
  await reader.send({ type: 'follow', line: 3201 });
  await expect(heading(page, 'Just typed')).toBeInViewport();
});

test('details open for the cursor, and stay open while typing', async ({ page, reader }) => {
  const folded = (words) => `<details>\n\n${words}\n\n</details>`;
  await reader.show(folded('Old'));
  await reader.send({ type: 'follow', line: 3 });
  await expect(page.getByText('Old')).toBeVisible();
  await reader.send({ type: 'update', text: folded('New') });
  await expect(page.getByText('New')).toBeVisible();
});

test('the text has the last word over a tick', async ({ page, reader }) => {
  await reader.show('- [ ] Task');
  await page.getByRole('checkbox').tap();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await reader.send({ type: 'update', text: '- [ ] Task' });
  await expect(page.getByRole('checkbox')).not.toBeChecked();
});

test('a changed definition far away reaches the links on the screen', async ({ page, reader }) => {
  const text = `[Guide]\n\n${sections(800)}[guide]: /old`;
  await reader.show(text);
  await expect(page.getByRole('link')).toHaveAttribute('href', '/old');
  await reader.send({ type: 'update', text: text.replace('/old', '/new') });
  await expect(page.getByRole('link')).toHaveAttribute('href', '/new');
});
