import type { InitializeConfig } from 'mermaid';

import { schemes, type Scheme } from '@/theme/tokens';

import { contrast, isColor, paint } from './paint';

const FONT = 'Inter, sans-serif';

/** Subgraphs, composite states, and the boxes and bands of a sequence. */
const BACKDROPS = '.clusters rect[fill], rect.rect[fill]';

/** Mermaid's own light or dark theme, recoloured with the app's tokens. */
export function diagramTheme(scheme: Scheme, diagramType: string): InitializeConfig {
  const colors = schemes[scheme];
  const { paper, ink, soft, faint, accent, star, danger } = colors;
  const tint = (color: string, opacity = 0.14): string => paint(paper, { color, opacity });

  const six = [accent, colors.violet, colors.teal, star, colors.pink, colors.green];
  const hues = [...six, ...six.map((hue) => paint(hue, { color: ink, opacity: 0.45 }))];
  const tints = hues.map((hue) => tint(hue, 0.07));
  const node = tint(accent);
  const panel = tint(faint, 0.08);
  const rule = tint(faint, 0.55);

  return {
    theme: scheme === 'dark' ? 'dark' : 'default',
    fontFamily: FONT,
    themeVariables: {
      fontFamily: FONT,
      fontWeight: 400,
      strokeWidth: 1.25,
      radius: 14,
      arrowheadLength: 8,
      arrowheadWidth: 8,
      arrowheadGap: 2,
      dropShadow: 'none',

      background: paper,
      primaryColor: node,
      mainBkg: node,
      primaryBorderColor: accent,
      nodeBorder: accent,
      secondaryColor: tint(faint, 0.2),
      tertiaryColor: panel,
      clusterBkg: panel,
      clusterBorder: rule,
      frameBorder: rule,
      lineColor: soft,
      edgeLabelBackground: paper,
      primaryTextColor: ink,
      secondaryTextColor: ink,
      tertiaryTextColor: ink,
      nodeTextColor: ink,
      textColor: ink,
      titleColor: ink,
      noteBkgColor: tint(star),
      noteBorderColor: star,
      noteTextColor: ink,

      borderColorArray: hues,
      bkgColorArray: tints,
      // Other types would fill whole boxes with these.
      ...(diagramType === 'radar' && { cScale: hues }),
      plotColorArray: [tint(accent, 0.7), star, ...hues.slice(4)],
      seriesColorArray: [...hues, ...tints.slice(0, 8)],

      // What single diagram types would otherwise draw in colours of their own.
      actorLineColor: rule,
      signalColor: soft,
      sequenceNumberColor: paper,
      labelBoxBorderColor: rule,
      erMarkerFill: paper,
      pie4: tint(star, 0.45),
      pieStroke4: star,
      sectionBkgColor: rule,
      sectionBkgColor2: rule,
      altSectionBkgColor: paper,
      excludeBkgColor: panel,
      gridColor: rule,
      todayLineColor: danger,
      taskBkgColor: node,
      activeTaskBkgColor: tint(accent, 0.35),
      activeTaskBorderColor: accent,
      doneTaskBkgColor: tint(faint, 0.2),
      doneTaskBorderColor: faint,
      critBkgColor: tint(danger, 0.2),
      critBorderColor: danger,
      emSwimlaneBackgroundOdd: panel,
      railroadTerminalFill: tint(star),
      railroadTerminalStroke: star,
      radar: { graticuleColor: rule, graticuleOpacity: 0.1, curveOpacity: 0.25 },
    },
  };
}

/** The parts of the look that no theme variable reaches. */
export function finishTheme(svg: SVGSVGElement, scheme: Scheme): void {
  const { paper } = schemes[scheme];
  const boxes = svg.querySelectorAll('.mermaid-flowchart :is(.node, .cluster) > rect:not([rx])');
  for (const box of boxes) box.setAttribute('rx', '6');

  // Mermaid draws a Sankey's flows over its labels.
  svg.append(...svg.querySelectorAll('.mermaid-sankey > .node-labels'));

  // Lines and labels cross a backdrop's edge, so one coloured for the other theme becomes a wash.
  for (const backdrop of svg.querySelectorAll(BACKDROPS)) {
    const fill = backdrop.getAttribute('fill') ?? 'none';
    const glares = isColor(fill) && contrast(paint(paper, fill), paper) > 3;
    if (glares) backdrop.setAttribute('fill-opacity', '0.14');
  }
}
