// What is added to a slot after it is drawn, and never before a document's first screen is painted.
import { enrich } from '../blocks/drawSlice';
import { watchFigures } from './lazyFigures';
import { whenPainted } from './opening';
import type { Slot } from './Slot';
import { onSlot } from './slots';

/** `afterwards` hears of each slot whose elements are final. */
export function startFinishing(afterwards: (slot: Slot) => void): void {
  onSlot('drawn', async (slot) => {
    await whenPainted();
    if (!slot.element.isConnected) return;
    watchFigures();
    await enrich(slot.element);
    afterwards(slot);
  });
}
