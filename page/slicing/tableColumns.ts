// The pieces of a split table are separate tables, so their columns are sized from the text.
import type { Tokens } from 'marked';

import { skim } from '../markdown/lexer';
import { lineEndAfter } from './weight';

const SAMPLED_ROWS = 150;
const EMS_A_CHARACTER = 0.62;
const CELL_PADDING = 1.8;
/** A cell longer than this many characters wraps, unless it is one word. */
const WRAP_AT = 28;
const LONGEST_WORD = 40;

const MARKUP = /\]\([^)]*\)|\]\[[^\]]*\]|<\/?[a-z][^>]*>|[[*]/g;
const DOUBLE_WIDTH = /[\u2e80-\ud7ff\uff00-\uff60]/g;

function charactersNeeded(cell: string): number {
  const shown = cell.replace(MARKUP, '').replace(DOUBLE_WIDTH, 'w ');
  const longestWord = Math.max(...shown.split(' ').map((word) => word.length));
  return Math.max(Math.min(shown.length, WRAP_AT), Math.min(longestWord, LONGEST_WORD));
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
    const characters = Math.max(...cells.map((cell) => charactersNeeded(cell?.text ?? '')));
    return Math.ceil(characters * EMS_A_CHARACTER + CELL_PADDING);
  });
}
