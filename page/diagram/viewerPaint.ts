// How one element of a laid-out drawing is placed and painted, as attributes for the viewer.
import { opacityOf } from './offstage';
import { isColor, paint } from './paint';

/** An attribute whose value is neither a string nor a number is left out. */
export type Attributes = Record<string, string | number | false | null | undefined>;

const rounded = (value: number): number => Number(value.toFixed(4));

export function create(
  name: string,
  attributes: Attributes,
  children: (Node | string)[] = [],
): Element {
  const element = document.createElementNS('http://www.w3.org/2000/svg', name);
  for (const [key, value] of Object.entries(attributes)) {
    if (typeof value === 'string') element.setAttribute(key, value);
    if (typeof value === 'number') element.setAttribute(key, String(rounded(value)));
  }
  for (const child of children) element.append(child);
  return element;
}

function outermostSvg(element: SVGElement): SVGSVGElement {
  return element.ownerSVGElement
    ? outermostSvg(element.ownerSVGElement)
    : (element as SVGSVGElement);
}

const toScreen = (element: SVGGraphicsElement): DOMMatrix =>
  DOMMatrix.fromMatrix(element.getScreenCTM() ?? {});

/** From the element's own coordinates to the drawing's, whose top left corner is 0 0. */
export function transformOf(element: SVGGraphicsElement): Attributes {
  const svg = outermostSvg(element);
  const corner = svg.viewBox.baseVal;
  const fromScreen = toScreen(svg).translate(corner.x, corner.y).inverse();
  const { a, b, c, d, e, f } = fromScreen.multiply(toScreen(element));
  const matrix = [a, b, c, d, e, f].map(rounded).join(' ');
  return { transform: matrix !== '1 0 0 1 0 0' && `matrix(${matrix})` };
}

function coat(element: Element, property: 'fill' | 'stroke'): Attributes {
  const style = getComputedStyle(element);
  const value = style[property];
  // An `opacity` would cost Android a screen-sized bitmap for each element that has one.
  const opacity = Number(style[`${property}Opacity`]) * opacityOf(element);
  return {
    [property]: isColor(value) ? paint(value) : value.replace(/^url\(.*(#[\w-]+).*/, 'url($1)'),
    [`${property}-opacity`]: opacity < 1 && opacity,
  };
}

export function fillOf(element: Element): Attributes {
  const { fillRule } = getComputedStyle(element);
  return { ...coat(element, 'fill'), 'fill-rule': fillRule !== 'nonzero' && fillRule };
}

export function strokeOf(element: Element): Attributes {
  const style = getComputedStyle(element);
  const width = parseFloat(style.strokeWidth);
  if (style.stroke === 'none' || !width) return {};
  const dashes = style.strokeDasharray.split(',').map((dash) => parseFloat(dash) || 0);
  return {
    ...coat(element, 'stroke'),
    'stroke-width': width,
    'stroke-linecap': style.strokeLinecap !== 'butt' && style.strokeLinecap,
    'stroke-linejoin': style.strokeLinejoin !== 'miter' && style.strokeLinejoin,
    'stroke-dasharray': dashes.some(Boolean) && dashes.join(' '),
    'stroke-dashoffset': parseFloat(style.strokeDashoffset) || null,
  };
}
