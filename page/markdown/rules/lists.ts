// A later piece of a split list begins with a stand-in for the item that the cut fell in or after.
// The stand-in carries the numbering on, and has no bullet of its own.
import type { MarkedExtension, Token, Tokens } from 'marked';

import { withAttributes } from '../html';
import { countLineEnds } from './sourceLines';

const RESUMED = /^<!--resumed (\d+)-->/;

export function standInForLastItem({ items, start }: Tokens.List): string {
  const first = Number(RESUMED.exec(items[0]?.text ?? '')?.[1] ?? start);
  return `<!--resumed ${first + items.length - 1}-->`;
}

const firstLines = new WeakMap<Token, number>();

/** Has each item of a list say which line it is on, since a list can be many screens long. */
export function placeItems(list: Token, line: number): void {
  firstLines.set(list, line);
}

export const lists: MarkedExtension = {
  renderer: {
    list(list: Tokens.List) {
      let start = Number(list.start);
      let line = firstLines.get(list) ?? -Infinity;
      let items = '';
      for (const item of list.items) {
        let html = this.listitem(item);
        const resumed = item === list.items[0] && RESUMED.exec(item.text);
        if (resumed) {
          const isSpent = /^<li>\s*<\/li>/.test(html);
          start = Number(resumed[1]) + (isSpent ? 1 : 0);
          html = isSpent ? '' : withAttributes(html, 'class="resumed"');
        }
        items += line >= 0 ? withAttributes(html, `data-line="${line}"`) : html;
        line += countLineEnds(item.raw);
      }
      if (!items) return '';
      if (!list.ordered) return `<ul>\n${items}</ul>\n`;
      return `<ol${start === 1 ? '' : ` start="${start}"`}>\n${items}</ol>\n`;
    },
  },
};
