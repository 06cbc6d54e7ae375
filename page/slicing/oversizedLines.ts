// A line that is too expensive to parse as Markdown is rendered as plain text, in chunks.
import { bareSlice, type Piece, type Slice } from './slice';
import { SPLIT_WEIGHT, weigh } from './weight';

const MAX_LINE_WEIGHT = 2 * SPLIT_WEIGHT;
/** Captures a candidate line together with the blank lines after it. */
const LONG_LINE = new RegExp(`^([^\\n]{${MAX_LINE_WEIGHT},}\\n*)`, 'm');
/** Up to 3,000 characters, ending at whitespace where possible. */
const CHUNK = /[^]{1,3000}$|[^]{2000,3000}\s|[^]{1,3000}/gu;
/** Covers the indentation and markers that determine a line's block structure. */
const PARSED_PREFIX_LENGTH = 500;

interface Segment {
  source: string;
  isOversized: boolean;
}

/** Splits `text` into consecutive segments, with each oversized line in a segment of its own. */
export function isolateOversizedLines(text: string): Segment[] {
  if (weigh(text) <= MAX_LINE_WEIGHT) return [{ source: text, isOversized: false }];
  return text
    .split(LONG_LINE)
    .filter((source) => source !== '')
    .map((source) => ({
      source,
      isOversized: LONG_LINE.test(source) && weigh(source) > MAX_LINE_WEIGHT,
    }));
}

/** Returns a short line that leaves the block parser in the same state as `line`. */
export function truncateLine(line: string): string {
  return `${line.slice(0, PARSED_PREFIX_LENGTH)}\n`;
}

export function createPlainSlices(line: string, piece: Piece): Slice[] {
  const chunks = line.match(CHUNK) ?? [];
  return chunks.map((chunk, index) =>
    bareSlice('plain', chunk, {
      ...piece,
      isFirst: piece.isFirst && index === 0,
      isLast: piece.isLast && index === chunks.length - 1,
    }),
  );
}
