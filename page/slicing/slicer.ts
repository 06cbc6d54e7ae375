// Cuts a text into slices, lazily. The parser says where blocks begin, a window at a time.
import type { Tokens } from 'marked';

import { MAX_NESTING, skim, type Block } from '../markdown/lexer';
import { frontMatterOf } from '../markdown/rules/frontMatter';
import { openElementsAfter } from '../markdown/rules/rawHtml';
import { bareSlice, markdownSlice, type Slice } from './slice';
import { splitBlock } from './splitBlock';
import { SPLIT_WEIGHT, weigh, WHOLE_WEIGHT, windowAt } from './weight';

/** A slice ends at the first heading after a quarter of this, or else at the next blank line. */
const SLICE_LENGTH = 4000;
const CONTAINERS = /^(?:details|div|table|blockquote|center|section|figure|[dou]l|pre)$/;

function openContainersAfter({ token }: Block, open: string[]): string[] {
  if (token.type === 'html') {
    return openElementsAfter(token.raw, open).filter((tag) => CONTAINERS.test(tag));
  }
  if (open.length === 0 || token.type === 'code') return open;
  // A closing tag often follows a paragraph or a list with no blank line between.
  return openElementsAfter(/(?:<\/\w+>\s*)*$/.exec(token.raw.slice(-200))?.[0] ?? '', open);
}

function needsToBeWhole({ token }: Block): boolean {
  const language = token.type === 'code' ? ((token as Tokens.Code).lang ?? '') : '';
  return token.type === 'html' || token.type === 'footnote' || /^mermaid\b/i.test(language);
}

function isCut(window: string, from: number, { token, start }: Block, target: number): boolean {
  const length = start - from;
  if (token.type === 'heading' && token.raw.startsWith('#')) return length >= target / 4;
  return length >= (window[start - 2] === '\n' ? target : SPLIT_WEIGHT);
}

/** Slices as much of a window as is certain. Its last block may go on beyond the window. */
function* sliceWindow(
  window: string,
  isLast: boolean,
  target: number,
): Generator<Slice, { taken: number; stoppedAtGiant: boolean }> {
  const blocks = skim(window);
  let from = 0;
  let pending: Block[] = [];
  let open: string[] = [];

  function* cutAt(offset: number): Generator<Slice> {
    if (offset > from) yield markdownSlice(window.slice(from, offset), pending);
    from = offset;
    pending = [];
  }

  for (const [index, block] of blocks.entries()) {
    const end = blocks[index + 1]?.start ?? window.length;
    const isOver = (start: number, limit: number): boolean =>
      end - start > limit && weigh(window.slice(start, end)) > limit;

    if (open.length > MAX_NESTING || (open.length > 0 && isOver(from, WHOLE_WEIGHT))) open = [];
    if (open.length === 0) {
      const isGiant = isOver(block.start, needsToBeWhole(block) ? WHOLE_WEIGHT : SPLIT_WEIGHT);
      if (isGiant || isCut(window, from, block, target)) yield* cutAt(block.start);
      if (isGiant) return { taken: from, stoppedAtGiant: true };
    }
    pending.push({ token: block.token, start: block.start - from });
    open = openContainersAfter(block, open);
  }
  if (isLast) yield* cutAt(window.length);
  return { taken: from, stoppedAtGiant: false };
}

/** The slices of `text` from `offset`, where a block begins. Their sources add up to the text. */
export function* sliceText(text: string, offset = 0, target = SLICE_LENGTH): Generator<Slice> {
  const frontMatter = offset === 0 && frontMatterOf(text);
  if (frontMatter) {
    yield bareSlice('frontMatter', frontMatter);
    offset = frontMatter.length;
  }

  // The first window is small, because the first screen waits for it.
  for (let weight = target; offset < text.length;) {
    const window = windowAt(text, offset, weight);
    const isLast = offset + window.length === text.length;
    const { taken, stoppedAtGiant } = yield* sliceWindow(window, isLast, target);
    offset += taken;
    if (stoppedAtGiant) offset = yield* splitBlock(text, offset);
    weight = 4 * target + (taken || stoppedAtGiant ? 0 : weight);
  }
}
