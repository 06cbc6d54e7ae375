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
  ])('%j is maths', (text, expected) => expect(formulas(text)).toEqual(expected));

  test.each([
    'from $8 to $30, or $5-$7',
    '5$ or 10$, US$5 or CA$ 6',
    'costs $5 (in $) or ($)',
    '$HOME/$USER and ${a}${b}',
    'rated $$$ or $$',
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
