// Ties each checkbox to its source line. Text that only looks like a task is common, so the parser
// decides: in a scratch copy every look-alike is followed by its line, and real tasks carry it out.
import type { MarkedExtension, Token, Tokens } from 'marked';

import { findTaskBox } from '@/core/lines';

import { tokensOfType } from '../tokens';

const MARK = '\uE000';
const MARKED_LINE = /\uE000(\d+)/;
const BOX_BEFORE_TEXT = /^\[.\][ \t]+(?=[^ \t])/;

const lines = new WeakMap<Token, number>();

export function withLineMarks(source: string): string {
  const marked = source
    .replaceAll(MARK, '?')
    .split('\n')
    .map((text, line) => {
      const box = findTaskBox(text);
      if (box < 0) return text;
      return text.slice(0, box) + text.slice(box).replace(BOX_BEFORE_TEXT, `$&${MARK}${line} `);
    });
  return marked.join('\n');
}

/** `skimMarked` lexes the scratch copy, of which the first `skipped` lines are not counted. */
export function placeTasks(tokens: Token[], skimMarked: () => Token[], skipped: number): void {
  const boxes = tokensOfType<Tokens.Checkbox>(tokens, 'checkbox');
  if (boxes.length === 0) return;
  const items = tokensOfType<Tokens.ListItem>(skimMarked(), 'list_item').filter(({ task }) => task);
  if (items.length !== boxes.length) return;
  boxes.forEach((box, index) => {
    const mark = MARKED_LINE.exec(items[index]?.text.trimStart() ?? '');
    if (mark?.index === 0) lines.set(box, Number(mark[1]) - skipped);
  });
}

export const tasks: MarkedExtension = {
  renderer: {
    checkbox(box) {
      const line = lines.get(box);
      // A box whose line is in any doubt cannot be ticked.
      const place = line === undefined ? 'disabled=""' : `data-line="${line}"`;
      return `<input ${box.checked ? 'checked="" ' : ''}${place} type="checkbox"> `;
    },
  },
};
