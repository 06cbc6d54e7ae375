// Finds TeX between $…$, $$…$$, \(…\) and \[…\]. It is typeset later, once KaTeX has loaded.
import { Tokenizer, type MarkedExtension, type Tokens } from 'marked';

import { escapeHtml } from '../html';

/** As in TeX itself, a formula has no blank line in it. */
const BLOCK =
  /^ {0,3}(?:\$\$((?:(?!\$\$|\n *\n)[^]){1,8000})\$\$|\\\[((?:(?!\\\]|\n *\n)[^]){1,8000})\\\]) *(?:\n|$)/;
const BLOCK_OPENING = /\n {0,3}(?:\$\$|\\\[) *\n/;

const DOUBLE_DOLLARS = /^\$\$((?:[^$`\\]|\\[^]){1,4000})\$\$/;
const DOLLARS_AND_BACKTICKS = /^\$`([^`]+)`\$/;
/** Prices fail this: their second dollar sign follows a space or leads a number. */
const DOLLARS = /^\$(?!\s)((?:[^$`\\]|\\[^]){1,1000})(?<![\s([])\$(?![a-z\d{$])/i;
const PARENTHESES = /^\\\(((?:(?!\\[()])[^`]){1,1000})\\\)/;
const BRACKETS = /^\\\[((?:[^`\\]|\\[^[\]]){1,4000})\\\]/;
const INLINE_OPENING = /\$|\\[([]/g;

const TEX_SIGNS = /\\[a-z]{2}|(?<!\\)[=^]|(?<![\\a-z]{2}|\\)_|\w [-+<>/] \w\b|^\s[^]*\S\s+$/i;
/** Symbols such as x, f(n) and 2k, as opposed to a word, a year or an issue's number. */
const SHORT_SYMBOLS = /^(?!.*(?:[a-z]{3}|\d{4}|\\))[\w(),.+\-*/<>|'! ]+$/i;

function formula(match: RegExpExecArray | null, display: boolean): Tokens.Generic | undefined {
  const text = (match?.[1] ?? match?.[2])?.trim();
  return match && text ? { type: 'maths', raw: match[0], text, display } : undefined;
}

function blockFormula(source: string): Tokens.Generic | undefined {
  const match = BLOCK.exec(source);
  return match?.[2] && !TEX_SIGNS.test(match[2]) ? undefined : formula(match, true);
}

function nextBlockFormula(source: string): number | undefined {
  const index = source.search(BLOCK_OPENING) + 1;
  return index > 0 && blockFormula(source.slice(index)) ? index : undefined;
}

function inlineFormula(source: string, before: string): Tokens.Generic | undefined {
  if (!source.startsWith('$') && !source.startsWith('\\')) return undefined;
  const inWord = /[a-z\d$]/i.test(before);
  if (source.startsWith('$$') && before !== '$') return formula(DOUBLE_DOLLARS.exec(source), true);
  if (source.startsWith('$')) {
    if (inWord) return undefined;
    return formula(DOLLARS_AND_BACKTICKS.exec(source) ?? DOLLARS.exec(source), false);
  }

  // Markdown escapes brackets in the same way, so what is between them has to look like maths.
  const display = source.startsWith('\\[');
  const match = (display ? BRACKETS : PARENTHESES).exec(source);
  const inside = match?.[1] ?? '';
  const isMaths = TEX_SIGNS.test(inside) || (!display && !inWord && SHORT_SYMBOLS.test(inside));
  return isMaths ? formula(match, display) : undefined;
}

/** Hides formulas from the search for the end of an emphasis. */
function maskFormulas(source: string): string {
  let masked = '';
  for (const { index } of source.matchAll(INLINE_OPENING)) {
    if (index < masked.length) continue;
    const found = inlineFormula(source.slice(index), source.charAt(index - 1));
    if (found) masked += source.slice(masked.length, index) + 'a'.repeat(found.raw.length);
  }
  return masked + source.slice(masked.length);
}

export const maths: MarkedExtension = {
  extensions: [
    {
      name: 'maths',
      level: 'block',
      start: nextBlockFormula,
      tokenizer: blockFormula,
    },
    {
      name: 'maths',
      level: 'inline',
      start: (source) => source.indexOf('$'),
      tokenizer: (source, tokens) => inlineFormula(source, tokens.at(-1)?.raw.at(-1) ?? ''),
      renderer: ({ text, display }) =>
        `<span class="maths${display ? ' display' : ''}">${escapeHtml(text as string)}</span>`,
    },
  ],
  tokenizer: {
    // An equals sign on a line of its own, inside a formula, underlines no heading.
    lheading(source) {
      return Tokenizer.prototype.lheading.call(this, source.slice(0, nextBlockFormula(source)));
    },
  },
  hooks: { emStrongMask: maskFormulas },
};
