import type { MarkedToken, Token, Tokens } from 'marked';

import { standInForLastItem } from '../markdown/rules/lists';
import { openElementsAfter } from '../markdown/rules/rawHtml';

const OPENING_FENCE = /^ {0,3}(`{3,}|~{3,}).{0,100}/;
const ITEM_MARKER = /^ *(?:[-*+]|\d+[.)])(?: {1,4}(?! )|\t)?/;
/** It opens a paragraph and shows nothing, so that an indented line does not become code. */
const ZERO_WIDTH_SPACE = '\u200b';

function reopenFence({ raw }: Tokens.Code): string[] {
  const [opening, fence] = OPENING_FENCE.exec(raw) ?? [];
  if (!opening) return [];
  const isClosed = new RegExp(`\\n {0,3}${fence}+\\s*$`).test(raw);
  return isClosed ? [] : [opening];
}

function reopenHtml({ raw }: Tokens.HTML | Tokens.Tag): string[] {
  const program = /^\s*(<(?:script|style|textarea))\b/i.exec(raw)?.[1];
  const tags = [...new Set(openElementsAfter(raw))].map((tag) => `<${tag}>`);
  return [program ? `${program}>` : tags.join('') || '<div>'];
}

function reopenList(list: Tokens.List, midBlock: boolean): string[] {
  const item = list.items.at(-1);
  const marker = (ITEM_MARKER.exec(item?.raw ?? '')?.[0] ?? '-').replace(/\S$/, '$& ');
  const indent = marker.replace(/\S/g, ' ');
  return [
    marker + standInForLastItem(list),
    ...reopen(item?.tokens.at(-1), midBlock).map((line) => indent + line),
  ];
}

function reopen(token: Token | undefined, midBlock: boolean): string[] {
  const block = token as MarkedToken | undefined;
  switch (block?.type) {
    case 'code':
      return reopenFence(block);
    case 'list':
      return reopenList(block, midBlock);
    case 'blockquote':
      return reopen(block.tokens.at(-1), midBlock).map((line) => `> ${line}`);
    case 'table':
      return midBlock ? block.raw.split('\n', 2) : [];
    case 'paragraph':
    case 'text':
      return midBlock ? [ZERO_WIDTH_SPACE] : [];
    default:
      return [];
  }
}

/** Markdown that puts the parser back in the state that it had at the end of `block`. */
export function leadAfter(block: Token | undefined, midBlock: boolean): string {
  const lines = block?.type === 'html' ? reopenHtml(block as Tokens.HTML) : reopen(block, midBlock);
  return lines.map((line) => `${line}\n`).join('');
}
