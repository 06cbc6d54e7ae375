import { parse, type JsxAST, type XmlAST } from 'react-native-svg';

import type { Size } from './framing';
import { Label } from './Label';

export interface Drawing extends Size {
  ast: JsxAST;
  /** All its labels, for a screen reader. */
  words: string;
}

/** react-native-svg decodes no entities. These three are all that a serialiser writes in text. */
const decode = (text: string): string =>
  text.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');

/** Reads what page/diagram/viewerSvg.ts wrote: shapes and labels, all directly in the root. */
export function parseDrawing(svg: string): Drawing {
  const labels: string[] = [];
  const ast = parse(svg, (root) => {
    for (const node of root.children) {
      if (typeof node === 'string' || node.tag !== 'text') continue;
      const label = decode(node.children.join(''));
      labels.push(label);
      node.children = [label];
      node.Tag = Label as XmlAST['Tag'];
    }
    return root;
  });
  const [, , width, height] = String(ast?.props.viewBox).split(' ').map(Number);
  if (!ast || !width || !height) throw new Error('The diagram has no size.');
  return { ast, width, height, words: labels.join(', ') };
}
