import type { Heading } from '@/core/pageMessages';

import { post } from '../app';
import { showEmoji } from '../blocks/emoji';
import { parseInert } from '../dom';
import { renderExcerpt } from '../markdown/renderMarkdown';
import { nextTask } from '../schedule';
import type { DocumentIndex } from '../slicing/DocumentIndex';
import { indexed } from '../view/opening';
import { index as shownIndex } from '../view/slots';
import { readingLine } from '../view/view';

const MARKUP = /[[<&*_`~\\:$\n]/;
const HEADINGS_A_STEP = 300;
/** A heading just under the top of the screen is the one being read. */
const LINES_AHEAD = 1;

async function shownText(source: string, index: DocumentIndex): Promise<string> {
  const heading = parseInert(renderExcerpt(`# ${source.replaceAll('\n', ' ')}`, index));
  await showEmoji(heading);
  return heading.textContent.trim() || (heading.querySelector('img')?.alt ?? '');
}

export async function sendOutline(): Promise<void> {
  const index = await indexed();
  const headings: Heading[] = [];
  for (const [position, { level, line, source }] of index.headings.entries()) {
    const text = MARKUP.test(source) ? await shownText(source, index) : source;
    if (text) headings.push({ level, line, text });
    if ((position + 1) % HEADINGS_A_STEP === 0) await nextTask();
  }
  const passed = headings.filter(({ line }) => line < readingLine() + LINES_AHEAD);
  post({ type: 'outline', headings, current: passed.length - 1 });
}

export async function headingAbove(line: number): Promise<string | null> {
  const heading = shownIndex.headings.filter((each) => each.line <= line).at(-1);
  return (heading && (await shownText(heading.source, shownIndex))) || null;
}
