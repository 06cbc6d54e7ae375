// Short rows are padded to the header's width, so a few kilobytes can ask for a million cells.
import type { MarkedExtension } from 'marked';

import { plainToken } from './plain';
import { countLineEnds } from './sourceLines';

const WIDE_TABLE = /^.+\n([ \t|:-]{30,})(?:\n.+)+/;

export const hollowTables: MarkedExtension = {
  extensions: [
    {
      name: 'hollowTable',
      level: 'block',
      tokenizer(source) {
        const [table = '', delimiters = ''] = WIDE_TABLE.exec(source) ?? [];
        const cells = delimiters.split('|').length * countLineEnds(table);
        return cells > 2 * table.length ? plainToken(table) : undefined;
      },
    },
  ],
};
