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
/** Symbols such as x, f(n), 2k and 1000, as opposed to a word, a year or an issue's number. */
const SHORT_SYMBOLS = /^(?!.*(?:[a-z]{3}|(?![01]000)\d{4}|\\))[\w(),.+\-*/<>|'! ]+$/i;
/** A TeX escape such as `\%`, an interval such as `[0,1]`, or a sum such as `x+1`. */
const MATHS_NOTATION = /\\[%{]|^\[[^,]+,[^,]+[\])]$|\b\w\+\w\b/;
/** What follows a currency sign: closing punctuation, or an amount and then words. */
const AFTER_CURRENCY_SIGN = /^[)"'”’,;]|^\d\S*\s[^]*?(?:[a-z]{3}|\b(?:in|or|to|vs)\b)/i;

function formula(match: RegExpExecArray | null, display: boolean): Tokens.Generic | undefined {
  const text = (match?.[1] ?? match?.[2])?.trim();
  return match && text ? { type: 'maths', raw: match[0], text, display } : undefined;
}

/** Rejects the prose between two currency signs, as in "$20 (about C$ 27)". */
function matchDollarFormula(pattern: RegExp, source: string): RegExpExecArray | null {
  const match = pattern.exec(source);
  const content = match?.[1] ?? '';
  return AFTER_CURRENCY_SIGN.test(content) && !TEX_SIGNS.test(content) ? null : match;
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
  if (source.startsWith('$$') && before !== '$') {
    return formula(matchDollarFormula(DOUBLE_DOLLARS, source), true);
  }
  if (source.startsWith('$')) {
    if (inWord) return undefined;
    return formula(
      DOLLARS_AND_BACKTICKS.exec(source) ?? matchDollarFormula(DOLLARS, source),
      false,
    );
  }

  // Markdown escapes brackets in the same way, so what is between them has to look like maths.
  const display = source.startsWith('\\[');
  const match = (display ? BRACKETS : PARENTHESES).exec(source);
  const inside = match?.[1] ?? '';
  const isMaths =
    TEX_SIGNS.test(inside) ||
    MATHS_NOTATION.test(inside) ||
    (!display && !inWord && SHORT_SYMBOLS.test(inside));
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
