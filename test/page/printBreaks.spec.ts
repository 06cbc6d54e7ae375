import { fenced } from '../support/diagrams';
import { pagesWith, table, test, times } from './printing';
import { expect } from './reader';

const WORDS = 'and so the line runs on '.repeat(12);

test('a long table repeats its header, and no row is broken', async ({ print }) => {
  const pages = await print(
    table(2, 300, (row, column) => (column ? `${WORDS} end${row}.` : `start${row}.`)),
  );

  expect(pages.length).toBeGreaterThan(10);
  for (const { text } of pages) expect(text.match(/Head0/g)).toHaveLength(1);
  for (let row = 0; row < 300; row++) {
    expect(pagesWith(pages, `start${row}.`)).toEqual([pagesWith(pages, `end${row}.`)[0]]);
  }
});

test('a row taller than a page runs on, and its heading stays with it', async ({ print }) => {
  const lines = times(150, (line) => `line${line}.`);
  const pages = await print(`## Log\n\n${table(1, 1, () => lines.join('<br>'))}`);
  expect(lines.filter((line) => pagesWith(pages, line).length !== 1)).toEqual([]);
  expect(pagesWith(pages, 'Log')).toEqual(pagesWith(pages, 'line0.'));
});

test('long code keeps every line, and no wrapped line is broken', async ({ print }) => {
  const lines = times(400, (line) => `start${line}(); /* ${WORDS} */ end${line}();`);
  const pages = await print(`\`\`\`js\n${lines.join('\n')}\n\`\`\``);

  expect(pages.length).toBeGreaterThan(10);
  for (let line = 0; line < 400; line++) {
    expect(pagesWith(pages, `start${line}(`)).toEqual([pagesWith(pages, `end${line}(`)[0]]);
  }
});

const BLOCKS: Record<string, (first: string) => string> = {
  paragraph: (first) => `${first} ${WORDS}\n\n`,
  list: (first) => `- ${first}\n- Second\n\n`,
  table: (first) => table(1, 12, (row) => (row ? 'More' : `${first}<br>a<br>b<br>c<br>d`)),
  code: (first) => `\`\`\`sh\n${first}\n${'more\n'.repeat(14)}\`\`\`\n\n`,
  picture(first) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="300"><text y="20">${first}</text></svg>`;
    return `![](data:image/svg+xml;base64,${btoa(svg)})\n\n`;
  },
  diagram: (first) => fenced(`flowchart BT\n A[${first}] --> B --> C --> D`),
};

for (const [name, block] of Object.entries(BLOCKS)) {
  test(`headings stay with the ${name} under them, wherever the page ends`, async ({ print }) => {
    const sections = times(40, (number) => {
      const filler = 'Filler\n\n'.repeat((number * 7) % 23);
      return `${filler}## Part${number}.\n\n### Detail\n\n${block(`First${number}.`)}`;
    });
    const pages = await print(sections.join(''));
    sections.forEach((_, number) => {
      expect(pagesWith(pages, `Part${number}.`)).toEqual([pagesWith(pages, `First${number}.`)[0]]);
    });
  });
}
