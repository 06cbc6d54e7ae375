// GFM drops the cells beyond the header's count. They usually come from an unescaped pipe.
import { Tokenizer, type MarkedExtension } from 'marked';

const UNESCAPED_PIPE = /(?<!\\)\|/g;
const OUTER_PIPE = /^\||(?<!\\)\|$/g;
/** A code span, a formula or a wiki link. */
const INLINE_SPAN = /`[^`]+`|\$[^\s$|][^$]*[^\s$|]\$(?!\d)|\[\[[^[\]]+\]\]/g;

/** Returns `row` with at most `columnCount` cells, by escaping the pipes that it has too many of. */
function escapeExcessPipes(row: string, columnCount: number): string {
  const content = row.trim().replace(OUTER_PIPE, '');
  const excessText = content.split(UNESCAPED_PIPE).slice(columnCount).join('');
  if (excessText.trim() === '') return row;

  const cells = content
    .replace(INLINE_SPAN, (span) => span.replace(UNESCAPED_PIPE, '\\|'))
    .split(UNESCAPED_PIPE);
  const lastCell = cells.slice(columnCount - 1).join('\\|');
  return `|${[...cells.slice(0, columnCount - 1), lastCell].join('|')}|`;
}

export const excessCells: MarkedExtension = {
  tokenizer: {
    table(source) {
      const table = Tokenizer.prototype.table.call(this, source);
      if (!table) return undefined;
      const rows = table.raw.split('\n');
      const escaped = rows.map((row) => escapeExcessPipes(row, table.header.length)).join('\n');
      if (escaped === table.raw) return table;
      return { ...table, ...Tokenizer.prototype.table.call(this, escaped), raw: table.raw };
    },
  },
};
