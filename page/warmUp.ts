import { DocumentIndex } from './slicing/DocumentIndex';
import { addNewSlots, drawSlot, index, slots, startAfresh } from './view/slots';
import { goToLine } from './view/view';
import { WARM_UP_TEXTS } from './warmUpTexts';

/** Pays for compiling the parser and decoding the fonts while the app is still reading the file. */
export function warmUp(): void {
  for (const text of WARM_UP_TEXTS) {
    startAfresh(DocumentIndex.of(text));
    while (index.grow());
    addNewSlots();
    for (const slot of slots) drawSlot(slot);
  }
  goToLine(1);
  startAfresh(DocumentIndex.of(''));
}
