import { drawSlice } from '../blocks/drawSlice';
import { create, reconcileChildren } from '../dom';
import type { DocumentIndex, PlacedSlice } from '../slicing/DocumentIndex';
import { renderSlice } from '../slicing/renderSlice';
import { estimateHeight } from './estimateHeight';
import { forgetBlock, rememberBlocks, BlockCache } from './BlockCache';
import { boundsOf } from './viewport';

/** A place where both the source line and the height on the page are known. */
export interface Mark {
  line: number;
  top: number;
  element: Element;
}

/** A slice's place on the page: its elements, or while it is far away an empty box of its height. */
export class Slot {
  readonly element = create('div', 'slice');
  private html: string | null = null;
  private unfolded: boolean[] = [];

  constructor(public slice: PlacedSlice) {
    this.element.style.height = `${estimateHeight(slice)}em`;
  }

  get isDrawn(): boolean {
    return this.html !== null;
  }

  /** False when it is drawn already, and would come out the same. */
  draw(index: DocumentIndex, blockCache = new BlockCache([this.element])): boolean {
    const html = renderSlice(this.slice, index);
    if (html === this.html) return false;
    this.html = html;

    const drawn = drawSlice(this.slice, index, html);
    rememberBlocks(drawn);
    const blocks = [...drawn.childNodes].map((block) => blockCache.reuseBlock(block));
    reconcileChildren(this.element, blocks);
    blockCache.restoreState(this.element);
    this.element.style.height = '';
    for (const details of this.details()) details.open = this.unfolded.shift() ?? details.open;
    return true;
  }

  /** Brings the elements up to date with a tick in the slice's text, without drawing them again. */
  showTick(line: number, checked: boolean, index: DocumentIndex): void {
    const box = this.element.querySelector<HTMLInputElement>(
      `input[data-line="${line - this.slice.line}"]`,
    );
    if (!box) return;
    box.checked = box.defaultChecked = checked;
    forgetBlock(box.closest('.slice > *') ?? box);
    this.html = renderSlice(this.slice, index);
  }

  empty(): void {
    this.unfolded = this.details().map(({ open }) => open);
    this.setHeight(this.element.getBoundingClientRect().height);
    this.element.replaceChildren();
    this.html = null;
  }

  setHeight(pixels: number): void {
    this.element.style.height = `${pixels}px`;
  }

  lineOf(element: Element): number {
    const line = element.closest<HTMLElement>('[data-line]')?.dataset.line;
    return this.slice.line + Number(line ?? 0);
  }

  /** From its top to its bottom, with one for each block that can be seen. */
  marks(): Mark[] {
    const { element, slice } = this;
    const { top, bottom } = boundsOf(element);
    const blocks = [...element.querySelectorAll('[data-line]:not(input, details:not([open]) *)')];
    return [
      { line: slice.line, top, element },
      ...blocks.map((block) => ({
        line: this.lineOf(block),
        top: boundsOf(block).top,
        element: block,
      })),
      { line: slice.line + slice.lineCount, top: bottom, element },
    ];
  }

  private details(): HTMLDetailsElement[] {
    return [...this.element.querySelectorAll('details')];
  }
}
