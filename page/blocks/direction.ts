const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;
const LETTER = /\p{L}/gu;

/** A sentence in Arabic often begins with a Latin term, so its first letter alone would mislead. */
function directionOf(text: string): 'rtl' | 'ltr' | null {
  const letters = text.match(LETTER);
  if (!letters) return null;
  const share = (text.match(RIGHT_TO_LEFT)?.length ?? 0) / letters.length;
  return share > (letters[0].match(RIGHT_TO_LEFT) ? 0.1 : 0.5) ? 'rtl' : 'ltr';
}

/** Gives each block its own direction. A list or a table has one for all its items. */
export function setDirections(root: DocumentFragment): void {
  if (root.textContent.search(RIGHT_TO_LEFT) < 0) return;
  const blocks = 'p, h1, h2, h3, h4, h5, h6, ul, ol, dl, blockquote, details, .table, .alert';
  for (const block of root.querySelectorAll(`:is(${blocks}):not([dir], li > *, .alert-title)`)) {
    const direction = directionOf(block.textContent);
    if (direction) block.setAttribute('dir', direction);
  }
}
