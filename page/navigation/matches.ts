// Finds and marks a query in elements. A slice gives the same matches drawn or merely parsed.
import { create } from '../dom';

/** Our own labels, and whatever is replaced by a picture once it is drawn. */
const UNSEARCHED =
  '.code-bar, .image, .emoji, .maths, .diagram, [class="language-math" i], [class="language-mermaid" i]';

function textNodes(root: Node): Text[] {
  const nodes: Text[] = [];
  const visit = (parent: Node): void => {
    for (let node = parent.firstChild; node; node = node.nextSibling) {
      if (node instanceof Text) nodes.push(node);
      else if (node instanceof Element && !(node.className && node.matches(UNSEARCHED)))
        visit(node);
    }
  };
  visit(root);
  return nodes;
}

export const searchableText = (root: Node): string =>
  textNodes(root)
    .map(({ data }) => data)
    .join('');

/** Keyboards substitute typographic quotes, and case folding does not map the dotted capital I. */
const EQUIVALENT_CHARACTERS = [`'‘’`, `"“”`, 'iIİ'];

function createCharacterPattern(character: string): string {
  if (character === ' ') return '\\s+';
  const equivalents = EQUIVALENT_CHARACTERS.find((group) => group.includes(character));
  if (equivalents) return `[${equivalents}]`;
  const decomposed = character.normalize('NFD');
  if (decomposed !== character) return `(?:${character}|${decomposed})`;
  return character.replace(/[\\^$.*+?()[\]{}|/]/, '\\$&');
}

/** The pattern ignores case, line wrapping, quote style and Unicode normalisation form. */
export function createSearchPattern(query: string): RegExp {
  const characters = [...query.normalize('NFC').replace(/\s+/g, ' ')];
  return new RegExp(characters.map(createCharacterPattern).join(''), 'giu');
}

export function unmarkMatches(root: Element): void {
  for (const mark of root.querySelectorAll('mark.match')) {
    const parent = mark.parentNode;
    mark.replaceWith(...mark.childNodes);
    parent?.normalize();
  }
}

/** A match that crosses elements gets several marks, all with its number. */
export function markMatches(root: Element, pattern: RegExp): void {
  const text = searchableText(root);
  const matches = [...text.matchAll(pattern)];
  let nodeStart = text.length;
  // Backwards, so that splitting a node leaves the earlier offsets as they are.
  for (const node of textNodes(root).reverse()) {
    nodeStart -= node.length;
    const isBetweenBlocks = /^\s*\n\s*$/.test(node.data);
    for (let match = matches.at(-1); match; match = matches.at(-1)) {
      const start = match.index - nodeStart;
      const end = Math.min(start + match[0].length, node.length);
      if (end <= 0) break;
      if (!isBetweenBlocks) {
        node.splitText(end);
        const found = node.splitText(Math.max(start, 0));
        const mark = create('mark', 'match');
        mark.dataset.match = String(matches.length - 1);
        found.replaceWith(mark);
        mark.append(found);
      }
      if (start < 0) break;
      matches.pop();
    }
  }
}
