import createPurifier, { type DOMPurify } from 'dompurify';
import type { InitializeConfig } from 'mermaid';

import { schemes, type Scheme } from '@/theme/tokens';

import { loadBundle } from '../bundles/loadBundle';
import { diagramTheme } from './diagramTheme';
import { keepReadable } from './keepReadable';
import { offstage } from './offstage';

const SETTINGS: InitializeConfig = {
  securityLevel: 'stricter',
  // What a diagram's own directives and front matter may not change.
  secure: ['theme', 'darkMode', 'fontFamily', 'altFontFamily'],
  // Colours written as CSS variables need iOS 18, and react-native-svg has none.
  output: { cssVariables: false },
};

/** Mermaid's sizes suit a desktop. Less empty space leaves larger labels on a phone. */
const COMPACT: InitializeConfig = {
  flowchart: { nodeSpacing: 30, rankSpacing: 36, minNodeWidth: 64, wrappingWidth: 160 },
  sequence: { width: 96, height: 44, actorMargin: 24, diagramMarginX: 8 },
  gantt: { useWidth: 720 },
  xyChart: { width: 520, height: 360 },
  packet: { bitWidth: 20 },
  radar: { width: 400, height: 400 },
};

let purifier: DOMPurify | undefined;
let drawings = 0;

/** Mermaid's output is already inert. This is the second lock, and makes it a plain picture. */
function toPicture(markup: string): SVGSVGElement {
  purifier ??= createPurifier();
  const svg = purifier.sanitize(markup, {
    USE_PROFILES: { svg: true },
    ADD_ATTR: ['dominant-baseline'],
    FORBID_TAGS: ['style', 'animateMotion'],
    FORBID_ATTR: ['style', 'filter', 'target'],
    ALLOW_DATA_ATTR: false,
    RETURN_DOM_FRAGMENT: true,
  })?.firstElementChild;
  if (!(svg instanceof SVGSVGElement)) throw new Error('Mermaid drew nothing.');

  // A tap anywhere on a diagram opens the viewer.
  for (const link of svg.querySelectorAll('a')) link.removeAttribute('href');
  for (const image of svg.querySelectorAll('image:not([href^="data:"])')) image.remove();
  // No theme variable softens a box's corners.
  for (const box of svg.querySelectorAll(
    '.mermaid-flowchart :is(.node, .cluster) > rect:not([rx])',
  )) {
    box.setAttribute('rx', '6');
  }
  // An author names classes, and could take those of the page.
  for (const element of [svg, ...svg.querySelectorAll('[class]')]) element.removeAttribute('class');
  return svg;
}

/** Gives a detached drawing whose `width` and `height` are its natural size. */
export async function drawDiagram(source: string, scheme: Scheme): Promise<SVGSVGElement> {
  const mermaid = await loadBundle('mermaid');
  const theme = diagramTheme(scheme);
  const drawn = await mermaid.render(`mermaid-drawing-${(drawings += 1)}`, source, {
    config: { ...SETTINGS, ...theme },
  });
  const svg = toPicture(drawn.svg);
  svg.setAttribute('width', String(drawn.width));
  svg.setAttribute('height', String(drawn.height));
  // Mermaid places labels for left-to-right anchors, whatever the text around the diagram does.
  svg.setAttribute('direction', 'ltr');
  // Keeps a label's width in step with its box at every scale.
  svg.setAttribute('text-rendering', 'geometricPrecision');
  offstage(svg, () => keepReadable(svg, schemes[scheme].paper));
  return svg;
}
