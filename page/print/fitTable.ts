/** In pixels. Android's WebView draws nothing smaller, and nobody could read it on paper. */
const SMALLEST_TEXT = 8;
/** An address or a hash, which may be broken anywhere. */
const LONG_WORD = /\S{32}/;

const overflowOf = (table: HTMLTableElement, frame: Element): number =>
  table.offsetWidth / frame.clientWidth;

function tighten(table: HTMLTableElement, frame: Element): void {
  table.classList.add('tight');
  for (const cell of table.querySelectorAll('th, td')) {
    if (LONG_WORD.test(cell.textContent)) cell.classList.add('long-word');
  }
  // Somewhat smaller than would just fit, or every column would hold one word a line.
  const size = (parseFloat(getComputedStyle(table).fontSize) / overflowOf(table, frame)) * 0.9;
  table.style.fontSize = `${Math.max(size, SMALLEST_TEXT)}px`;
}

/** Runs of columns that each fit. The first names the rows, so it is repeated unless it is wide. */
function bandsOf(widths: number[], room: number): number[][] {
  const repeated = (widths[0] ?? 0) < room / 3 ? [0] : [];
  const bands: number[][] = [];
  widths.forEach((width, column) => {
    const band = bands.at(-1);
    const used = band?.reduce((sum, member) => sum + (widths[member] ?? 0), 0) ?? 0;
    if (band && used + width <= room) band.push(column);
    else bands.push(band ? [...repeated, column] : [column]);
  });
  return bands;
}

function splitByColumns(table: HTMLTableElement, frame: Element): void {
  const widths = [...(table.rows[0]?.cells ?? [])].map((cell) => cell.offsetWidth + 1);
  const parts = bandsOf(widths, frame.clientWidth).map((band) => {
    const part = frame.cloneNode(true) as Element;
    for (const row of part.querySelectorAll('tr')) {
      row.replaceChildren(...[...row.cells].filter((_, column) => band.includes(column)));
    }
    return part;
  });
  frame.className = '';
  frame.replaceChildren(...parts);
}

/** A wide table is set tighter and smaller. One that is still too wide continues below itself. */
export function fitTable(frame: Element): void {
  const table = frame.querySelector('table');
  if (!table || overflowOf(table, frame) <= 1) return;
  tighten(table, frame);
  if (overflowOf(table, frame) <= 1) return;
  if (table.querySelector('[colspan], [rowspan], table')) table.classList.add('squeezed');
  else splitByColumns(table, frame);
}
