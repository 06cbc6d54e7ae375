import type { DocumentIndex, PlacedSlice } from '../slicing/DocumentIndex';
import { renderSlice } from '../slicing/renderSlice';
import type { Piece } from '../slicing/slice';
import { colourCode, frameCode, languageOf } from './code';
import { setDirections } from './direction';
import { showEmoji } from './emoji';
import { frameFigure } from './figures';
import { frameImages } from './images';
import { makeRoomForNumbers } from './lists';
import { frameFormula, typesetMaths } from './maths';
import { sanitize } from './sanitize';
import { frameTable } from './tables';
import { labelTasks } from './tasks';

function frameFence(pre: HTMLPreElement, piece?: Piece): void {
  const language = piece?.of === 'code' ? '' : languageOf(pre);
  if (language === 'mermaid') frameFigure(pre);
  else if (language === 'math') frameFormula(pre);
  else frameCode(pre);
}

/** Lets the styles join a piece to its neighbours. */
function markSeams(root: DocumentFragment, { isFirst, isLast }: Piece): void {
  root.firstElementChild?.classList.toggle('continued', !isFirst);
  root.lastElementChild?.classList.toggle('continues', !isLast);
}

/** A slice as sanitised elements, outside the page. Its diagrams are left as empty figures. */
export function drawSlice(
  slice: PlacedSlice,
  index: DocumentIndex,
  html = renderSlice(slice, index),
): DocumentFragment {
  const root = sanitize(html);
  // First, since framing a block adopts it into the page, where its images would start to load.
  frameImages(root);
  for (const pre of root.querySelectorAll('pre')) frameFence(pre, slice.piece);
  for (const table of root.querySelectorAll('table')) frameTable(table, slice.piece?.columns);
  labelTasks(root);
  makeRoomForNumbers(root);
  // A link whose address was unsafe is still a link, and the app says that it cannot be opened.
  for (const link of root.querySelectorAll('a:not([href], [id], [name])')) {
    link.setAttribute('href', 'about:blank');
  }
  setDirections(root);
  if (slice.piece) markSeams(root, slice.piece);
  return root;
}

/** Adds what needs a bundle, diagrams aside. It loads only the bundles that `root` needs. */
export async function enrich(root: ParentNode): Promise<void> {
  await Promise.all([colourCode(root), typesetMaths(root), showEmoji(root)]);
}
