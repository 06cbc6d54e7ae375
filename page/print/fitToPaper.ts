// What scrolls on a screen has to fit on paper. Everything here works on a laid-out block.
import { fitTable } from './fitTable';

/** Box-drawing characters, ruled lines, arrows, or columns lined up with spaces. */
const DRAWING = /[\u2500-\u259f]|[-=_]{3}[+>|]|[+<|][-=_]{3}|\S {3,}\S/;
/** Wrapping ruins a drawing, so it may shrink much further than code before it is wrapped. */
const SMALLEST_DRAWING = 0.25;
const SMALLEST_CODE = 0.85;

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

function fitCode(pre: HTMLPreElement): void {
  pre.classList.add('unwrapped');
  const tooWide = [...pre.children].filter(overflows);
  const share = tooWide.reduce((least, line) => Math.min(least, shareThatFits(line)), 1);
  const isDrawing = tooWide.some((line) => DRAWING.test(line.textContent));
  if (share < 1 && share >= (isDrawing ? SMALLEST_DRAWING : SMALLEST_CODE)) shrink(pre, share);
  else pre.classList.remove('unwrapped');
}

function fitFormula(formula: HTMLElement): void {
  const line = formula.parentElement?.closest('p, li, td, th, div');
  if (line && formula.offsetWidth > line.clientWidth) formula.classList.add('display');
  if (overflows(formula)) shrink(formula, shareThatFits(formula));
}

/** A tall diagram shares its page with the headings that are kept with it. */
function leaveRoomAbove(figure: HTMLElement, group: Element): void {
  const height = figure.getBoundingClientRect().top - group.getBoundingClientRect().top;
  figure.style.setProperty('--lead-in', `${Math.ceil(height)}px`);
}

export function fitToPaper(block: Element): void {
  // Inner tables first, since they decide how wide the outer ones are.
  const frames = [block, ...block.querySelectorAll('.table')].filter((frame) =>
    frame.matches('.table'),
  );
  frames.reverse().forEach(fitTable);
  block.querySelectorAll('pre').forEach(fitCode);
  block.querySelectorAll<HTMLElement>('.maths.typeset').forEach(fitFormula);
  const figure = block.querySelector<HTMLElement>(':scope.together > .diagram');
  if (figure) leaveRoomAbove(figure, block);
}
