import { Lexer, type Links, type Token, type TokensList } from 'marked';

import { optionsFor } from './parser';
import { plainToken } from './rules/plain';
import { recordStarts } from './rules/sourceLines';

export const MAX_NESTING = 32;
/** Unclosed emphasis costs the square of the run that holds it. */
const MAX_INLINE_RUN = 4096;
const MAX_DELIMITERS = 800;
const DELIMITER = /[*~]{1,2}|\b_|_\b/g;

const isTooTangled = (run: string): boolean =>
  run.length > MAX_DELIMITERS && (run.match(DELIMITER)?.length ?? 0) > MAX_DELIMITERS;

/** A top-level token, and its offset in the text that was lexed. */
export interface Block {
  token: Token;
  start: number;
}

/** Marked's lexer, with bounds on the two things that make it overflow or crawl. */
export class BoundedLexer extends Lexer {
  private depth = 0;

  constructor(
    private readonly source: string,
    links?: Links,
  ) {
    super(optionsFor(source));
    if (links) this.tokens.links = links;
  }

  /** Finds the blocks, but not the inline markup in them. */
  skim(): Block[] {
    return this.blocksFrom(() => this.blockTokens(this.source, this.tokens));
  }

  read(): Block[] {
    return this.blocksFrom(() => this.lex(this.source));
  }

  override blockTokens(source: string, tokens: Token[] = [], clipped?: boolean): TokensList {
    this.depth += 1;
    if (this.depth > MAX_NESTING) tokens.push(plainToken(source));
    else super.blockTokens(source, tokens, clipped);
    this.depth -= 1;
    return tokens as TokensList;
  }

  override inlineTokens(source: string, tokens: Token[] = []): Token[] {
    for (let start = 0; start < source.length;) {
      const end = source.indexOf('\n', start + MAX_INLINE_RUN) + 1 || source.length;
      const run = source.slice(start, end);
      if (isTooTangled(run)) tokens.push({ type: 'text', raw: run, text: run });
      else super.inlineTokens(run, tokens);
      start = end;
    }
    return tokens;
  }

  private blocksFrom(lex: () => Token[]): Block[] {
    const remaining = recordStarts(this.tokens);
    try {
      return lex()
        .map((token, index) => ({ token, start: this.source.length - (remaining[index] ?? 0) }))
        .filter(({ token }) => token.type !== 'space');
    } catch {
      return [{ token: plainToken(this.source), start: 0 }];
    }
  }
}

export const skim = (source: string): Block[] => new BoundedLexer(source).skim();
