import { ANCHOR_PREFIX } from '../blocks/sanitize';
import { noteAnchor, referenceAnchor } from '../markdown/rules/footnotes';
import type { DocumentIndex, PlacedSlice } from '../slicing/DocumentIndex';
import { indexed } from '../view/opening';
import { heightOfLine } from '../view/position';
import { drawSlot, slotOfLine, slots } from '../view/slots';
import { goToLine, moveView } from '../view/view';
import { bringToTop, scrollIntoView, unfoldAround } from './reveal';

/** Opens the `details` that a line is in, if it is in any. */
function unfoldLine(line: number): void {
  const slot = slotOfLine(line);
  if (!slot) return;
  if (!slot.isDrawn) drawSlot(slot);
  const blocks = [...slot.element.querySelectorAll('[data-line]')];
  const block = blocks.filter((each) => slot.lineOf(each) <= line).at(-1);
  if (block) unfoldAround(block);
}

export async function jumpToLine(line: number): Promise<void> {
  await indexed();
  unfoldLine(line);
  goToLine(line);
}

export async function followLine(line: number): Promise<void> {
  await indexed();
  unfoldLine(line);
  moveView(() => scrollIntoView(heightOfLine(line)));
}

function mayHold(slice: PlacedSlice, anchor: string, index: DocumentIndex): boolean {
  const { firstNote, footnotes, footnoteReferences, source } = slice;
  if (firstNote)
    return footnotes.some((_, position) => noteAnchor(firstNote + position) === anchor);
  return (
    footnoteReferences.some(
      (label) => referenceAnchor(index.footnoteNumbers.get(label) ?? 0) === anchor,
    ) || ['="', "='", '='].some((equals) => source.includes(equals + anchor))
  );
}

function decoded(fragment: string): string {
  try {
    return decodeURIComponent(fragment);
  } catch {
    return fragment;
  }
}

/** Jumps to a heading, a footnote or an author's own anchor. False when there is none. */
export async function jumpToAnchor(fragment: string): Promise<boolean> {
  const index = await indexed();
  const anchor = decoded(fragment).replace(ANCHOR_PREFIX, '');

  const name = CSS.escape(ANCHOR_PREFIX + anchor);
  for (const slot of anchor ? slots.filter(({ slice }) => mayHold(slice, anchor, index)) : []) {
    drawSlot(slot);
    const target = slot.element.querySelector(`#${name}, [name=${name}]`);
    if (!target) continue;
    bringToTop(target);
    return true;
  }

  // Other tools make slightly different anchors of the same heading.
  const loose = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  const heading =
    index.headings.find((each) => each.anchor === anchor) ??
    index.headings.find((each) => loose(each.anchor) === loose(anchor));
  const line = anchor === '' ? 1 : (heading?.line ?? (anchor === 'top' ? 1 : 0));
  if (line) await jumpToLine(line);
  return line > 0;
}
