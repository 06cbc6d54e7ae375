import { figuresIn } from '../blocks/figures';

const keys = new WeakMap<Element, string>();

const withLines = (block: Element): HTMLElement[] => [
  block as HTMLElement,
  ...block.querySelectorAll<HTMLElement>('[data-line]'),
];

/** Notes what freshly drawn blocks look like, before colour, maths and diagrams change them. */
export function rememberBlocks(drawn: DocumentFragment): void {
  for (const block of drawn.children) {
    keys.set(block, block.outerHTML.replace(/ data-line="\d+"(?=[^<>]*>)/g, ''));
  }
}

/** For a block that no longer shows the text it was drawn from. */
export function forgetBlock(block: Element): void {
  keys.delete(block);
}

/** The blocks of slices that an edit replaced. Those it did not touch go back, just as they were. */
export class BlockCache {
  private readonly blocks = new Map<string | undefined, Element[]>();
  private readonly figures: HTMLElement[];
  private readonly details: HTMLDetailsElement[];

  constructor(holders: Element[]) {
    this.figures = holders.flatMap(figuresIn);
    this.details = holders.flatMap((holder) => [...holder.querySelectorAll('details')]);
    for (const block of holders.flatMap((holder) => [...holder.children])) {
      const alike = this.blocks.get(keys.get(block));
      if (alike) alike.push(block);
      else this.blocks.set(keys.get(block), [block]);
    }
  }

  /** Returns the existing element that equals `block`, with its line numbers updated, or `block`. */
  reuseBlock(block: ChildNode): ChildNode {
    if (!(block instanceof Element)) return block;
    const existingBlock = this.blocks.get(keys.get(block))?.shift();
    if (!existingBlock) return block;
    const lines = withLines(block).map(({ dataset }) => dataset.line);
    withLines(existingBlock).forEach(({ dataset }, index) => {
      if (lines[index]) dataset.line = lines[index];
    });
    return existingBlock;
  }

  /** Copies the state of `details` and diagrams to their replacements in `container`. */
  restoreState(container: Element): void {
    for (const details of container.querySelectorAll('details')) {
      if (this.details.shift()?.open) details.open = true;
    }

    // A diagram that is being edited keeps its last picture until the next one is ready.
    const figures = figuresIn(container);
    const earlier = this.figures.splice(0, figures.length);
    figures.forEach((figure, index) => {
      const last = earlier[index];
      if (!last || figure.hasChildNodes() || figures.includes(last)) return;
      figure.append(...last.cloneNode(true).childNodes);
      figure.className = last.className;
    });
  }
}
