// HTML in a document. An allowed tag is written anew, with its allowed attributes. Every other
// angle bracket is text, so `List<Row>` stays visible. DOMPurify checks the result.
import { Tokenizer, type MarkedExtension } from 'marked';

import { AUTHOR_ATTRIBUTES, AUTHOR_TAGS, VOID_TAGS } from '../allowedHtml';
import { escapeHtml } from '../html';

const COMMENT_OR_TAG =
  /<!--(?:-?>|[^]*?-->)|<(\/?)([a-z][a-z\d-]*)((?:\s(?:[^"'<>]|"[^"]*"|'[^']*')*)?)\/?>|</gi;
const ATTRIBUTE = /([^\s"'=/]+)(?:\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s"']+)))?/g;
const TAG_ALONE_ON_LINE = /^ {0,3}(<\/?([a-z][\w-]*)(?: [^<>\n]*|\/)?>) *(?:\n|$)/i;
const PROGRAM = /^\s*<(?:script|style|textarea)\b/i;
const BARE_OPENING_TAG = /^<([a-z][a-z\d]*)(?: [a-z ]*)?>/i;
const CLOSED_IMPLICITLY_OR_LATER = /^<(?:br|hr|wbr|li)\b|^<details[^>]*>\s*<summary/i;
const TAG_BEFORE_WORD = /^ {0,3}<[a-z\d ]+> +\p{L}/iu;

/** `<Table>` is the name of a type, where `<table>` and `<TABLE>` are tags. */
function isAllowed(name: string): boolean {
  const lower = name.toLowerCase();
  return AUTHOR_TAGS.has(lower) && (name === lower || name === name.toUpperCase());
}

/** True when `source` starts with a tag that is never closed, as in "Vec<U>" or "pass the <code>". */
function startsWithUnclosedTag(source: string): boolean {
  const name = BARE_OPENING_TAG.exec(source)?.[1];
  if (!name || CLOSED_IMPLICITLY_OR_LATER.test(source)) return false;
  return !source.includes(`</${name}`);
}

function allowedAttributes(attributes: string): string {
  let html = '';
  for (const [, name = '', ...values] of attributes.matchAll(ATTRIBUTE)) {
    if (!AUTHOR_ATTRIBUTES.has(name.toLowerCase())) continue;
    html += ` ${name}="${values.join('').replace(/["<>]/g, escapeHtml)}"`;
  }
  return html;
}

function rewrite(html: string): string {
  return html.replace(COMMENT_OR_TAG, (whole, slash?: string, name = '', attributes = '') => {
    if (whole.startsWith('<!--')) return '';
    return isAllowed(name)
      ? `<${slash}${name}${allowedAttributes(attributes)}>`
      : escapeHtml(whole);
  });
}

/** The elements still open after `html`, outermost first, given those open before it. */
export function openElementsAfter(html: string, before: string[] = []): string[] {
  const open = [...before];
  for (const [, slash, name = ''] of html.matchAll(COMMENT_OR_TAG)) {
    const tag = name.toLowerCase();
    if (!isAllowed(name) || VOID_TAGS.has(tag)) continue;
    if (!slash) open.push(tag);
    else if (open.includes(tag)) open.length = open.lastIndexOf(tag);
  }
  return open;
}

export const rawHtml: MarkedExtension = {
  extensions: [
    {
      // GFM would take the lines under <instructions> for HTML too, and lose their formatting.
      name: 'unknownTagLine',
      level: 'block',
      tokenizer(source) {
        const [raw, text = '', name = ''] = TAG_ALONE_ON_LINE.exec(source) ?? [];
        if (!raw || isAllowed(name) || PROGRAM.test(raw)) return undefined;
        return { type: 'paragraph', raw, text, tokens: this.lexer.inline(text) };
      },
    },
  ],
  tokenizer: {
    html(source) {
      if (TAG_BEFORE_WORD.test(source) && startsWithUnclosedTag(source.trimStart()))
        return undefined;
      return Tokenizer.prototype.html.call(this, source);
    },
    tag(source) {
      if (startsWithUnclosedTag(source)) return undefined;
      const token = Tokenizer.prototype.tag.call(this, source);
      // Marked would pass the text after <code> or <kbd> through without escaping it.
      this.lexer.state.inRawBlock = false;
      return token;
    },
  },
  renderer: {
    html({ text, block }) {
      if (block && PROGRAM.test(text)) return `<pre><code>${escapeHtml(text)}</code></pre>\n`;
      const html = rewrite(text);
      return block && /^\s*&lt;/.test(html) ? `<p>${html}</p>\n` : html;
    },
  },
};
