import { fitToPaper } from './fitToPaper';
import { paperHtml } from './paper';

/** An unseen sheet of the paper, on which blocks are measured as the printer will lay them out. */
export interface Proof {
  /** Borrows the blocks from where they are, fits them, and puts them back. */
  fit(blocks: Element[]): Promise<void>;
  close(): void;
}

export function openProof(): Proof {
  // A frame, because sizes are in rems, and the page's rem follows the phone's text size.
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  const paper = document.body.appendChild(frame).contentDocument;
  // Unlike `srcdoc`, this is no navigation, which the app would refuse.
  paper?.write(paperHtml('', '', false));
  paper?.close();
  const sheet = paper?.querySelector('.slice');
  if (!paper || !sheet) throw new Error('The page cannot open a frame.');
  sheet.classList.add('proof');

  return {
    async fit(blocks) {
      const borrowed = blocks.map((block) => ({ block, place: new Text() }));
      for (const { block, place } of borrowed) block.replaceWith(place);
      sheet.append(...blocks);
      // Laying them out is what asks for their fonts.
      sheet.getBoundingClientRect();
      if (paper.fonts.status === 'loading') await paper.fonts.ready;
      fitToPaper(sheet);
      for (const { block, place } of borrowed) place.replaceWith(block);
    },
    close: () => frame.remove(),
  };
}
