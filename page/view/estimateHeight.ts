import type { Slice } from '../slicing/slice';

/** A guess at a slice's height on a phone, in ems. It only has to keep the scroll bar honest. */
export function estimateHeight({ source, lineCount, piece, kind }: Slice): number {
  const characters = Math.min(source.length, 20_000);
  if (kind === 'plain') return characters / 25;
  if (piece?.of === 'code') return lineCount;
  if (piece?.of === 'table') return lineCount * 2.4;
  return lineCount * 0.8 + characters / 45;
}
