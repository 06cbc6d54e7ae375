import * as fc from 'fast-check';
import markdownIt from 'markdown-it';

import { setTaskBox } from '@/core/lines';
import { decodeText, encodeText } from '@/core/text';

import { DocumentIndex } from '../../page/slicing/DocumentIndex';
import { renderSlice } from '../../page/slicing/renderSlice';
import { sliceText } from '../../page/slicing/slicer';
import { completed } from '../../scripts/page/renderedHtml';
import { gfmDocument, lines } from '../support/markdownDocuments';

function ourTasks(text, sliceSize?) {
  const index = completed(DocumentIndex.of(text, { slices: sliceText(text, 0, sliceSize) }));
  return index.slices.flatMap((slice) =>
    [...renderSlice(slice, index).matchAll(/<input (checked="" )?(?:data-line="(\d+)")?/g)].map(
      ([, checked, line]) => ({ line: slice.line + Number(line), checked: Boolean(checked) }),
    ),
  );
}

const independent = markdownIt({ html: true });

function independentTaskLines(text) {
  const tokens = independent.parse(text, {});
  return tokens
    .filter(
      ({ content }, at) =>
        tokens[at - 2]?.type === 'list_item_open' &&
        tokens[at - 1]?.type === 'paragraph_open' &&
        /^\[[ xX]\] +\S/.test(content),
    )
    .map(({ map }) => map![0] + 1);
}

const format = fc.constantFrom(
  { encoding: 'utf-8', hasByteOrderMark: false },
  { encoding: 'utf-8', hasByteOrderMark: true },
  { encoding: 'utf-16le', hasByteOrderMark: true },
  { encoding: 'utf-16be', hasByteOrderMark: true },
  { encoding: 'windows-1252', hasByteOrderMark: false },
);
const lineEnds = fc.constantFrom(['\n'], ['\r\n'], ['\r'], ['\r\n', '\n', '\n']);

test('a tick changes one byte, on the line that an independent parser names', () => {
  let documents = 0;
  fc.assert(
    fc.property(gfmDocument, format, lineEnds, fc.nat(), (source, form, ends, pick) => {
      const raw = source.replace(/\n/g, (_, at) => ends[at % ends.length]!);
      const bytes = encodeText({ ...form, raw });
      const file = decodeText(bytes);
      const tasks = ourTasks(file.text, 60);
      const expected = independentTaskLines(file.text);
      expect(tasks.filter(({ line }) => Number.isNaN(line))).toEqual([]);
      if (tasks.length === 0 || tasks.length !== expected.length) return;
      documents += 1;
      expect(tasks.map(({ line }) => line)).toEqual(expected);

      const task = tasks[pick % tasks.length]!;
      const ticked = encodeText({ ...file, raw: setTaskBox(file.raw, task.line, !task.checked)! });
      expect(ticked).toHaveLength(bytes.length);
      expect(ticked.filter((byte, at) => byte !== bytes[at])).toHaveLength(1);
      expect(ourTasks(decodeText(ticked).text)).toEqual(
        tasks.map((each) => (each === task ? { ...task, checked: !task.checked } : each)),
      );
    }),
    { seed: 4, numRuns: 800 },
  );
  expect(documents).toBeGreaterThan(600);
});

test('every task of a split list is on its own line', () => {
  const text = `- [ ] root\n${lines(5000, (n) => `${n % 3 ? '  ' : '    '}- [ ] same words`)}`;
  expect(ourTasks(text).map(({ line }) => line)).toEqual(independentTaskLines(text));
});

test('a document cannot point a box at another line', () => {
  expect(ourTasks('- [ ] one\n- [ ] \uE0000 two\n').map(({ line }) => line)).toEqual([1, 2]);
  // Marked takes a no-break space for an empty box. Ticking would change the second box.
  expect(ourTasks('- [\u00a0] \uE0000 odd [ ] one\n').map(({ line }) => line)).toEqual([NaN]);
});
