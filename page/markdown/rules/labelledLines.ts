// GFM reads `[TODO]: fix` and `[10:32]: Yes` as link definitions, which render nothing.
import type { MarkedExtension } from 'marked';

import { plainToken } from './plain';

const LABEL_AND_WORD = /^ {0,3}\[([^[\]^\n]+)\]: *([\p{L}\d]\S*) *(?:\n|$)/u;
/** A URL, a path, a fragment, a file with an extension, or a file name such as LICENSE. */
const LINK_DESTINATION = /[/#\\]|[.:]\w|^[A-Z_-]{6,}$/;

export const labelledLines: MarkedExtension = {
  extensions: [
    {
      name: 'labelledLine',
      level: 'block',
      tokenizer(source) {
        const [raw, label = '', word = ''] = LABEL_AND_WORD.exec(source) ?? [];
        if (!raw) return undefined;
        const isLink = LINK_DESTINATION.test(word) || label.toLowerCase() === word.toLowerCase();
        return isLink ? undefined : plainToken(raw);
      },
    },
  ],
};
