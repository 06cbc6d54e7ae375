// The two things that a record says about its text, found without the cost of parsing it.

interface FencedBlock {
  start: number;
  end: number;
  language: string;
}

/** A title is near the top, so the rest of a long file is not searched. */
const TITLE_SEARCH_LENGTH = 64 * 1024;

const FENCE = /^([ \t>]*(?:(?:[-+*]|\d{1,9}[.)])[ \t]+)?)(`{3,}|~{3,})(.*)/;
const FRONT_MATTER = /^---[ \t]*\n(?:#.*\n)*[\w"'-][^\n:]*:[^]*?\n(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const HEADING =
  /^ {0,3}(?:#{1,6}[ \t\u00a0](.*)|<h[1-6]\b[^>\n]*>(.*)|([^\s>|*+-].*)\n(?:=+|-+)[ \t]*)$/gm;
const MAX_HEADING_LENGTH = 1000;

export function countDiagrams(text: string): number {
  if (!text.includes('mermaid') && !text.includes('Mermaid')) return 0;
  return fencedBlocks(text).filter(({ language }) => language === 'mermaid').length;
}

/** The first heading's words, without their markup. */
export function firstHeading(text: string): string | null {
  const top = text.slice(0, TITLE_SEARCH_LENGTH).replace(FRONT_MATTER, '');
  const code = fencedBlocks(top);
  for (const match of top.matchAll(HEADING)) {
    if (code.some(({ start, end }) => start <= match.index && match.index < end)) continue;
    const words = withoutMarkup(match[1] ?? match[2] ?? match[3] ?? '');
    if (words) return words;
  }
  return null;
}

function withoutMarkup(heading: string): string {
  return heading
    .slice(0, MAX_HEADING_LENGTH)
    .replace(/(?:^|\s)#+\s*$/, '')
    .replace(/!\[[^\]]*\]\([^)]*\)|<\/?(?:h[1-6]|a|b|i|br|em|img|code|span|strong)\b[^>]*>/g, '')
    .replace(/\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/(\*{1,3}|~~|`+)(\S.*?)\1/g, '$2')
    .replace(/\b(_{1,3})(\S.*?)\1\b/g, '$2')
    .trim();
}

function fencedBlocks(text: string): FencedBlock[] {
  const blocks: FencedBlock[] = [];
  let open: { block: FencedBlock; fence: string; indent: number } | null = null;
  for (const { start, end } of linesWithFenceMarks(text)) {
    const [, prefix = '', fence, rest = ''] = FENCE.exec(text.slice(start, end)) ?? [];
    if (!fence) continue;
    const [language = ''] = rest.trim().toLowerCase().split(/\s/, 1);
    if (open) {
      if (language || !fence.startsWith(open.fence) || prefix.length > open.indent + 3) continue;
      open.block.end = end;
      open = null;
    } else if (fence.startsWith('~') || !rest.includes('`')) {
      const block = { start, end: text.length, language };
      blocks.push(block);
      open = { block, fence, indent: prefix.length };
    }
  }
  return blocks;
}

/** Skips ahead with `indexOf`, so that no regular expression has to crawl through 5 MB. */
function* linesWithFenceMarks(text: string): Generator<{ start: number; end: number }> {
  const find = (mark: string, from: number): number => {
    const found = text.indexOf(mark, from);
    return found < 0 ? text.length : found;
  };
  let backticks = find('```', 0);
  let tildes = find('~~~', 0);
  for (let at = Math.min(backticks, tildes); at < text.length; at = Math.min(backticks, tildes)) {
    const end = find('\n', at);
    yield { start: text.lastIndexOf('\n', at) + 1, end };
    if (backticks < end) backticks = find('```', end);
    if (tildes < end) tildes = find('~~~', end);
  }
}
