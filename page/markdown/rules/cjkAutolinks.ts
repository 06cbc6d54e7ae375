// GFM ends a plain URL at whitespace, which Chinese and Japanese sentences do not have.
import { Tokenizer, type MarkedExtension } from 'marked';

const CJK_PUNCTUATION = /[，。、；：！？（）「」『』【】《》]/;

export const cjkAutolinks: MarkedExtension = {
  tokenizer: {
    url(source) {
      const link = Tokenizer.prototype.url.call(this, source);
      const endIndex = link?.raw.search(CJK_PUNCTUATION) ?? -1;
      return endIndex < 0 ? link : Tokenizer.prototype.url.call(this, source.slice(0, endIndex));
    },
  },
};
