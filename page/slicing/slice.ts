import type { Token, Tokens } from 'marked';

import { BoundedLexer, type Block } from '../markdown/lexer';
import { footnotesIn, referencesIn, type Footnote } from '../markdown/rules/footnotes';
import { countLineEnds, lineCounter } from '../markdown/rules/sourceLines';
import { tokensOfType, wordsOf } from '../markdown/tokens';

export interface SliceHeading {
  level: number;
  /** Its inline Markdown. */
  source: string;
  /** `source` without markup. Stored so that an edit does not parse every heading again. */
  plainText: string;
  /** Counted from the slice's first line, which is 0. */
  line: number;
  isHtml: boolean;
}

/** A slice's share of a block that is too large to draw at once. */
export interface Piece {
  /** Marked's type for the block. */
  of: string;
  /** Markdown that reopens the block, such as its fence or its header row. */
  lead: string;
  isFirst: boolean;
  isLast: boolean;
  /** A table's column widths in ems, the same for all its pieces. */
  columns?: number[];
}

/** A run of the text that can be drawn by itself. It does not know where in the text it is. */
export interface Slice {
  kind: 'markdown' | 'frontMatter' | 'plain' | 'footnotes';
  source: string;
  lineCount: number;
  piece?: Piece;
  headings: SliceHeading[];
  definitions: Tokens.Def[];
  footnotes: Footnote[];
  footnoteReferences: string[];
}

const HTML_HEADING = /<!--[^]*?(?:-->|$)|<h([1-6])\b[^>]*>([^]{0,2000}?)<\/h\1>/gi;

function stripInlineMarkup(source: string): string {
  if (!/[[<&_\\]/.test(source)) return source;
  // Reference links become inline links, because their definitions may not be indexed yet.
  const inline = source.slice(0, 1000).replace(/\]\[[^\]]*\]/g, ']()');
  return wordsOf(new BoundedLexer(inline).inlineTokens(inline)).replace(/&#?\w+;/g, '');
}

function findHeadings(token: Token, line: number): Omit<SliceHeading, 'plainText'>[] {
  if (token.type === 'html') {
    return [...token.raw.matchAll(HTML_HEADING)]
      .filter(([, level]) => level)
      .map(({ 1: level, 2: source = '', index }) => ({
        level: Number(level),
        source: source.replace(/\s+/g, ' ').trim(),
        line: line + countLineEnds(token.raw, 0, index),
        isHtml: true,
      }));
  }
  let offset = 0;
  return tokensOfType<Tokens.Heading>([token], 'heading').map(({ depth, text, raw }) => {
    offset = Math.max(offset, token.raw.indexOf(raw.trim(), offset));
    const lineInBlock = countLineEnds(token.raw, 0, offset++);
    return { level: depth, source: text, line: line + lineInBlock, isHtml: false };
  });
}

export function bareSlice(kind: Slice['kind'], source: string, piece?: Piece): Slice {
  return {
    kind,
    source,
    lineCount: countLineEnds(source),
    piece,
    headings: [],
    definitions: [],
    footnotes: [],
    footnoteReferences: [],
  };
}

/** The blocks' offsets are in `source`, or for a piece in its lead and `source` together. */
export function markdownSlice(source: string, blocks: Block[], piece?: Piece): Slice {
  const lead = piece?.lead ?? '';
  const lineAt = lineCounter(lead + source);
  const tokens = blocks.map(({ token }) => token);
  const hasFootnotes = source.includes('[^');
  return {
    ...bareSlice('markdown', source, piece),
    headings: blocks
      .flatMap(({ token, start }) => findHeadings(token, lineAt(start) - countLineEnds(lead)))
      .map((heading) => ({ ...heading, plainText: stripInlineMarkup(heading.source) })),
    definitions: source.includes(']:') ? tokensOfType<Tokens.Def>(tokens, 'def') : [],
    footnotes: hasFootnotes ? footnotesIn(tokens) : [],
    footnoteReferences: hasFootnotes ? referencesIn(tokens) : [],
  };
}

export const beginsBlock = (slice: Slice): boolean => slice.piece?.isFirst ?? true;
