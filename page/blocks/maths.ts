import { loadBundle } from '../bundles/loadBundle';
import { create, takePlaceOf } from '../dom';

let styles: HTMLStyleElement | undefined;

/** Turns a `math` fence into a formula like any other. */
export function frameFormula(pre: HTMLPreElement): void {
  takePlaceOf(pre, create('span', 'maths display', pre.textContent));
}

/** A formula that KaTeX cannot read stays as its TeX. */
export async function typesetMaths(root: ParentNode): Promise<void> {
  const waiting = '.maths:not(.typeset, .unreadable)';
  if (!root.querySelector(waiting)) return;
  const { typeset, css } = await loadBundle('maths');
  styles ??= document.head.appendChild(create('style', '', css));

  for (const formula of root.querySelectorAll(waiting)) {
    try {
      formula.innerHTML = typeset(formula.textContent, formula.classList.contains('display'));
      // Screen readers have the MathML, and some would read this copy of the TeX out as well.
      formula.querySelector('annotation')?.remove();
      formula.classList.add('typeset');
    } catch {
      formula.classList.add('unreadable');
    }
  }
}
