// Authors pick colours for one theme, and Mermaid has fixed ones of its own. This looks at what
// really lies behind each label and line, and re-inks those that would be lost against it.
import { schemes } from '@/theme/tokens';

import { opacityOf } from './offstage';
import { contrast, isColor, paint, type Coat } from './paint';

const TEXT_CONTRAST = 4.5;
const LINE_CONTRAST = 2;
/** Below this size a shape is an arrowhead or a dot. A rectangle is a swatch or a bar. */
const MARK_SIZE = 16;

const TEXT_INKS = [schemes.light.ink, schemes.dark.ink, '#000000', '#ffffff'];

interface Ground extends Coat {
  shape: SVGGeometryElement;
  box: DOMRect;
}

function covers({ shape, box }: Ground, point: DOMPoint): boolean {
  if (point.x < box.left || point.x > box.right) return false;
  if (point.y < box.top || point.y > box.bottom) return false;
  const local = shape.ownerSVGElement?.createSVGPoint();
  if (!local) return false;
  // Older WebViews take only an SVGPoint here.
  Object.assign(local, { x: point.x, y: point.y });
  return shape.isPointInFill(local.matrixTransform(shape.getScreenCTM()?.inverse()));
}

const encloses = (outer: DOMRect, inner: DOMRect): boolean =>
  outer.left <= inner.left &&
  outer.right >= inner.right &&
  outer.top <= inner.top &&
  outer.bottom >= inner.bottom;

const hasOwnText = (element: Element): boolean =>
  [...element.childNodes].some((child) => child instanceof Text && child.data.trim());

/** `svg` must be laid out. */
export function keepReadable(svg: SVGSVGElement, paper: string): void {
  const grounds: Ground[] = [];
  // Applied at the end, since a change between two measurements lays the drawing out again.
  const changes: [Element, string, string][] = [];

  const behind = (box: DOMRect, among: Ground[]): string => {
    const middle = new DOMPoint(box.x + box.width / 2, box.y + box.height / 2);
    return paint(paper, ...among.filter((ground) => covers(ground, middle)));
  };

  function checkLabel(label: Element, { fill, fillOpacity }: CSSStyleDeclaration): void {
    const ground = behind(label.getBoundingClientRect(), grounds);
    const opacity = Number(fillOpacity) * opacityOf(label);
    const reads = (color: string): boolean =>
      contrast(paint(ground, { color, opacity }), ground) >= TEXT_CONTRAST;
    const ink = isColor(fill) && !reads(fill) && TEXT_INKS.find(reads);
    // Even an unchanged fill is pinned, or a span would inherit the new ink of its line.
    changes.push([label, 'fill', ink || fill]);
  }

  function checkLine(line: Element, box: DOMRect, property: string, value: string): void {
    if (!isColor(value)) return;
    const color = paint(value);
    // A see-through line is faint on purpose.
    if (color.length > '#rrggbb'.length) return;
    const ground = behind(
      box,
      grounds.filter((other) => encloses(other.box, box)),
    );
    if (contrast(color, ground) >= LINE_CONTRAST) return;
    // Lightened or darkened rather than replaced, because its hue may mean something.
    const towards = contrast('#000000', ground) > contrast('#ffffff', ground) ? 'black' : 'white';
    changes.push([line, property, paint(color, { color: towards, opacity: 0.55 })]);
  }

  for (const element of svg.querySelectorAll('*')) {
    const style = getComputedStyle(element);
    if (element instanceof SVGTextContentElement && hasOwnText(element)) checkLabel(element, style);
    if (!(element instanceof SVGGeometryElement)) continue;

    const box = element.getBoundingClientRect();
    const isFilled = isColor(style.fill) && !(element instanceof SVGLineElement);
    const isMark =
      Math.max(box.width, box.height) < MARK_SIZE && !(element instanceof SVGRectElement);
    if (isFilled && !isMark) {
      const opacity = Number(style.fillOpacity) * opacityOf(element);
      grounds.push({ shape: element, box, color: style.fill, opacity });
    } else {
      checkLine(element, box, 'stroke', style.stroke);
      // A hollow mark must stay hollow: in ER and class diagrams, filling it changes its meaning.
      const isSolid = isFilled && [style.fill, 'none'].includes(style.stroke);
      if (isSolid) checkLine(element, box, 'fill', style.fill);
    }
  }
  for (const [element, property, value] of changes) element.setAttribute(property, value);
}
