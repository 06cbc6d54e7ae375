import { create } from '../dom';

type Line = (Node | string)[];

function linesIn(parent: Node): Line[] {
  const lines: Line[] = [[]];
  for (const child of parent.childNodes) {
    const [first = [], ...rest] = linesOf(child);
    lines.at(-1)?.push(...first);
    for (const line of rest) lines.push(line);
  }
  return lines;
}

/** A coloured span that runs over several lines is repeated on each. */
function linesOf(node: Node): Line[] {
  if (node instanceof Text) return node.data.split('\n').map((text) => [text]);
  if (node.nodeName === 'BR') return [[], []];
  return linesIn(node).map((line) => {
    const span = node.cloneNode() as Element;
    span.append(...line);
    return [span];
  });
}

/** Makes each line a block, since only a block can be kept from breaking across pages. */
export function splitIntoLines(pre: HTMLPreElement): void {
  const lines = linesIn(pre).map((line) => create('span', 'line', ...line, '\n'));
  if (lines.length > 1 && lines.at(-1)?.textContent === '\n') lines.pop();
  pre.replaceChildren();
  for (const line of lines) pre.append(line);
}
