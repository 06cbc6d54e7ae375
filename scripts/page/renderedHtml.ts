// The page's parser without a browser, for the conformance script and the tests.
import { parseFragment, type DefaultTreeAdapterTypes as Html } from 'parse5';

import { escapeHtml } from '../../page/markdown/html';
import { DocumentIndex } from '../../page/slicing/DocumentIndex';
import { renderSlice } from '../../page/slicing/renderSlice';

export function completed(index: DocumentIndex): DocumentIndex {
  while (index.grow());
  return index;
}

/** What the page would hand to the sanitiser. */
export function renderedHtml(document: string | DocumentIndex): string {
  const index = completed(typeof document === 'string' ? DocumentIndex.of(document) : document);
  return index.slices.map((slice) => renderSlice(slice, index)).join('');
}

const AROUND_BLOCK_TAG =
  / *(<\/?(?:p|[uod]l|li|h[1-6r]|blockquote|div|details|table|t[rdh]|thead|tbody|pre|br)\b[^>]*>) */g;

/** Source lines, heading anchors and boxes that can be ticked are additions, not differences. */
function isAddition(tag: string, attribute: string): boolean {
  return attribute === 'data-line' || /^(?:h[1-6] id|input disabled)$/.test(`${tag} ${attribute}`);
}

function serialise(node: Html.ChildNode, inPre: boolean): string {
  if ('value' in node) return escapeHtml(inPre ? node.value : node.value.replace(/[ \t\n]+/g, ' '));
  if (!('tagName' in node)) return '';
  const { tagName, attrs, childNodes } = node;
  const attributes = attrs
    .filter(({ name }) => !isAddition(tagName, name))
    .map(({ name, value }) => ` ${name}="${escapeHtml(value)}"`);
  const children = childNodes.map((child) => serialise(child, inPre || tagName === 'pre'));
  return `<${tagName}${attributes.sort().join('')}>${children.join('')}</${tagName}>`;
}

/** HTML in a form that is equal wherever a browser would show the same. */
export function normalised(html: string): string {
  const nodes = parseFragment(html).childNodes.map((node) => serialise(node, false));
  return nodes.join('').replace(AROUND_BLOCK_TAG, '$1').trim();
}
