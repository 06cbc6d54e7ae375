// The frame around a Mermaid diagram, which is empty until the diagram is drawn.
import type { Scheme } from '@/theme/tokens';

import { drawDiagram } from '../diagram/drawDiagram';
import { create, iconButton, takePlaceOf } from '../dom';
import { frameCode } from './code';

export function frameFigure(pre: HTMLPreElement): void {
  const figure = create('figure', 'diagram');
  figure.dir = 'ltr';
  figure.dataset.source = pre.textContent;
  takePlaceOf(pre, figure);
}

export function figuresIn(root: ParentNode): HTMLElement[] {
  return [...root.querySelectorAll<HTMLElement>('figure.diagram')];
}

/** Resolves false when the diagram is invalid. The figure then shows its code and says so. */
export async function drawFigure(figure: HTMLElement, scheme: Scheme): Promise<boolean> {
  const { source = '' } = figure.dataset;
  const svg = await drawDiagram(source, scheme).catch(() => null);
  figure.classList.toggle('broken', !svg);
  if (svg) {
    figure.replaceChildren(svg, iconButton('expand', 'Open diagram'));
  } else {
    const pre = create('pre', '', create('code', '', source));
    figure.replaceChildren(pre);
    frameCode(pre, create('span', 'diagram-note', "Diagram couldn't be drawn."));
  }
  return Boolean(svg);
}
