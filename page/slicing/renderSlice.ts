import type { Links } from 'marked';

import { plainHtml, renderPlainCode } from '../markdown/html';
import { renderExcerpt, renderMarkdown, type Surroundings } from '../markdown/renderMarkdown';
import { noteHtml } from '../markdown/rules/footnotes';
import { frontMatterHtml } from '../markdown/rules/frontMatter';
import type { DocumentIndex, PlacedSlice } from './DocumentIndex';

const REFERENCE_LABEL = /\]\[([^[\]^]+)\]|^#+ \[([^[\]]+)\](?![[(])/gm;

/**
 * Definitions tend to come last. Until they are read, references are taken to have one, so that
 * the first screen does not show its brackets and then change shape.
 */
function expectedSurroundings(slice: PlacedSlice, index: DocumentIndex): Surroundings {
  const links = Object.create(null) as Links;
  for (const [, full, inHeading = ''] of slice.source.matchAll(REFERENCE_LABEL)) {
    links[(full ?? inHeading).toLowerCase()] = { href: '#' };
  }
  const labels = new Set(index.slices.flatMap(({ footnoteReferences }) => footnoteReferences));
  return {
    links: Object.assign(links, index.links),
    footnoteNumbers: new Map([...labels].map((label, position) => [label, position + 1])),
  };
}

function footnotesHtml({ footnotes, firstNote = 1 }: PlacedSlice, index: DocumentIndex): string {
  const items = footnotes.map(({ source }, position) => {
    const number = firstNote + position;
    return noteHtml(renderExcerpt(source, index), number, number <= index.footnoteNumbers.size);
  });
  return `<ol class="footnotes" start="${firstNote}" aria-label="Footnotes">${items.join('')}</ol>`;
}

/** A slice as HTML, not yet sanitised. */
export function renderSlice(slice: PlacedSlice, index: DocumentIndex): string {
  switch (slice.kind) {
    case 'plain':
      return slice.piece?.of === 'code' ? renderPlainCode(slice.source) : plainHtml(slice.source);
    case 'frontMatter':
      return frontMatterHtml(slice.source);
    case 'footnotes':
      return footnotesHtml(slice, index);
    case 'markdown': {
      const isAllKnown = index.isComplete && !index.isPartial;
      const { links, footnoteNumbers } = isAllKnown ? index : expectedSurroundings(slice, index);
      const { source, anchors, piece } = slice;
      return renderMarkdown(source, { links, footnoteNumbers, anchors, lead: piece?.lead });
    }
  }
}
