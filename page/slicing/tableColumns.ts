// The pieces of a split table are separate tables, so their columns are sized from the text.
import type { Tokens } from 'marked';

import { skim } from '../markdown/lexer';
import { lineEndAfter } from './weight';

const SAMPLED_ROWS = 150;
const EMS_A_CHARACTER = 0.62;
const CELL_PADDING = 1.8;
/** A cell longer than this many characters wraps, unless it is one word. */
const WRAP_AT = 22;
const LONGEST_WORD = 30;

const MARKUP = /\]\([^)]*\)|\]\[[^\]]*\]|<\/?[a-z][^>]*>|[[*]/g;
const DOUBLE_WIDTH = /[\u2e80-\ud7ff\uff00-\uff60]/g;

/** Enough for four cells in five to fit on a line, and for no word to be split. */
function charactersNeeded(cells: string[]): number {
  const shown = cells.map((cell) => cell.replace(MARKUP, '').replace(DOUBLE_WIDTH, 'w '));
  const lengths = shown.map(({ length }) => length).sort((one, other) => one - other);
  const usual = lengths[Math.floor(lengths.length * 0.8)] ?? 0;
  const words = shown.flatMap((cell) => cell.split(/[\s-]/));
  const longestWord = words.reduce((longest, { length }) => Math.max(longest, length), 0);
  return Math.max(Math.min(usual, WRAP_AT), Math.min(longestWord, LONGEST_WORD));
}

/** Rows from all over the table that begins at `start`, its last among them. */
function sampleRows(text: string, start: number): string[] {
  const blankLine = text.indexOf('\n\n', start);
  const first = lineEndAfter(text, lineEndAfter(text, start));
  const span = (blankLine < 0 ? text.length - 1 : blankLine) - 1 - first;
  const starts = Array.from(
    { length: SAMPLED_ROWS + 1 },
    (_, index) => text.lastIndexOf('\n', first + (span * index) / SAMPLED_ROWS) + 1,
  );
  return [...new Set(starts)].map((row) =>
    text.slice(row, Math.min(lineEndAfter(text, row), row + 2000)).trim(),
  );
}

/** Widths in ems for the table that begins at `start` of `text`, and of which `head` is the top. */
export function columnWidths(head: Tokens.Table, text: string, start: number): number[] {
  const sample = [...head.raw.split('\n', 2), ...sampleRows(text, start)].join('\n');
  const { rows = [] } = skim(sample)[0]?.token as Partial<Tokens.Table>;
  return head.header.map((title, column) => {
    const cells = [title, ...rows.map((row) => row[column])];
    const characters = charactersNeeded(cells.map((cell) => cell?.text ?? ''));
    return Math.ceil(characters * EMS_A_CHARACTER + CELL_PADDING);
  });
}
