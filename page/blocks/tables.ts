import { create, takePlaceOf } from '../dom';

/** The more a cell has to say, the wider it stays, so no column is squeezed to a word a line. */
function widthClass(cell: Element): string {
  const { length } = cell.textContent.trim();
  if (length <= 14) return 'brief';
  return length <= 40 ? 'medium' : 'wordy';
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
  else for (const cell of table.querySelectorAll('th, td')) cell.className = widthClass(cell);

  const frame = create('div', 'table');
  frame.tabIndex = 0;
  takePlaceOf(table, frame);
  frame.append(table);
}
