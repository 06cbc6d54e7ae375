import { paperHtml } from './paper';

/** An unseen sheet of the paper, on which blocks are measured as the printer will lay them out. */
export interface Proof {
  lay(block: Element): Promise<void>;
  close(): void;
}

export function openProof(): Proof {
  // A frame, because sizes are in rems, and the page's rem follows the phone's text size.
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  const sheet = document.body.appendChild(frame).contentDocument;
  if (!sheet) throw new Error('The page cannot open a frame.');
  // Unlike `srcdoc`, this is no navigation, which the app would refuse.
  sheet.write(paperHtml('', '', false));
  sheet.close();

  return {
    async lay(block) {
      sheet.querySelector('.slice')?.replaceChildren(block);
      // Laying it out is what asks for its fonts.
      block.getBoundingClientRect();
      if (sheet.fonts.status === 'loading') await sheet.fonts.ready;
    },
    close: () => frame.remove(),
  };
}
