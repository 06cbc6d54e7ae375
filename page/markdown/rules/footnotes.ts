// Footnotes. They are numbered across the whole document, so the index hands the numbers in.
import type { MarkedExtension, Token, Tokens } from 'marked';

import { escapeHtml } from '../html';
import { tokensOfType } from '../tokens';

export interface Footnote {
  label: string;
  source: string;
}

const REFERENCE = /^\[\^([^\s[\]]{1,200})\](?!\()/;
const REFERENCE_OR_CODE = /\\.|`[^`]+`|\[\^([^\s[\]]{1,200})\](?!\()/g;
/** Its first line, the lines that run on from that, and then whatever is indented under it. */
const DEFINITION =
  /^ {0,3}\[\^([^\s[\]]{1,200})\]:[ \t]*(.*(?:\n(?! {0,3}(?:\[.*\]:|[#>|<]|[-*+] |\d+[.)] |```|~~~|---)) {0,3}\S.*|(?:\n[ \t]*(?=\n))*\n(?: {4}|\t).*)*)\n?/;

export const noteAnchor = (number: number): string => `fn:${number}`;
export const referenceAnchor = (number: number): string => `fnref:${number}`;

export function footnotesIn(tokens: Token[]): Footnote[] {
  return tokensOfType<Tokens.Generic>(tokens, 'footnote').map(({ note }) => note as Footnote);
}

/** The labels that blocks refer to, found without the cost of lexing their inline markup. */
export function referencesIn(tokens: Token[]): string[] {
  return tokens
    .filter(({ type }) => type !== 'code')
    .map((token) => ('note' in token ? (token.note as Footnote).source : token.raw))
    .flatMap((source) => [...source.matchAll(REFERENCE_OR_CODE)])
    .flatMap(([, label]) => label?.toLowerCase() ?? []);
}

export function numberReferences(tokens: Token[], numbers: ReadonlyMap<string, number>): void {
  for (const reference of tokensOfType<Tokens.Generic>(tokens, 'footnoteReference')) {
    reference.number = numbers.get(reference.label as string);
  }
}

/** The item for a note, given its rendered text. One that is referred to links back. */
export function noteHtml(html: string, number: number, referred: boolean): string {
  const back = referred
    ? ` <a class="back" href="#${referenceAnchor(number)}" aria-label="Back to the text"></a>`
    : '';
  return `<li id="${noteAnchor(number)}">${html.replace(/(<\/p>\n)?$/, `${back}$1`)}</li>\n`;
}

export const footnotes: MarkedExtension = {
  extensions: [
    {
      name: 'footnote',
      level: 'block',
      start(source) {
        const next = /\n(?:\n|\[\^[^\s[\]]{1,200}\]:)/.exec(source);
        return next && next[0] !== '\n\n' ? next.index + 1 : undefined;
      },
      tokenizer(source) {
        const [raw, label = '', text = ''] = DEFINITION.exec(source) ?? [];
        if (!raw) return undefined;
        const note = { label: label.toLowerCase(), source: text.replace(/^(?: {4}|\t)/gm, '') };
        return { type: 'footnote', raw, note };
      },
      renderer: () => '',
    },
    {
      name: 'footnoteReference',
      level: 'inline',
      tokenizer(source) {
        const [raw, label = ''] = REFERENCE.exec(source) ?? [];
        return raw ? { type: 'footnoteReference', raw, label: label.toLowerCase() } : undefined;
      },
      renderer: ({ raw, number }) =>
        number
          ? `<sup><a href="#${noteAnchor(number)}" id="${referenceAnchor(number)}" ` +
            `aria-label="Footnote ${number}">${number}</a></sup>`
          : escapeHtml(raw),
    },
  ],
};
