// Marked would put the markup of our own inline rules into an image's alt text.
import { Renderer, type MarkedExtension } from 'marked';

import { wordsOf } from '../tokens';

const OURS = new Set(['maths', 'footnoteReference']);

export const imageAlt: MarkedExtension = {
  renderer: {
    image(image) {
      const tokens = image.tokens.map((token) =>
        OURS.has(token.type) ? { type: 'text', raw: token.raw, text: wordsOf([token]) } : token,
      );
      return Renderer.prototype.image.call(this, { ...image, tokens });
    },
  },
};
