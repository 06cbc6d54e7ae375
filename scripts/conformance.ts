// npm run conformance -- <spec.json>. Runs the GFM specification's examples through the page's
// parser, and fails on any that stock marked passes and we do not, unless it is listed below.
import { readFileSync } from 'node:fs';

import { marked } from 'marked';

import { normalised, renderedHtml } from './page/renderedHtml';

interface Example {
  example: number;
  markdown: string;
  html: string;
}

/** The examples of GFM 0.29 that each departure in docs/markdown.md changes. */
const DEPARTURES: Record<string, number[]> = {
  'An unknown tag is text': [120, 133, 170, 500, 532, 544, 633, 634, 636, 642],
  'An unfinished or unclosed tag is text': [126, 127, 128, 503, 632],
  'Declarations and processing instructions are text': [149, 150, 151, 647, 648, 649],
  'Scripts and styles are shown as code': [140, 141, 142, 145, 147],
  'Attributes outside the allowed list are dropped': [122, 123, 124, 134, 139, 635],
  'A label followed by one word is text': [172, 173],
  'Excess table cells are kept': [204],
};

const path = process.argv[2];
if (!path) throw new Error('Usage: npm run conformance -- <spec.json>');

const examples = JSON.parse(readFileSync(path, 'utf8')) as Example[];
const passing = (render: (markdown: string) => string): Example[] =>
  examples.filter(({ markdown, html }) => normalised(render(markdown)) === normalised(html));

const stock = passing((markdown) => marked(markdown, { async: false }));
const ours = passing(renderedHtml);
const lost = stock.filter((example) => !ours.includes(example));
const explained = Object.values(DEPARTURES).flat();

console.log(
  `Of ${examples.length} examples stock marked passes ${stock.length}, and we ${ours.length}.`,
);
for (const [departure, numbers] of Object.entries(DEPARTURES)) {
  console.log(`  ${departure}: ${lost.filter(({ example }) => numbers.includes(example)).length}`);
}
for (const { example, markdown, html } of lost.filter(
  ({ example }) => !explained.includes(example),
)) {
  console.error(`\nExample ${example} differs for no listed reason.`);
  console.error({ markdown, expected: html, actual: renderedHtml(markdown) });
  process.exitCode = 1;
}
