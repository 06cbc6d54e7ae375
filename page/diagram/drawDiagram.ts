import createPurifier, { type DOMPurify } from 'dompurify';
import type { InitializeConfig } from 'mermaid';

import { schemes, type Scheme } from '@/theme/tokens';

import { loadBundle } from '../bundles/loadBundle';
import { removeOverlappingLabels } from './axisLabels';
import { compactLayout } from './compactLayout';
import { diagramTheme, finishTheme } from './diagramTheme';
import { keepReadable } from './keepReadable';
import { offstage } from './offstage';
import { withoutStylingTags } from './stylingTags';

const SETTINGS: InitializeConfig = {
  securityLevel: 'stricter',
  // What a diagram's own directives and front matter may not change.
  secure: ['theme', 'darkMode', 'fontFamily', 'altFontFamily'],
  // Colours written as CSS variables need iOS 18, and react-native-svg has none.
  output: { cssVariables: false },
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
    FORBID_ATTR: ['style', 'filter'],
    ALLOW_DATA_ATTR: false,
    RETURN_DOM_FRAGMENT: true,
  })?.firstElementChild;
  if (!(svg instanceof SVGSVGElement)) throw new Error('Mermaid drew nothing.');

  // A tap anywhere on a diagram opens the viewer.
  for (const link of svg.querySelectorAll('a')) link.removeAttribute('href');
  for (const image of svg.querySelectorAll('image:not([href^="data:"])')) image.remove();
  return svg;
}

/** Gives a detached drawing whose `width` and `height` are its natural size. */
export async function drawDiagram(source: string, scheme: Scheme): Promise<SVGSVGElement> {
  const mermaid = await loadBundle('mermaid');
  drawings += 1;
  const drawn = await mermaid.render(`Drawing${drawings}`, withoutStylingTags(source), {
    config: {
      ...SETTINGS,
      ...compactLayout(source),
      ...diagramTheme(scheme, mermaid.detectType(source)),
    },
  });
  const svg = toPicture(drawn.svg);
  finishTheme(svg, scheme);
  const axisLabels = [...svg.querySelectorAll('.grid .tick text')];
  // An author names classes, and could take those of the page.
  for (const element of [svg, ...svg.querySelectorAll('[class]')]) element.removeAttribute('class');

  svg.setAttribute('width', String(drawn.width));
  svg.setAttribute('height', String(drawn.height));
  // Mermaid anchors labels from the left, whichever way the text around the diagram runs.
  svg.setAttribute('direction', 'ltr');
  // Keeps a label's width in step with its box at every scale.
  svg.setAttribute('text-rendering', 'geometricPrecision');
  offstage(svg, () => {
    removeOverlappingLabels(axisLabels);
    keepReadable(svg, schemes[scheme].paper);
  });
  return svg;
}
