import { post } from '../app';
import { askForImage } from '../blocks/images';
import { viewerSvg } from '../diagram/viewerSvg';
import { closestTo } from '../dom';
import { jumpToAnchor } from '../navigation/jumps';
import { headingAbove } from '../navigation/outline';
import { holdPlace } from '../view/anchor';
import { slotOf } from '../view/slots';
import { article } from '../view/viewport';
import { copyCode } from './copying';

async function openDiagram(figure: Element): Promise<void> {
  const drawing = figure.querySelector('svg');
  if (!drawing) return;
  const svg = viewerSvg(drawing);
  post({ type: 'diagramTap', svg, title: await headingAbove(slotOf(figure)?.lineOf(figure) ?? 0) });
}

async function followLink(link: Element): Promise<void> {
  const url = link.getAttribute('href') ?? '';
  if (url.startsWith('#') && (await jumpToAnchor(url.slice(1)))) return;
  post({ type: 'linkTap', url });
}

/** The first that matches takes the tap. An image in a link leaves it to the link once it fails. */
const ACTIONS: [selector: string, act: (target: HTMLElement) => unknown][] = [
  ['button.copy', (button) => copyCode(button.closest('.code') ?? button)],
  ['button.image:not(a[href] .failed)', askForImage],
  ['figure.diagram', openDiagram],
  ['a[href]', followLink],
  ['summary', holdPlace],
];

export function startTaps(): void {
  // The page never navigates, whatever the WebView would allow.
  for (const type of ['click', 'auxclick', 'dragstart']) {
    addEventListener(type, (event) => closestTo(event, 'a[href]') && event.preventDefault(), true);
  }
  article.addEventListener('click', (event) => {
    for (const [selector, act] of ACTIONS) {
      const target = closestTo<HTMLElement>(event, selector);
      if (target) return void act(target);
    }
  });
}
