import { Parser, type Links, type Token } from 'marked';

import { plainHtml, withAttributes } from './html';
import { BoundedLexer, skim, type Block } from './lexer';
import { numberReferences } from './rules/footnotes';
import { nameHeadings } from './rules/headingAnchors';
import { placeItems } from './rules/lists';
import { countLineEnds, lineCounter } from './rules/sourceLines';
import { placeTasks, withLineMarks } from './rules/tasks';

/** What a piece of a document needs to know about the rest. */
export interface Surroundings {
  links: Links;
  footnoteNumbers: ReadonlyMap<string, number>;
  /** The anchors of the piece's own headings. */
  anchors?: string[];
  /** Markdown that reopens the block which the piece begins inside. */
  lead?: string;
}

const tokensOf = (blocks: Block[]): Token[] => blocks.map(({ token }) => token);

function parse(
  source: string,
  { links, footnoteNumbers, anchors = [] }: Surroundings,
): { blocks: Block[]; toHtml(token: Token): string } {
  const lexer = new BoundedLexer(source, links);
  const blocks = lexer.read();
  nameHeadings(tokensOf(blocks), anchors);
  if (source.includes('[^')) numberReferences(tokensOf(blocks), footnoteNumbers);
  const toHtml = (token: Token): string => {
    try {
      return Parser.parse([token], lexer.options);
    } catch {
      return plainHtml(token.raw);
    }
  };
  return { blocks, toHtml };
}

/** HTML, not yet sanitised, in which blocks and tasks carry their line in `source`, from 0. */
export function renderMarkdown(source: string, surroundings: Surroundings): string {
  const { lead = '' } = surroundings;
  const text = lead + source;
  const skipped = countLineEnds(lead);
  const { blocks, toHtml } = parse(text, surroundings);
  placeTasks(tokensOf(blocks), () => tokensOf(skim(withLineMarks(text))), skipped);

  const lineAt = lineCounter(text);
  const html = blocks.map(({ token, start }) => {
    const line = lineAt(start) - skipped;
    if (token.type === 'list') placeItems(token, line);
    return withAttributes(toHtml(token), `data-line="${Math.max(line, 0)}"`);
  });
  return html.join('');
}

/** The same for text that is shown away from its source line, such as a footnote. */
export function renderExcerpt(source: string, surroundings: Surroundings): string {
  const { blocks, toHtml } = parse(source, surroundings);
  return tokensOf(blocks).map(toHtml).join('');
}
