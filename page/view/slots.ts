// The slots on the page, one for each slice of the document that is shown.
import { DocumentIndex, type PlacedSlice } from '../slicing/DocumentIndex';
import { Slot } from './Slot';
import { BlockCache } from './BlockCache';
import { article, boundsOf } from './viewport';

type SlotListener = (slot: Slot) => void;

/** An edit redraws at most this many slots at once. The rest wait until they are near. */
const MOST_REDRAWN = 12;

export let index = DocumentIndex.of('');
export let slots: Slot[] = [];

const listeners = { drawn: [] as SlotListener[], leaving: [] as SlotListener[] };

export function onSlot(event: keyof typeof listeners, listener: SlotListener): void {
  listeners[event].push(listener);
}

function announce(event: keyof typeof listeners, slot: Slot): void {
  for (const listener of listeners[event]) listener(slot);
}

export const drawnSlots = (): Slot[] => slots.filter(({ isDrawn }) => isDrawn);

export function drawSlot(slot: Slot, blockCache?: BlockCache): void {
  if (slot.draw(index, blockCache)) announce('drawn', slot);
}

export function emptySlot(slot: Slot): void {
  announce('leaving', slot);
  slot.empty();
}

export const slotOfLine = (line: number): Slot | undefined => slots[index.positionOfLine(line)];

export function slotOf(node: Node): Slot | undefined {
  return drawnSlots().find(({ element }) => element.contains(node));
}

/** Which slot is at a height on the page. */
export function positionAt(y: number): number {
  let low = 0;
  for (let high = slots.length - 1; low < high;) {
    const middle = (low + high) >> 1;
    if (boundsOf((slots[middle] as Slot).element).bottom > y) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Gives a slot to each slice that the index has gained. */
export function addNewSlots(): void {
  for (const slice of index.slices.slice(slots.length)) {
    const slot = new Slot(slice);
    slots.push(slot);
    article.append(slot.element);
  }
}

export function startAfresh(next: DocumentIndex): void {
  for (const slot of drawnSlots()) announce('leaving', slot);
  index = next;
  slots = [];
  article.replaceChildren();
}

function holds(slot: Slot | undefined, slice: PlacedSlice | undefined): boolean {
  const held = slot?.slice;
  if (!held || !slice || held.kind !== slice.kind || held.source !== slice.source) return false;
  return held.piece === slice.piece || JSON.stringify(held.piece) === JSON.stringify(slice.piece);
}

/** Changes to a new version of the same document, touching only the slots between the edits. */
export function changeTo(next: DocumentIndex, nearLine: number): void {
  const { slices } = next;
  let head = 0;
  while (holds(slots[head], slices[head])) head += 1;
  const most = Math.min(slots.length, slices.length) - head;
  let tail = 0;
  while (tail < most && holds(slots.at(-1 - tail), slices.at(-1 - tail))) tail += 1;

  // An edit within one slice keeps that slot, so its unchanged blocks need no new layout.
  const isSingleSliceEdit = slots.length === slices.length && head + tail === slots.length - 1;
  const editedSlot = isSingleSliceEdit ? slots[head] : undefined;
  if (editedSlot) head += 1;

  const removed = slots.slice(head, slots.length - tail);
  const added = slices.slice(head, slices.length - tail).map((slice) => new Slot(slice));
  const following = slots.slice(slots.length - tail);
  index = next;
  slots = [...slots.slice(0, head), ...added, ...following];
  slots.forEach((slot, position) => (slot.slice = slices[position] ?? slot.slice));
  if (editedSlot?.isDrawn) drawSlot(editedSlot);

  const replaced = removed.filter(({ isDrawn }) => isDrawn);
  for (const slot of replaced) announce('leaving', slot);
  for (const { element } of removed) element.remove();
  for (const { element } of added) article.insertBefore(element, following[0]?.element ?? null);
  if (replaced.length === 0) return;

  const blockCache = new BlockCache(replaced.map(({ element }) => element));
  const count = Math.min(replaced.length + 1, MOST_REDRAWN);
  const centred = next.positionOfLine(nearLine) - head - (count >> 1);
  const first = Math.max(0, Math.min(centred, added.length - count));
  for (const slot of added.slice(first, first + count)) drawSlot(slot, blockCache);
}
