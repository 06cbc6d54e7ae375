import { Marked, type MarkedExtension, type MarkedOptions } from 'marked';
import cjkEmphasis from 'marked-cjk-friendly';

import { alerts } from './rules/alerts';
import { cjkAutolinks } from './rules/cjkAutolinks';
import { emoji } from './rules/emoji';
import { excessCells } from './rules/excessCells';
import { footnotes } from './rules/footnotes';
import { headingAnchors } from './rules/headingAnchors';
import { hollowTables } from './rules/hollowTables';
import { imageAlt } from './rules/imageAlt';
import { labelledLines } from './rules/labelledLines';
import { maths } from './rules/maths';
import { plain } from './rules/plain';
import { rawHtml } from './rules/rawHtml';
import { lists } from './rules/lists';
import { singleTilde } from './rules/singleTilde';
import { sourceLines } from './rules/sourceLines';
import { tasks } from './rules/tasks';

const rules = {
  rawHtml,
  plain,
  hollowTables,
  excessCells,
  labelledLines,
  singleTilde,
  cjkEmphasis: cjkEmphasis(),
  cjkAutolinks,
  maths,
  footnotes,
  alerts,
  emoji,
  imageAlt,
  headingAnchors,
  tasks,
  lists,
  // Marked tries the last rule first, and this one has to see every block begin.
  sourceLines,
} satisfies Record<string, MarkedExtension>;

const CJK_CHARACTER = /[\u1100-\u11ff\u2e80-\ud7ff\ud840-\ud8bf\uf900-\ufaff\ufe30-\uffee]/;

/** These replace tokenizers for which marked has faster paths, so they join only when needed. */
const NEEDED_BY = new Map<MarkedExtension, RegExp>([
  [rules.cjkEmphasis, CJK_CHARACTER],
  [rules.cjkAutolinks, CJK_CHARACTER],
  [rules.excessCells, /\|/],
  [rules.maths, /\$|\\[([]/],
]);

const setUps = new Map<string, MarkedOptions>();

export function optionsFor(source: string): MarkedOptions {
  const needed = Object.entries(rules).filter(
    ([, rule]) => NEEDED_BY.get(rule)?.test(source) ?? true,
  );
  const key = needed.map(([name]) => name).join();
  const options = setUps.get(key) ?? new Marked(...needed.map(([, rule]) => rule)).defaults;
  setUps.set(key, options);
  return options;
}
