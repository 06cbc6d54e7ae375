import { sections } from '../support/markdownDocuments';
import { expect, heading, test, topOf } from './reader';

const ask = async (reader, message, answer) =>
  (await Promise.all([reader.next(answer), reader.send(message)]))[0];
const outlineOf = (reader) => ask(reader, { type: 'requestOutline' }, 'outline');
const lastFound = (reader) => () => reader.heard('found').at(-1);

test('the outline has every heading as it is shown, and marks the one being read', async ({
  page,
  reader,
}) => {
  const top =
    'Intro\n\n<h1 align="center">A &amp; <b>B</b></h1>\n\n## [1.0] `x` :tada:\n\n```\n# no\n```\n\n';
  await reader.show(`${top}${sections(2000)}[1.0]: /v`);
  const { headings, current } = await outlineOf(reader);
  expect(headings).toHaveLength(2002);
  expect(headings.slice(0, 2)).toEqual([
    { level: 1, text: 'A & B', line: 3 },
    { level: 2, text: '1.0 x 🎉', line: 5 },
  ]);
  expect(current).toBe(-1);

  await reader.send({ type: 'jump', line: headings[1501].line });
  expect(await topOf(heading(page, 'Section 1500'))).toBeCloseTo(12, -0.5);
  expect((await outlineOf(reader)).current).toBe(1501);

  // The last heading cannot reach the top of the screen.
  await reader.send({ type: 'jump', line: headings[2001].line });
  await expect(heading(page, 'Section 2000')).toBeInViewport();
  expect((await outlineOf(reader)).current).toBe(2001);
});

test('links reach headings, anchors and footnotes that are not drawn', async ({ page, reader }) => {
  const links = '[far](#%C3%BCber-uns) [own](#spot) [folded](#inside) note[^a]\n\n';
  const targets = `## Über uns\n\n${sections(300)}<a name="spot"></a>The spot\n\n${sections(300)}`;
  const folded = '<details>\n\n### Inside\n\n</details>\n\n';
  await reader.show(`${links}${sections(300)}${targets}${folded}[^a]: The note`);

  for (const [name, target] of Object.entries({
    far: 'Über uns',
    own: 'The spot',
    folded: 'Inside',
  })) {
    await page.getByRole('link', { name }).tap();
    await expect(page.getByText(target)).toBeInViewport();
    await reader.send({ type: 'jump', line: 1 });
  }
  await page.getByRole('link', { name: 'Footnote 1' }).tap();
  await expect(page.getByText('The note')).toBeInViewport();
  await page.getByRole('link', { name: 'Back to the text' }).tap();
  await expect(page.getByRole('link', { name: 'far' })).toBeInViewport();
  expect(reader.heard('linkTap')).toEqual([]);
});

test('find counts what is shown, drawn or not, and steps round through it', async ({
  page,
  reader,
}) => {
  const places = [
    'A blue whale, and [a link](https://example.com/blue "blue whale"). <!-- blue whale -->',
    'A **Blue**\nwha*le* across markup.',
    `\`\`\`js\nconst far = [${'1, '.repeat(60)}'blue whale'];\n\`\`\``,
    '<details><summary>Folded</summary>\n\nBLUE WHALE\n\n</details>',
  ];
  await reader.show(places.join(`\n\n${sections(400)}`));
  await reader.send({ type: 'find', query: 'blue whale' });

  const current = page.locator('mark.current');
  for (const number of [1, 2, 3, 4, 1]) {
    await expect.poll(lastFound(reader)).toMatchObject({ count: 4, current: number });
    await expect(current.first()).toBeInViewport();
    expect((await current.allTextContents()).join('')).toMatch(/^blue\swhale$/i);
    await reader.send({ type: 'findStep', step: 1 });
  }
  await reader.send({ type: 'findStep', step: -1 });
  await reader.send({ type: 'findStep', step: -1 });
  await expect.poll(lastFound(reader)).toMatchObject({ current: 4 });

  await reader.send({ type: 'find', query: 'a (.*' });
  await expect.poll(lastFound(reader)).toMatchObject({ count: 0, current: 0 });
  await expect(page.locator('mark')).toHaveCount(0);
});

test('find starts from the screen, and ending it leaves the text as it was', async ({
  page,
  reader,
}) => {
  await reader.show(sections(900), 4 * 500 - 3);
  await reader.send({ type: 'find', query: 'section' });
  await expect.poll(lastFound(reader)).toMatchObject({ count: 900, current: 500 });
  await reader.send({ type: 'find', query: '' });
  await expect(page.locator('mark')).toHaveCount(0);
  expect(await topOf(heading(page, 'Section 500'))).toBeCloseTo(12, -0.7);
});

for (const [query, text] of [
  ["doesn't", 'doesn’t'],
  ['“so”', '"so"'],
  ['Café', 'Cafe\u0301'],
  ['istanbul', 'İstanbul'],
] as const) {
  test(`find matches ${query} in ${text}`, async ({ reader }) => {
    await reader.show(text);
    const result = reader.next('found');
    await reader.send({ type: 'find', query });
    expect((await result).count).toBe(1);
  });
}
