// Says where a page may not break, in the one way that both systems honour: `break-inside`.
import { create } from '../dom';

const HEADING = 'h1, h2, h3, h4, h5, h6';
/** Code or a table of up to this many lines is not worth breaking. */
const FEW_LINES = 10;
const BRIEF_TABLE = 1200;
const BRIEF_PARAGRAPH = 300;
const MOST_HEADINGS = 3;

const isBrief = (block: Element): boolean => block.textContent.length <= BRIEF_PARAGRAPH;

const introduces = (paragraph: Element): boolean => /[:：]$/.test(paragraph.textContent.trimEnd());

function wrap(className: string, blocks: Element[]): void {
  const group = create('div', className);
  blocks[0]?.before(group);
  group.append(...blocks);
}

/** The block just before, unless loose text from the author's own HTML stands between them. */
function blockBefore(block: Element): Element | null {
  const { previousSibling: node, previousElementSibling: element } = block;
  return node !== element && node?.textContent?.trim() ? null : element;
}

function headingsBefore(block: Element, most = MOST_HEADINGS): Element[] {
  const before = blockBefore(block);
  return most > 0 && before?.matches(HEADING) && isBrief(before)
    ? [...headingsBefore(before, most - 1), before]
    : [];
}

/** The headings above a block, and the sentence between that introduces it. */
function leadInOf(block: Element): Element[] {
  const before = blockBefore(block);
  if (!before?.matches('p') || !isBrief(before) || before.querySelector('img, br, .display')) {
    return headingsBefore(block);
  }
  const headings = headingsBefore(before);
  return headings.length > 0 || introduces(before) ? [...headings, before] : [];
}

export function keepTogether(content: Element): void {
  for (const paragraph of content.querySelectorAll('p')) {
    if (introduces(paragraph)) paragraph.classList.add('introduction');
  }
  for (const block of content.querySelectorAll('.code, .table')) {
    const isShort = block.querySelectorAll('.line, tr').length <= FEW_LINES;
    if (isShort && block.textContent.length <= BRIEF_TABLE) block.classList.add('together');
  }
  for (const { parentElement: paragraph } of content.querySelectorAll('p > img:only-child')) {
    if (paragraph && isBrief(paragraph)) paragraph.classList.add('together');
  }
  for (const block of content.querySelectorAll(':scope > :is(.diagram, .together)')) {
    wrap('together', [...leadInOf(block), block]);
  }
  // From the last, so that each run of headings is met at its end.
  for (const heading of [...content.querySelectorAll(`:scope > :is(${HEADING})`)].reverse()) {
    if (heading.parentNode === content) wrap('headings', [...headingsBefore(heading), heading]);
  }
}
