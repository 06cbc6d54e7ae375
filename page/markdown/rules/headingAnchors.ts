// GitHub's heading anchors. A repeated heading is numbered, so the document's index names them.
import { Renderer, type MarkedExtension, type Token, type Tokens } from 'marked';

import { escapeHtml, withAttributes } from '../html';
import { tokensOfType } from '../tokens';

const anchors = new WeakMap<Token, string | undefined>();

export function nameHeadings(tokens: Token[], names: string[]): void {
  tokensOfType<Tokens.Heading>(tokens, 'heading').forEach((heading, index) => {
    anchors.set(heading, names[index]);
  });
}

export const headingAnchors: MarkedExtension = {
  renderer: {
    heading(token) {
      const anchor = anchors.get(token);
      if (!anchor) return false;
      const html = Renderer.prototype.heading.call(this, token);
      return withAttributes(html, `id="${escapeHtml(anchor)}"`);
    },
  },
};
