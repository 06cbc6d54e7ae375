/** Makes one block again of a table or code that was cut into slices, so that it fits as one. */
export function joinPieces(content: Element): void {
  for (const piece of content.querySelectorAll(':scope > :is(.table, .code).continued')) {
    const holder = piece.matches('.table') ? 'tbody' : 'pre';
    const before = piece.previousElementSibling;
    const whole = before?.matches('.table, .code') && before.querySelector(holder);
    const more = piece.querySelector(holder);
    if (whole && more) {
      whole.append(...more.childNodes);
      piece.remove();
    }
  }
  for (const block of content.querySelectorAll(':scope > :is(.table, .code)')) {
    block.classList.remove('continued', 'continues');
    block.querySelector('table.fixed > colgroup')?.remove();
    block.querySelector('table.fixed')?.classList.remove('fixed');
  }
}
