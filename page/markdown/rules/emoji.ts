// Marks what may be a :shortcode:. The table of names loads later, and only if one is found.
import { Renderer, type MarkedExtension } from 'marked';

const SHORTCODE = /(?<![a-z\d]):(?:\d?[a-z][a-z\d_-]{0,60}|[+-]1|100|1234):(?![a-z\d])/g;

export const emoji: MarkedExtension = {
  renderer: {
    text(token) {
      if (('tokens' in token && token.tokens) || !token.text.includes(':')) return false;
      const html = Renderer.prototype.text.call(this, token);
      return html.replace(SHORTCODE, '<span class="emoji">$&</span>');
    },
  },
};
