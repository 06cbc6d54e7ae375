// Only double tildes strike through, so that "2~3 days" stays a range.
import type { MarkedExtension } from 'marked';

export const singleTilde: MarkedExtension = {
  // To marked, false means "apply the usual rule" and undefined means "no match".
  tokenizer: { del: (source) => (source.startsWith('~~') ? false : undefined) },
};
