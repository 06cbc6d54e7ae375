import { ANCHOR_PREFIX } from '../blocks/sanitize';
import { splitIntoLines } from './codeLines';

/** A PDF's reader would open any link unasked, so it gets only those that the app would open. */
function retarget(link: Element): void {
  const href = link.getAttribute('href') ?? '';
  if (href.startsWith('#')) {
    link.setAttribute('href', `#${ANCHOR_PREFIX}${href.slice(1).replace(ANCHOR_PREFIX, '')}`);
  } else if (!/^(https?|mailto):/i.test(href)) {
    link.removeAttribute('href');
  }
}

/** Takes the controls out of a drawn slice, and opens whatever they hide. */
export function makeStatic(root: ParentNode): void {
  for (const control of root.querySelectorAll('.icon-button, .back')) control.remove();
  for (const bar of root.querySelectorAll('.code-bar'))
    if (bar.textContent === 'text') bar.remove();
  for (const details of root.querySelectorAll('details')) {
    // Of those that share a name, only one can be open.
    details.removeAttribute('name');
    details.open = true;
  }
  root.querySelectorAll('a[href]').forEach(retarget);
  root.querySelectorAll('pre').forEach(splitIntoLines);
}
