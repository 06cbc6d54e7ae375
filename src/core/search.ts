import type { DocumentRecord } from './records';

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks. */
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0655]/g;

/** What Unicode does not take apart, and the curly quote that phone keyboards type. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Records never change in place, so each name is folded once, not on every keystroke. */
const foldedNames = new WeakMap<DocumentRecord, string>();

/** The Documents, in their given order, whose name holds every word of the query. */
export function searchByName(
  documents: readonly DocumentRecord[],
  query: string,
): DocumentRecord[] {
  const words = fold(query).split(/\s+/);
  return documents.filter((document) => {
    const name = foldedName(document);
    return words.every((word) => name.includes(word));
  });
}

function foldedName(document: DocumentRecord): string {
  let name = foldedNames.get(document);
  if (name === undefined) {
    name = fold(document.displayName);
    foldedNames.set(document, name);
  }
  return name;
}

function fold(text: string): string {
  // On Android each `normalize` is a call into Java, which most names can do without.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter);
}
