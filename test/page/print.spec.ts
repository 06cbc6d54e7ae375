import { schemes } from '../../src/theme/tokens';
import { DIAGRAM_TYPES, fenced } from '../support/diagrams';
import { MARGIN, pagesWith, readCase, table, test, times } from './printing';
import { expect, frames } from './reader';

const PROSE = times(60, (index) => `Paragraph ${index} of the survey.\n\n`).join('');
const textOf = (pages: { text: string }[]) => pages.map(({ text }) => text).join('\n');
const squeezed = (text: string) => text.replace(/\s/g, '');

test('the PDF is light and the same size of text, whatever the Reader shows', async ({
  reader,
  print,
}) => {
  const text = `Office hours -> 12:30 (fixed)\n\n${table(12, 1)}`;
  const [usual] = await print(text);
  await reader.setAppearance({ scheme: 'light', textScale: 2, bottomInset: 200 });
  expect(await print(text)).toEqual([usual]);

  expect(usual!.text).toContain('Office hours -> 12:30 (fixed)');
  expect(usual!.runs[0]!.left).toBeCloseTo(MARGIN, -0.3);
  expect(usual!.fills).toContain(schemes.light.ink);
  expect(usual!.fills).not.toContain(schemes.dark.paper);
});

test('the HTML stands alone, and has margins only when asked', async ({ reader }) => {
  await reader.show('$x^2$ ![Logo](https://example.com/logo.png) <script>alert(1)</script>');
  const ready = reader.next('printReady');
  await reader.send({ type: 'print', job: 1, title: '</title><script>', cssMargins: false });
  const { html } = await ready;

  expect(html.match(/<script|<link|@page|src="(?!data:)|url\((?!["']?(data:|#))/g)).toBeNull();
  for (const part of ["default-src 'none'", 'JetBrains Mono', 'KaTeX_Main', '<math']) {
    expect(html.includes(part), part).toBe(true);
  }
});

test('the Reader does not change while it prints', async ({ page, reader }) => {
  await reader.show(`${PROSE}${fenced('flowchart LR\n A --> B')}${table(12, 3)}${PROSE}`, 115);
  await page.locator('figure > svg').waitFor();
  await frames(page);
  const before = await page.screenshot();
  const changes = await page.evaluateHandle(() => {
    const seen: string[] = [];
    const observer = new MutationObserver(([change]) => seen.push(change!.type));
    observer.observe(document.documentElement, { attributes: true });
    observer.observe(document.querySelector('article')!, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    addEventListener('scroll', () => seen.push('scroll'));
    return seen;
  });

  const ready = reader.next('printReady');
  await reader.send({ type: 'print', job: 1, title: 'Notes', cssMargins: true });
  await ready;
  expect(await changes.jsonValue()).toEqual([]);
  expect((await page.screenshot()).equals(before)).toBe(true);
  expect(page.frames()).toHaveLength(1);
});

test('a cancelled job stops, and the next one reports each diagram', async ({ reader }) => {
  await reader.show(fenced('flowchart LR\n A --> B').repeat(40));
  await Promise.all([
    reader.send({ type: 'print', job: 1, title: 'Notes', cssMargins: true }),
    reader.send({ type: 'cancelPrint', job: 1 }),
  ]);
  const ready = reader.next('printReady');
  await reader.send({ type: 'print', job: 2, title: 'Notes', cssMargins: true });

  expect((await ready).job).toBe(2);
  expect(reader.heard('printFailed')).toEqual([]);
  const drawn = reader
    .heard('printProgress')
    .filter(({ job, progress }) => job === 2 && progress.stage === 'diagrams');
  expect(drawn.map(({ progress }) => `${progress.done}/${progress.total}`)).toEqual(
    times(40, (done) => `${done}/40`),
  );
});

test('every type of diagram prints as vectors, though none was scrolled to', async ({ print }) => {
  const pages = await print(PROSE.repeat(3) + DIAGRAM_TYPES.map(fenced).join(''));
  for (const label of ['Waiting list', 'Place order', 'SHELF', 'Launch plan', 'Read the ticket']) {
    expect(pagesWith(pages, label), label).toHaveLength(1);
  }
  expect(textOf(pages)).not.toMatch(/couldn't be drawn|Drawing the diagram/);
  expect(pages.filter(({ bitmaps }) => bitmaps > 0)).toHaveLength(0);
});

test('a diagram taller than a page is scaled to share one with its heading', async ({ print }) => {
  for (const before of ['', PROSE]) {
    const pages = await print(before + readCase('pdf-diagram-a.md'));
    const page = pages.find(({ text }) => text.includes('Procedure'))!;
    expect(page.text.match(/Step \d+/g)).toEqual(times(16, (step) => `Step ${step + 1}`));
    expect(textOf(pages)).toContain('End of procedure.');
  }
});

test('a broken diagram prints its source', async ({ print }) => {
  const text = textOf(await print(readCase('mermaid-broken-a.md')));
  expect(text).toMatch(/Diagram couldn't be drawn[^]*A\[Worker \(nightly\)\][^]*SHELF/);
});

test('long lines of code are complete', async ({ print }) => {
  const token = times(300, (index) => index.toString(36)).join('');
  const text = textOf(
    await print(`${readCase('pdf-hidden-a.md')}\n> 1. Key\n>\n>        ${token}`),
  );
  expect(text).toContain('LAST-WORD');
  expect(squeezed(text)).toContain(token);
});

test('wide ASCII art shrinks, and does not wrap', async ({ print }) => {
  const art = [
    '+------+   '.repeat(18),
    `FIRST${'| node |-->'.repeat(17)}LAST`,
    '└──────┘   '.repeat(18),
  ];
  const [page] = await print(`\`\`\`\n${art.join('\n')}\n\`\`\``);
  expect(squeezed(page!.text)).toBe(squeezed(art.join('')));
  expect(new Set(page!.runs.map(({ baseline }) => baseline)).size).toBe(3);
});

test('wide tables keep every cell, with no word split', async ({ print }) => {
  const text = textOf(await print(`${readCase('table-wide-a.md')}\n${table(60, 2)}`));
  const cells = [
    ...times(60, (column) => `Head${column}.`),
    ...times(60, (column) => `r1c${column}.`),
  ];
  expect(
    ['Escalation', 'weekend-rotation', ...cells].filter((cell) => !text.includes(cell)),
  ).toEqual([]);
});

test('tables with merged cells or very long words keep all their text', async ({ print }) => {
  const address = `https://example.com/${'segment'.repeat(40)}END`;
  const word = `${'длинное'.repeat(30)}КОНЕЦ`;
  const merged = `<table><tr><td colspan="30">All</td></tr><tr>${times(30, (cell) => `<td>measure${cell}</td>`).join('')}</tr></table>`;
  const text = squeezed(
    textOf(await print(`${table(2, 1, () => address)}${table(2, 1, () => word)}${merged}`)),
  );
  for (const part of [address, word, 'measure29']) expect(text).toContain(part);
});

test('wide maths is whole', async ({ print }) => {
  const sum = times(40, (term) => `\\frac{a}{${term + 100}}`).join('+');
  const text = textOf(await print(`$$${sum}$$\n\nSo $\\left(${sum}+777\\right)$ holds.`));
  expect(text.match(/100|139|777/g)!.sort()).toEqual(['100', '100', '139', '139', '777']);
});

test('details print open, and only safe links stay links', async ({ print }) => {
  const pages = await print(
    '[Costs](#costs) [Site](https://example.com/) [File](file:///etc/hosts) [Next](next.md)\n\n' +
      '<details><summary>More</summary>\n\nFolded away\n\n</details>\n\n## Costs',
  );
  expect(textOf(pages)).toContain('Folded away');
  expect(pages[0]!.links).toEqual(['#user-content-costs', 'https://example.com/']);
});
