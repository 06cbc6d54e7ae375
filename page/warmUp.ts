import { DocumentIndex } from './slicing/DocumentIndex';
import { addNewSlots, drawSlot, index, slots, startAfresh } from './view/slots';
import { goToLine } from './view/view';
import { WARM_UP_TEXTS } from './warmUpTexts';

/** Pays for compiling the parser and decoding the fonts while the app is still reading the file. */
export function warmUp(): void {
  // A hidden page lays nothing out, and so would ask for no font.
  for (const font of ['1em Inter', 'bold 1em Inter', '1em "JetBrains Mono"']) {
    void document.fonts.load(font, 'a');
  }
  for (const text of WARM_UP_TEXTS) {
    startAfresh(DocumentIndex.of(text));
    while (index.grow());
    addNewSlots();
    for (const slot of slots) drawSlot(slot);
  }
  goToLine(1);
  startAfresh(DocumentIndex.of(''));
}
