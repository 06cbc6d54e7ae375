// Where to end a piece of a giant block. A cut always leaves a line of the block over, so the next
// piece is sure to belong to it.
import type { Token } from 'marked';

import { lineStart } from '@/core/lines';

import { countLineEnds } from '../markdown/rules/sourceLines';
import { childrenOf } from '../markdown/tokens';

interface Cut {
  length: number;
  /** It falls between two lines of one paragraph, table or piece of code. */
  midBlock: boolean;
}

const ANY_LINE = /\n(?=.*\S)/g;
/** Blank lines at the end of a piece of code would be trimmed, so they open the next one. */
const LINE_AFTER_TEXT = /\S[ \t]*\n(?=\s*\S)/g;
const NEW_ELEMENT = /\n(?=[ \t]*<(?:tr|li|p|div)\b)/g;

export const holdsBlocks = ({ type }: Token): boolean =>
  /^(?:list|list_item|blockquote)$/.test(type);

/** The lines of a list or a quote that come before its last item or block. */
export function linesBeforeLastChild(block: Token): number {
  const settled = childrenOf(block).slice(0, -1);
  return settled.reduce((lines, { raw }) => lines + countLineEnds(raw), 0);
}

function lastMatchEnd(window: string, pattern: RegExp): number {
  const match = [...window.matchAll(pattern)].at(-1);
  return match ? match.index + match[0].length : 0;
}

/** As far out in the nesting as possible. `block` was lexed from `leadLines` and the window. */
export function cutIn(window: string, block: Token, leadLines: number): Cut {
  const lastLine = lastMatchEnd(window, ANY_LINE);
  let lines = -leadLines;
  for (let inner: Token | undefined = block; inner && holdsBlocks(inner);) {
    lines += linesBeforeLastChild(inner);
    const length = lineStart(window, lines + 1);
    if (length > 0 && length <= lastLine) return { length, midBlock: false };
    inner = childrenOf(inner).at(-1);
  }
  const length = lastMatchEnd(window, block.type === 'html' ? NEW_ELEMENT : LINE_AFTER_TEXT);
  return { length: length || lastLine || window.length, midBlock: true };
}
