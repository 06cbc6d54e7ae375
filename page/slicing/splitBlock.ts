// Cuts one giant block into pieces: a list by items, a table by rows, anything else by lines.
import type { Tokens } from 'marked';

import { skim, type Block } from '../markdown/lexer';
import { countLineEnds } from '../markdown/rules/sourceLines';
import { cutIn, holdsBlocks, linesBeforeLastChild } from './cuts';
import { leadAfter } from './lead';
import { createPlainSlices, isolateOversizedLines, truncateLine } from './oversizedLines';
import { markdownSlice, type Piece, type Slice } from './slice';
import { columnWidths } from './tableColumns';
import { SPLIT_WEIGHT, windowAt } from './weight';

const PIECE_WEIGHT = 3000;

/** The next stretch of the block. It is longer where a short one would end inside its first item. */
function readAhead(
  text: string,
  offset: number,
  lead: string,
): { window: string; blocks: Block[] } {
  const read = (weight: number): { window: string; blocks: Block[] } => {
    const window = windowAt(text, offset, weight);
    return { window, blocks: skim(lead + window) };
  };
  const short = read(PIECE_WEIGHT);
  const [block, next] = short.blocks;
  const endsInFirstItem =
    block &&
    !next &&
    holdsBlocks(block.token) &&
    linesBeforeLastChild(block.token) <= countLineEnds(lead);
  return endsInFirstItem ? read(SPLIT_WEIGHT) : short;
}

/** Yields the pieces of the block that begins at `start`, and returns where it ends. */
export function* splitBlock(text: string, start: number): Generator<Slice, number> {
  let lead = '';
  let columns: number[] | undefined;

  for (let offset = start; ;) {
    const { window, blocks: ahead } = readAhead(text, offset, lead);
    const [block, next] = ahead;
    if (!block || (next && next.start <= lead.length)) return offset;

    const isLast = Boolean(next) || offset + window.length === text.length;
    const { length, midBlock } = isLast
      ? { length: next ? next.start - lead.length : window.length, midBlock: false }
      : cutIn(window, block.token, countLineEnds(lead));
    if (block.token.type === 'table') {
      columns ??= columnWidths(block.token as Tokens.Table, text, offset);
    }

    const cutOffset = offset + length;
    for (const { source, isOversized } of isolateOversizedLines(window.slice(0, length))) {
      const endsAtCut = offset + source.length === cutOffset;
      const piece: Piece = {
        of: block.token.type,
        lead,
        isFirst: offset === start,
        isLast: isLast && endsAtCut,
        columns,
      };
      const blocks = skim(lead + (isOversized ? truncateLine(source) : source));
      if (isOversized) yield* createPlainSlices(source, piece);
      else yield markdownSlice(source, blocks, piece);
      lead = leadAfter(blocks.at(-1)?.token, midBlock || !endsAtCut);
      offset += source.length;
    }
    if (isLast) return offset;
  }
}
