import { create, takePlaceOf } from '../dom';

/** In characters. A brief cell never wraps. */
const BRIEF = 14;
const WORDY = 30;

const lengthOf = (cell: Element): number => cell.textContent.trim().length;

/** The more a column has to say, the wider it stays, so none is squeezed to a word a line. */
function sizeColumns(table: HTMLTableElement): void {
  const columns: Element[][] = [];
  for (const row of table.rows) {
    [...row.cells].forEach((cell, position) => (columns[position] ??= []).push(cell));
  }
  for (const cells of columns) {
    const average = cells.reduce((sum, cell) => sum + lengthOf(cell), 0) / cells.length;
    // Two columns fit a phone as long as only one of them is wide.
    const isWordy = average > WORDY && (columns.length > 2 || cells === columns.at(-1));
    const whenLong = isWordy ? 'wordy' : 'medium';
    for (const cell of cells) cell.className = lengthOf(cell) <= BRIEF ? 'brief' : whenLong;
  }
}

function fixColumns(table: HTMLTableElement, columns: number[]): void {
  const group = create('colgroup', '');
  for (const width of columns) group.appendChild(create('col', '')).style.width = `${width}em`;
  table.prepend(group);
  table.className = 'fixed';
}

/** Puts a table in a frame that scrolls sideways. A piece of a split table has set `columns`. */
export function frameTable(table: HTMLTableElement, columns?: number[]): void {
  if (columns) fixColumns(table, columns);
  else sizeColumns(table);

  const frame = create('div', 'table');
  frame.tabIndex = 0;
  takePlaceOf(table, frame);
  frame.append(table);
}
