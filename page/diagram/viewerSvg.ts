// react-native-svg draws a small part of SVG, and its Android side throws on values that a
// browser takes. So the viewer gets a new drawing, made only of what is known to be safe, with
// every value as the browser computed it.
import { offstage, opacityOf } from './offstage';
import { viewerLabels } from './viewerLabels';
import { create, fillOf, strokeOf, transformOf, type Attributes } from './viewerPaint';
import { paint } from './paint';

const LENGTHS: Record<string, string[]> = {
  rect: ['x', 'y', 'width', 'height', 'rx', 'ry'],
  image: ['x', 'y', 'width', 'height'],
  circle: ['cx', 'cy', 'r'],
  ellipse: ['cx', 'cy', 'rx', 'ry'],
  line: ['x1', 'y1', 'x2', 'y2'],
};

const copy = (element: Element, ...names: string[]): Attributes =>
  Object.fromEntries(names.map((name) => [name, element.getAttribute(name)]));

/** In plain numbers, whatever unit the author wrote. */
function lengthsOf(element: Element): Attributes {
  const names = LENGTHS[element.localName]?.filter((name) => element.hasAttribute(name)) ?? [];
  const lengths = element as unknown as Record<string, SVGAnimatedLength>;
  return Object.fromEntries(names.map((name) => [name, lengths[name]?.baseVal.value]));
}

function convertGradient(gradient: Element): Element {
  const stops = [...gradient.children].map((stop) => {
    const { stopColor, stopOpacity } = getComputedStyle(stop);
    return create('stop', {
      ...copy(stop, 'offset'),
      'stop-color': paint(stopColor),
      'stop-opacity': stopOpacity,
    });
  });
  const placement = copy(gradient, 'id', 'gradientUnits', 'x1', 'y1', 'x2', 'y2');
  return create('linearGradient', placement, stops);
}

/** Groups give nothing: each shape carries its whole transform and opacity itself. */
function convert(element: Element): Element[] {
  if (element instanceof SVGTextElement) return viewerLabels(element);
  if (element instanceof SVGImageElement) {
    const picture = {
      ...copy(element, 'href', 'preserveAspectRatio'),
      opacity: opacityOf(element),
    };
    return [create('image', { ...picture, ...lengthsOf(element), ...transformOf(element) })];
  }
  if (!(element instanceof SVGGeometryElement)) return [];
  return [
    create(element.localName, {
      ...copy(element, 'd', 'points'),
      ...lengthsOf(element),
      ...transformOf(element),
      ...fillOf(element),
      ...strokeOf(element),
    }),
  ];
}

/** A drawing from `drawDiagram`, as markup for the viewer. Its `viewBox` starts at 0 0. */
export function viewerSvg(drawn: SVGSVGElement): string {
  const svg = drawn.cloneNode(true) as SVGSVGElement;
  const { width, height } = svg.viewBox.baseVal;
  svg.style.cssText = `display:block;width:${width}px;height:${height}px;max-width:none`;

  const content = offstage(svg, () => [
    create('defs', {}, [...svg.querySelectorAll('linearGradient')].map(convertGradient)),
    ...[...svg.querySelectorAll('*')].flatMap(convert),
  ]);
  const viewBox = `0 0 ${Math.ceil(width)} ${Math.ceil(height)}`;
  return new XMLSerializer().serializeToString(create('svg', { viewBox }, content));
}
