// What cannot be parsed is shown as it was typed.
import type { MarkedExtension, Token } from 'marked';

import { plainHtml } from '../html';

export const plainToken = (raw: string): Token => ({ type: 'plain', raw });

export const plain: MarkedExtension = {
  extensions: [{ name: 'plain', renderer: ({ raw }) => plainHtml(raw.trimEnd()) }],
};
