import { loadBundle } from '../bundles/loadBundle';
import { create, iconButton, takePlaceOf } from '../dom';

const NO_COLOUR = /^(?:|text|txt|plain|plaintext|none|ascii|log|output|mermaid)$/;
/** Some grammars are quadratic in the length of a line. */
const OVERLONG_LINE = /^.{2000}/m;
const LONGEST_COLOURED = 20_000;

const coloured = new WeakSet<Element>();

export function languageOf(pre: Element): string {
  return (
    /^language-([^,{:]*)/.exec(pre.firstElementChild?.className ?? '')?.[1]?.toLowerCase() ?? ''
  );
}

/** Puts a `pre` under a line with its language, or with `title`, and a copy button. */
export function frameCode(pre: HTMLPreElement, title?: HTMLElement): void {
  const name = title ?? create('span', '', languageOf(pre) || 'text');
  const frame = create(
    'div',
    'code',
    create('div', 'code-bar', name, iconButton('copy', 'Copy code')),
  );
  frame.dir = 'ltr';
  takePlaceOf(pre, frame);
  frame.append(pre);
  // What scrolls has to be reachable by keyboard.
  pre.tabIndex = 0;
}

export async function colourCode(root: ParentNode): Promise<void> {
  for (const code of root.querySelectorAll('pre > code[class]')) {
    const language = languageOf(code.parentElement ?? code);
    const text = code.textContent;
    if (coloured.has(code) || NO_COLOUR.test(language)) continue;
    if (text.length > LONGEST_COLOURED || OVERLONG_LINE.test(text)) continue;
    coloured.add(code);
    const html = (await loadBundle('highlight')).colour(text, language);
    if (html !== null) code.innerHTML = html;
  }
}
