// Draws diagrams as they come near the screen, one at a time, and again when the theme changes.
import type { Scheme } from '@/theme/tokens';

import { post } from '../app';
import { currentScheme } from '../appearance';
import { drawFigure, figuresIn } from '../blocks/figures';
import { afterPaint } from '../schedule';
import { slotOf } from './slots';
import { article, boundsOf, viewTop } from './viewport';

const drawnIn = new WeakMap<Element, Scheme>();
const near = new Set<HTMLElement>();
let isDrawing = false;

function nearestUndrawn(): HTMLElement | undefined {
  const distance = (figure: Element): number => Math.abs(boundsOf(figure).top - viewTop());
  return [...near]
    .filter((figure) => figure.isConnected && drawnIn.get(figure) !== currentScheme())
    .sort((one, other) => distance(one) - distance(other))[0];
}

async function drawNearFigures(): Promise<void> {
  if (isDrawing) return;
  isDrawing = true;
  for (let figure = nearestUndrawn(); figure; figure = nearestUndrawn()) {
    const isNew = !drawnIn.has(figure);
    const id = `line-${slotOf(figure)?.lineOf(figure)}`;
    drawnIn.set(figure, currentScheme());
    const isValid = await drawFigure(figure, currentScheme());
    if (isNew && !isValid) post({ type: 'diagramError', id });
    await afterPaint();
  }
  isDrawing = false;
}

const nearness = new IntersectionObserver(
  (entries) => {
    for (const { target, isIntersecting } of entries) {
      if (isIntersecting) near.add(target as HTMLElement);
      else near.delete(target as HTMLElement);
    }
    void drawNearFigures();
  },
  { root: document, rootMargin: '150% 0px' },
);

/** Call it when the page has new figures, or a new theme. */
export function watchFigures(): void {
  nearness.disconnect();
  near.clear();
  for (const figure of figuresIn(article)) {
    nearness.observe(figure);
    // One that is being edited shows an older picture, and need not wait a frame to be noticed.
    if (figure.hasChildNodes() && !drawnIn.has(figure)) near.add(figure);
  }
  void drawNearFigures();
}
