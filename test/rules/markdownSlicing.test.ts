import * as fc from 'fast-check';

import { skim } from '../../page/markdown/lexer';
import { DocumentIndex } from '../../page/slicing/DocumentIndex';
import { markdownSlice } from '../../page/slicing/slice';
import { sliceText } from '../../page/slicing/slicer';
import { completed, normalised, renderedHtml } from '../../scripts/page/renderedHtml';
import { anyDocument, lines, sections } from '../support/markdownDocuments';

const html = (index) => normalised(renderedHtml(index));
const sliced = (text, size = 40) =>
  completed(DocumentIndex.of(text, { slices: sliceText(text, 0, size) }));
const whole = (text) =>
  DocumentIndex.of(text, { slices: [markdownSlice(text, skim(text))].values() });
const words = (index) => html(index).replace(/<thead>.*?<\/thead>|<[^>]*>|[\s\u200b]/g, '');

test('sliced output equals whole-document output', () => {
  fc.assert(
    fc.property(anyDocument, fc.integer({ min: 1, max: 300 }), (text, size) => {
      expect(html(sliced(text, size))).toBe(html(whole(text)));
    }),
    { seed: 1, numRuns: 600 },
  );
});

test('slicing again after an edit gives what a fresh start gives', () => {
  const typed = fc.constantFrom('x', '\n', '\n\n', '```\n', '- ', '  ', '===\n', '<details>\n', '');
  fc.assert(
    fc.property(anyDocument, fc.nat(), fc.nat(30), typed, (text, place, removed, added) => {
      const at = place % text.length;
      const edited = text.slice(0, at) + added + text.slice(at + removed);
      expect(html(sliced(text).revised(edited))).toBe(html(whole(edited)));
    }),
    { seed: 2, numRuns: 600 },
  );
});

test('a start that was sent ahead, cut anywhere, leaves no trace', () => {
  fc.assert(
    fc.property(anyDocument, fc.nat(), (text, place) => {
      const start = sliced(text.slice(0, place % text.length));
      expect(html(start.revised(text))).toBe(html(whole(text)));
    }),
    { seed: 3, numRuns: 600 },
  );
});

test('an edit leaves the slices away from it as they were', () => {
  const before = completed(DocumentIndex.of(sections(500)));
  const after = completed(before.revised(before.text.replace('part 250 ', 'the middle part ')));
  const known = new Set(before.slices.map(({ source }) => source));
  expect(after.slices.filter(({ source }) => !known.has(source))).toHaveLength(1);
});

test('details that span headings and blank lines stay in one slice', () => {
  const text = `<details>\n\n${sections(60)}</details>\n\n${sections(60)}`;
  const [first, ...rest] = completed(DocumentIndex.of(text)).slices;
  expect(first?.source).toContain('</details>');
  expect(rest.length).toBeGreaterThan(3);
});

describe('a giant block is split and loses nothing', () => {
  test.each(
    Object.entries({
      list: lines(3000, (n) => `- item *${n}*\n  goes on`),
      'list under one item': `- root\n${lines(3000, (n) => `    - item *${n}*\n        - child`)}`,
      table: `| a | b |\n|---|---|\n${lines(3000, (n) => `| ${n} | **b** |`)}`,
      fence: `~~~~js\n${lines(3000, (n) => `# *${n}*\n\n~~~`)}~~~~\n`,
      'fence in an item': `1. step\n\n   \`\`\`\n${lines(3000, (n) => `   - *${n}*`)}   \`\`\`\n`,
      'indented code': lines(3000, (n) => `    *${n}*`),
      quote: lines(3000, (n) => `> line *${n}*\n>`),
      traceback: `Trace\n${lines(3000, (n) => `    line **${n}**`)}`,
      'HTML table': `<table>\n${lines(4000, (n) => `<tr>\n<td>${n}</td>\n</tr>`)}</table>\n`,
      line: `${'word 😀'.repeat(20_000)}\n`,
    }),
  )('%s', (_, block) => {
    const text = `Before\n\n${block}\n# After\n`;
    const index = completed(DocumentIndex.of(text));
    expect(Math.max(...index.slices.map(({ source }) => source.length))).toBeLessThan(13_000);
    expect(index.slices.map(({ source }) => source).join('')).toBe(text);
    expect(words(index)).toBe(words(whole(text)));
    expect(index.headings).toMatchObject([{ line: text.split('\n').length - 1 }]);
  });
});

describe('the block after an oversized line', () => {
  const oversizedLine = '{"a":1},'.repeat(10_000);

  test.each([
    ['fence', `~~~\nfirst\n${oversizedLine}\n*last*\n~~~`, '<code>*last*\n</code></pre>'],
    ['one-line fence', `~~~json\n${oversizedLine}\n~~~`, '</code></pre>'],
    [
      'fence in an item',
      `- Step\n  ~~~\n  ${oversizedLine}\n  *last*\n  ~~~`,
      '<code>*last*\n</code></pre></li></ul>',
    ],
    ['list', `1. first\n1. ${oversizedLine}\n1. last`, '<ol start="3"><li>last</li></ol>'],
    ['table', `| a |\n|---|\n| ${oversizedLine} |\n| last |`, '<td>last</td></tr></tbody></table>'],
    ['quote', `> ${oversizedLine}\n>\n> *last*`, '<p><em>last</em></p></blockquote>'],
  ])('resumes as a %s and then closes', (_, block, expectedEnd) => {
    const expectedSuffix = `${expectedEnd}<h1>After</h1>`;
    expect(html(`${block}\n\n# After\n`).slice(-expectedSuffix.length)).toBe(expectedSuffix);
  });
});

test('a split list keeps its numbering, even when every item is written as 1', () => {
  const lists = html(lines(5000, (n) => `1. item ${n}`)).matchAll(
    /<ol start="(\d+)"><li>item (\d+)/g,
  );
  const starts = [...lists];
  expect(starts.length).toBeGreaterThan(10);
  for (const [, start, item] of starts) expect(start).toBe(item);
});

test('a long list of steps is cut between its items, never through their code', () => {
  const step = (n) =>
    `${n}. Step\n\n    \`\`\`sh\n${lines(n * 9, (m) => `    - run ${m}\n`)}    \`\`\`\n`;
  const { slices } = completed(DocumentIndex.of(lines(60, step)));
  expect(slices.length).toBeGreaterThan(10);
  for (const { source } of slices) expect(source).toMatch(/^\d+\. Step/);
});

test('a split fence keeps every blank line', () => {
  const code = lines(4000, (n) => `line ${n}\n`) + 'last\n';
  const pieces = [...html(`\`\`\`\n${code}\`\`\``).matchAll(/<code>([^<]*)/g)];
  expect(pieces.map(([, text]) => text).join('')).toBe(code);
});

test('an embedded image of megabytes is still an image', () => {
  const image = `data:image/png;base64,${'A'.repeat(2_000_000)}`;
  for (const text of [`![a](${image})`, `![a][b]\n\n[b]: <${image}>`, `<img src="${image}">`]) {
    expect(renderedHtml(text).includes(`src="${image}"`)).toBe(true);
  }
});
