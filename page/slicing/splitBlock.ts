// Cuts one giant block into pieces: a list by items, a table by rows, anything else by lines.
import type { Token, Tokens } from 'marked';

import { skim } from '../markdown/lexer';
import { leadAfter } from './lead';
import { bareSlice, markdownSlice, type Piece, type Slice } from './slice';
import { columnWidths } from './tableColumns';
import { SPLIT_WEIGHT, weigh, windowAt } from './weight';

const PIECE_WEIGHT = 3000;
/** Only an enormous line makes a piece this heavy. */
const PLAIN_WEIGHT = 2 * SPLIT_WEIGHT;

const ANY_LINE = /\n(?=.*\S)/g;
/** Blank lines at the end of a piece of code would be trimmed, so they open the next one. */
const LINE_AFTER_TEXT = /\S[ \t]*\n(?=\s*\S)/g;
const NEW_BLOCK = /\n(?=[ \t>]*(?:[-*+] |\d+[.)] |<(?:tr|li|p|div)\b))|\n[ \t>]*\n(?=.*\S)/g;

function lastCut(window: string, pattern: RegExp): number {
  const match = [...window.matchAll(pattern)].at(-1);
  return match ? match.index + match[0].length : 0;
}

/** A cut always leaves a line of the block over, so the next piece is sure to belong to it. */
function cutIn(window: string, block: Token): { length: number; midBlock: boolean } {
  const atNewBlock = block.type === 'code' ? 0 : lastCut(window, NEW_BLOCK);
  const length = atNewBlock || lastCut(window, block.type === 'code' ? LINE_AFTER_TEXT : ANY_LINE);
  return { length: length || window.length, midBlock: !atNewBlock };
}

function* plainPieces(source: string, piece: Piece): Generator<Slice> {
  const runs = source.match(/[^]{1,3000}$|[^]{2000,3000}\s|[^]{1,3000}/gu) ?? [];
  for (const [index, run] of runs.entries()) {
    const isFirst = piece.isFirst && index === 0;
    const isLast = piece.isLast && index === runs.length - 1;
    yield bareSlice('plain', run, { ...piece, isFirst, isLast });
  }
}

/** Yields the pieces of the block that begins at `start`, and returns where it ends. */
export function* splitBlock(text: string, start: number): Generator<Slice, number> {
  let lead = '';
  let columns: number[] | undefined;

  for (let offset = start; ;) {
    const window = windowAt(text, offset, PIECE_WEIGHT);
    const [block, next] = skim(lead + window);
    if (!block || (next && next.start <= lead.length)) return offset;

    const isLast = Boolean(next) || offset + window.length === text.length;
    const { length, midBlock } = isLast
      ? { length: next ? next.start - lead.length : window.length, midBlock: false }
      : cutIn(window, block.token);
    if (block.token.type === 'table') {
      columns ??= columnWidths(block.token as Tokens.Table, text, offset);
    }

    const source = window.slice(0, length);
    const piece = { of: block.token.type, lead, isFirst: offset === start, isLast, columns };
    if (weigh(source) > PLAIN_WEIGHT) {
      yield* plainPieces(source, piece);
    } else {
      const blocks = skim(lead + source);
      yield markdownSlice(source, blocks, piece);
      lead = leadAfter(blocks.at(-1)?.token, midBlock);
    }
    offset += length;
    if (isLast) return offset;
  }
}
