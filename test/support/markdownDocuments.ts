// Generates documents in which blocks meet in awkward ways.
import * as fc from 'fast-check';

const inline = fc.constantFrom(
  'plain words',
  'Größe and café',
  '**bold** and *slanted*',
  '`[ ] in code`',
  'a [late] link and [another][late]',
  'a note[^one] or two[^two]',
  'costs $8 or $x^2$',
  'List<Row> [x] done',
);

const marker = fc.constantFrom('- ', '* ', '+ ', '1. ', '2) ', '-   ');
const box = fc.constantFrom('[ ] ', '[ ] ', '[x] ', '[X] ', '', '[] ', '\\[ ] ');
const prefix = fc.constantFrom('', '', '', '  ', '   ', '    ', '> ', '> > ', '- ');
const item = fc.tuple(prefix, marker, box, inline).map((parts) => parts.join(''));
const list = fc.array(item, { minLength: 1, maxLength: 5 }).map((items) => items.join('\n'));

const block = fc.oneof(
  { arbitrary: list, weight: 4 },
  inline,
  inline.map((text) => `## ${text}`),
  inline.map((text) => `${text}\n===`),
  inline.map((text) => `> [!TIP]\n> ${text}\nlazy line`),
  inline.map((text) => `| a | b |\n|---|--:|\n| ${text} | - [ ] cell |`),
  list.map((text) => `\`\`\`\n${text}\n\n# not a heading\n\`\`\``),
  list.map((text) => `<details>\n<summary>More</summary>\n\n${text}\n\n# Inside\n\n</details>`),
  list.map((text) => `<!--\n\n${text}\n\n-->`),
  fc.constantFrom(
    '***',
    '    - [ ] indented',
    '$$\na\n=\nb\n$$',
    '[late]: /first',
    '[late]: /second',
  ),
);

const footnote = fc.constantFrom('[^one]: A note.', '[^two]: Another.\n\n    It goes on.');
const gap = fc.constantFrom('\n\n', '\n\n', '\n\n\n', '\n');

const documentOf = (blocks: fc.Arbitrary<string>) =>
  fc
    .array(fc.tuple(blocks, gap), { minLength: 1, maxLength: 30, size: 'max' })
    .map((parts) => parts.flat().join(''));

export const gfmDocument = documentOf(block);
export const anyDocument = documentOf(fc.oneof({ arbitrary: block, weight: 12 }, footnote));

export const lines = (count: number, line: (number: number) => string) =>
  Array.from({ length: count }, (_, index) => `${line(index + 1)}\n`).join('');

/** Section N's heading is on line 4N − 3. */
export const sections = (count: number) =>
  lines(
    count,
    (n) => `## Section ${n}\n\n${`Words of part ${n} go on and on. `.repeat(4 + (n % 9))}\n`,
  );
