// Sizes, in characters that cost something to parse and lay out.

/** A block heavier than this is split into pieces. */
export const SPLIT_WEIGHT = 12_000;
/** What only works whole, such as a diagram or an open `details`, is kept whole up to this. */
export const WHOLE_WEIGHT = 64_000;

const WEIGHTLESS = /(?<=[("'<]data:image\/[\w+.-]{1,20};)base64,[\w+/=]+|\n\n\n+/g;

/** An embedded image is megabytes of text and one element. */
export function weigh(text: string): number {
  if (!text.includes('base64,') && !text.includes('\n\n\n')) return text.length;
  return text.replace(WEIGHTLESS, '').length;
}

export function lineEndAfter(text: string, offset: number): number {
  return text.indexOf('\n', offset) + 1 || text.length;
}

/** Whole lines from `start` that weigh at least `weight`, and then the next line with text. */
export function windowAt(text: string, start: number, weight: number): string {
  let end = start;
  for (let missing = weight; missing > 0 && end < text.length;) {
    const next = lineEndAfter(text, end + missing);
    missing -= weigh(text.slice(end, next));
    end = next;
  }
  const ink = /\S|$/g;
  ink.lastIndex = end;
  return text.slice(start, lineEndAfter(text, ink.exec(text)?.index ?? end));
}
