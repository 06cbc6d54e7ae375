import { normalised, renderedHtml } from '../../scripts/page/renderedHtml';

const html = (text) => normalised(renderedHtml(text));
const shown = (text) =>
  html(text)
    .replace(/<[^>]*>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>');
const formulas = (text) =>
  [...html(text).matchAll(/class="maths[^>]*>([^<]*)/g)].map(([, tex]) => tex);

describe('text never vanishes', () => {
  test.each([
    'Promise<Invoice> and Map<K, V>',
    'gcloud use <project-id>',
    '<project-id>',
    'List<Table>, Vec<U> and Option<A>',
    'copy <source> to <target> at <time>',
    'pass the <code> and the <table name>',
    'an <input> in a <form>',
    'a <script> tag, then 1 < 2',
    '<!-- a comment that never ends',
    'wait 2~3 days or ~5 at most~',
    'a mention[^nowhere]',
    '<details> hides its content',
    'use <details> to hide it',
    '<table> is the table name',
    '[TODO]: fix',
    '[10:32]: Yes.',
  ])('%s', (text) => expect(shown(text)).toBe(text));

  test('Markdown between unknown tags is still Markdown', () => {
    expect(html('<rules>\n- be **brief**\n\n</rules>')).toBe(
      '<p>&lt;rules&gt;</p><ul><li>be <strong>brief</strong></li></ul><p>&lt;/rules&gt;</p>',
    );
  });

  test('a range does not break the bold around another', () => {
    expect(html('2~3 or **4~6** days')).toBe('<p>2~3 or <strong>4~6</strong> days</p>');
  });

  test.each([
    ['quotes', `${'> '.repeat(3000)}deep`],
    ['lists', `${'- '.repeat(3000)}deep`],
    ['emphasis', `${'*'.repeat(5000)}deep${'*'.repeat(5000)}`],
    ['a table of empty cells', `${'|a'.repeat(500)}\n${'|-'.repeat(500)}${'\ndeep'.repeat(900)}`],
  ])('%s beyond reason show as plain text, and the rest renders', (_, text) => {
    const result = html(`${text}\n\n# After`);
    expect(result).toMatch(/deep.*<h1>After<\/h1>$/);
    expect(result.split('<').length).toBeLessThan(200);
  });
});

test.each([
  ['| `a | b` | c |', '<td><code>a | b</code></td><td>c</td>'],
  ['| $P(A|B)$ | c |', '<td><span class="maths">P(A|B)</span></td><td>c</td>'],
  ['| [[Page|alias]] | c |', '<td>[[Page|alias]]</td><td>c</td>'],
  ['$5 | $6 | $7', '<td>$5</td><td>$6 | $7</td>'],
])('a two-column table keeps all the text of the row %j', (row, expectedCells) => {
  expect(html(`| 1 | 2 |\n|---|---|\n${row}`)).toContain(`<tr>${expectedCells}</tr>`);
});

test('a link definition still applies after a labelled line', () => {
  expect(html('[docs]\n\n[TODO]: fix\n[docs]: /docs')).toContain('<a href="/docs">docs</a>');
});

test('a plain URL ends at CJK punctuation', () => {
  expect(html('请访问 https://example.com/a，然后点击。')).toBe(
    '<p>请访问 <a href="https://example.com/a">https://example.com/a</a>，然后点击。</p>',
  );
});

describe('maths', () => {
  test.each([
    ['$x$ and $y_1$,', ['x', 'y_1']],
    ['$`a*b`$', ['a*b']],
    ['so $$ a+b $$ holds', ['a+b']],
    ['\\(x\\), \\(f(n)\\) and \\( abc \\)', ['x', 'f(n)', 'abc']],
    ['\\[E = mc^2\\]', ['E = mc^2']],
    ['Then:\n\\[\nA\n=\nB\n- C\n\\]\nas shown', ['A = B - C']],
    ['- item\n  $$\n  a\n  + b\n  $$', ['a + b']],
    ['*both $a*b$ slanted*', ['a*b']],
    ['设$x$为', ['x']],
    ['$5 buys $n$ seats', ['n']],
    ['$2 + xy$ and $2 \\log n$', ['2 + xy', '2 \\log n']],
    ['\\(5\\%\\), \\(1000\\) and \\([0,1]\\)', ['5\\%', '1000', '[0,1]']],
    ['\\[x+1\\]', ['x+1']],
  ])('%j is maths', (text, expected) => expect(formulas(text)).toEqual(expected));

  test.each([
    'from $8 to $30, or $5-$7',
    '5$ or 10$, US$5 or CA$ 6',
    'costs $5 (in $) or ($)',
    '$HOME/$USER and ${a}${b}',
    'rated $$$ or $$',
    'published \\(1843\\), on the default port \\(8080\\)',
    '$20 (about C$ 27) a month',
    '$5 in the US, 5$ in Quebec',
    'cheap ($), mid ($$), dear ($$$)',
    'in "$" or in "US$"',
    '\\$x\\$ and `$y$`',
    'see \\[3\\], \\[a\\_b\\] and \\[WIP\\]',
    '\\[Unreleased\\]',
    '\\[ \\] not a task',
    'item\\(s\\) \\(see above\\) \\(2020-01-02\\) \\(#12\\)',
  ])('%j is not', (text) => expect(formulas(text)).toEqual([]));
});

test('footnotes are numbered by first mention, and one never mentioned is kept', () => {
  const text = 'b[^b] a[^A] b[^b] `[^c]`\n[^a]: First.\n[^b]: Second.\n\n    More.\n\n[^c]: Spare.';
  expect(shown(text).replace(/\s/g, '')).toBe('b1a2b1[^c]Second.More.First.Spare.');
});

test('an Obsidian callout keeps its own title', () => {
  expect(html('> [!bug]- It *breaks*\n> Often.')).toMatch(
    /class="alert caution".*It <em>breaks<\/em>.*<p>Often.<\/p>/,
  );
});

test('headings get the anchors that GitHub gives', () => {
  const text = '# A & B\n# [1.2.0][v] - `x_y`\n# _Über_ <b>uns</b>\n# A &amp; B\n\n[v]: /v';
  const anchors = [...renderedHtml(text).matchAll(/ id="([^"]*)"/g)].map(([, id]) => id);
  expect(anchors).toEqual(['a--b', '120---x_y', 'über-uns', 'a--b-1']);
});

test('front matter shows its values without their syntax', () => {
  const text = '---\ntitle: "A: <b>"\ntags:\n  - one\n  - two\nalso: [x, "y"]\n---\nText';
  expect(shown(text)).toBe('title A: <b> tags one, two also x, yText');
});

test.each(['Due (date)', 'Done?', '2024', 'शीर्षक'])('%j is a front matter key', (key) => {
  expect(html(`---\n${key}: value\n---\n`)).toContain(`<dt>${key}</dt>`);
});
