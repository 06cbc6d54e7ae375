import { loadBundle } from '../bundles/loadBundle';
import { create, takePlaceOf } from '../dom';

const WAITING = '.maths:not(.typeset, .unreadable)';

let styles: HTMLStyleElement | undefined;

const blockAround = (formula: Element): Element | null =>
  formula.closest('p, li, h1, h2, h3, h4, h5, h6');

/** Turns a `math` fence into a formula like any other. */
export function frameFormula(pre: HTMLPreElement): void {
  takePlaceOf(pre, create('span', 'maths display', pre.textContent));
}

function isTooWide(formula: HTMLElement): boolean {
  if (formula.classList.contains('display')) return formula.scrollWidth > formula.clientWidth;
  return formula.offsetWidth > (blockAround(formula)?.clientWidth ?? Infinity) + 1;
}

/** A formula that KaTeX cannot read stays as its TeX. */
export async function typesetMaths(root: ParentNode): Promise<void> {
  if (!root.querySelector(WAITING)) return;
  const { typeset, css } = await loadBundle('maths');
  styles ??= document.head.appendChild(create('style', '', css));

  const formulas = [...root.querySelectorAll<HTMLElement>(WAITING)];
  for (const formula of formulas) {
    try {
      formula.innerHTML = typeset(formula.textContent, formula.classList.contains('display'));
      // Screen readers have the MathML, and some would read this copy of the TeX out as well.
      formula.querySelector('annotation')?.remove();
      formula.classList.add('typeset');
      blockAround(formula)?.classList.add('has-maths');
    } catch {
      formula.classList.add('unreadable');
    }
  }
  for (const formula of formulas.filter(isTooWide)) {
    formula.classList.add('display');
    formula.tabIndex = 0;
  }
}
