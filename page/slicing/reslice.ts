// After an edit, only the slices around the change are cut again.
import { beginsBlock, type Slice } from './slice';
import { sliceText } from './slicer';

/** The slices of `text`, given those of `oldText` as far as they are known. */
export function* reslice(text: string, oldText: string, oldSlices: Slice[]): Generator<Slice> {
  const starts = [0];
  for (const { source } of oldSlices) starts.push((starts.at(-1) ?? 0) + source.length);
  const startOf = (index: number): number => starts[index] ?? 0;
  const isIntact = (index: number, shift: number): boolean =>
    startOf(index) + shift >= 0 &&
    text.slice(startOf(index) + shift, startOf(index + 1) + shift) === oldSlices[index]?.source;
  const isFreshStart = (index: number): boolean => {
    const slice = oldSlices[index];
    return slice !== undefined && beginsBlock(slice);
  };

  let kept = 0;
  while (isIntact(kept, 0)) kept += 1;
  // Where the last intact slice ends depends on what follows it.
  do kept -= 1;
  while (kept > 0 && !isFreshStart(kept));
  kept = Math.max(kept, 0);
  yield* oldSlices.slice(0, kept);

  const shift = text.length - oldText.length;
  const tails = new Map<number, number>();
  if (startOf(oldSlices.length) === oldText.length) {
    for (let index = oldSlices.length - 1; index > 0 && isIntact(index, shift); index -= 1) {
      if (isFreshStart(index)) tails.set(startOf(index) + shift, index);
    }
  }

  let offset = startOf(kept);
  for (const slice of sliceText(text, offset)) {
    yield slice;
    offset += slice.source.length;
    if (tails.has(offset) && (slice.piece?.isLast ?? true)) {
      return yield* oldSlices.slice(tails.get(offset));
    }
  }
}
