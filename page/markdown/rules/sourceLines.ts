// Marked's tokens have no positions. This rule matches nothing, and notes where blocks begin.
import type { MarkedExtension, Token } from 'marked';

const records = new WeakMap<Token[], number[]>();

/** As `tokens` is filled, the result gets the length of text that was left before each one. */
export function recordStarts(tokens: Token[]): number[] {
  const remaining: number[] = [];
  records.set(tokens, remaining);
  return remaining;
}

export function countLineEnds(text: string, from = 0, to = text.length): number {
  let count = 0;
  for (let at = text.indexOf('\n', from); at >= 0 && at < to; at = text.indexOf('\n', at + 1)) {
    count += 1;
  }
  return count;
}

/** Gives the line, from 0, of each offset in `text`. Ask for them in rising order. */
export function lineCounter(text: string): (offset: number) => number {
  let counted = 0;
  let line = 0;
  return (offset) => {
    line += countLineEnds(text, counted, offset);
    counted = offset;
    return line;
  };
}

export const sourceLines: MarkedExtension = {
  extensions: [
    {
      name: 'sourceLines',
      level: 'block',
      tokenizer(source, tokens) {
        const remaining = records.get(tokens);
        if (remaining) remaining[tokens.length] = source.length;
        return undefined;
      },
    },
  ],
};
