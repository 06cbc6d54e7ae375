// What scrolls on a screen has to fit on paper. Everything here works on laid-out blocks.
import { fitTable } from './fitTable';

/** Box-drawing characters, ruled lines, arrows, or columns lined up with spaces. */
const DRAWING = /[\u2500-\u259f]|[-=_]{3}[+>|]|[+<|][-=_]{3}|\S {3,}\S/;
/** Wrapping ruins a drawing, so it may shrink much further than code before it is wrapped. */
const SMALLEST_DRAWING = 0.25;
const SMALLEST_CODE = 0.85;
const DEEPEST_INDENT = 24;

const MAY_NOT_FIT = '.table, .code, .maths, .diagram';

export const mayNotFit = (block: Element): boolean =>
  block.matches(MAY_NOT_FIT) || block.querySelector(MAY_NOT_FIT) !== null;

/** A little under what fits, as the printer may round the widths of letters differently. */
const shareThatFits = (box: Element): number => (box.clientWidth / box.scrollWidth) * 0.99;

const overflows = (box: Element): boolean => box.scrollWidth > box.clientWidth;

function shrink(box: HTMLElement, share: number): void {
  box.classList.add('shrunk');
  box.style.setProperty('--shrink', share.toFixed(3));
}

/** The rest of a wrapped line stands further in than its start, so it is not read as a new one. */
function hang(line: HTMLElement): void {
  const indent = line.textContent.replaceAll('\t', '    ').search(/\S|$/);
  line.style.setProperty('--hang', `${Math.min(indent, DEEPEST_INDENT) + 4}ch`);
}

/** All are measured before any is changed, so that they are laid out once. */
function fitCode(blocks: HTMLPreElement[]): void {
  const measured = blocks.map((pre) => {
    const tooWide = [...pre.querySelectorAll<HTMLElement>('.line')].filter(overflows);
    const share = tooWide.reduce((least, line) => Math.min(least, shareThatFits(line)), 1);
    return { pre, tooWide, share };
  });
  for (const { pre, tooWide, share } of measured) {
    const isDrawing = tooWide.some((line) => DRAWING.test(line.textContent));
    if (share < 1 && share >= (isDrawing ? SMALLEST_DRAWING : SMALLEST_CODE)) shrink(pre, share);
    else tooWide.forEach(hang);
  }
}

function fitFormula(formula: HTMLElement): void {
  const line = formula.parentElement?.closest('p, li, td, th, div');
  if (line && formula.offsetWidth > line.clientWidth) formula.classList.add('display');
  if (overflows(formula)) shrink(formula, shareThatFits(formula));
}

/** A tall diagram shares its page with the headings that are kept with it. */
function leaveRoomAbove(figure: HTMLElement): void {
  const height = figure.offsetTop - (figure.parentElement?.offsetTop ?? 0);
  figure.style.setProperty('--lead-in', `${height}px`);
}

export function fitToPaper(sheet: Element): void {
  fitCode([...sheet.querySelectorAll('pre')]);
  // Inner tables first, since they decide how wide the outer ones are.
  [...sheet.querySelectorAll('.table')].reverse().forEach(fitTable);
  sheet.querySelectorAll<HTMLElement>('.maths.typeset').forEach(fitFormula);
  sheet.querySelectorAll<HTMLElement>('.together > .diagram').forEach(leaveRoomAbove);
}
