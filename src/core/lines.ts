// What a line is, and where its task box is. The app and the page must agree on both.

/** A line ends in `\n`, `\r\n` or a lone `\r`. */
export function normalizeLineEnds(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

/** Where a line, counted from 1, begins; -1 when the text has no such line. */
export function lineStart(text: string, line: number): number {
  if (!Number.isInteger(line) || line < 1) return -1;
  // `indexOf` is native on Hermes, where a regular expression is interpreted.
  let start = 0;
  let nextFeed = text.indexOf('\n');
  let nextReturn = text.indexOf('\r');
  for (let passed = 1; passed < line; passed++) {
    const endsInLoneReturn = nextReturn >= 0 && (nextFeed < 0 || nextReturn < nextFeed - 1);
    const end = endsInLoneReturn ? nextReturn : nextFeed;
    if (end < 0) return -1;
    start = end + 1;
    if (nextFeed === end) nextFeed = text.indexOf('\n', start);
    if (nextReturn >= 0 && nextReturn < start) nextReturn = text.indexOf('\r', start);
  }
  return start;
}

/** The line, counted from 1, that holds an offset of a text with `\n` line ends. */
export function lineAt(text: string, offset: number): number {
  let line = 1;
  for (let end = text.indexOf('\n'); end >= 0 && end < offset; end = text.indexOf('\n', end + 1)) {
    line++;
  }
  return line;
}

/**
 * Where the `[` of one line's task box is, or -1. Only list and quote marks can stand before a
 * task's box, so it is always the line's first `[ ]`, `[x]` or `[X]`.
 */
export function findTaskBox(lineText: string): number {
  return lineText.search(/\[[ xX]\]/);
}

/** Changes at most one character, whatever the line ends. Null when the line has no box. */
export function setTaskBox(text: string, line: number, checked: boolean): string | null {
  const start = lineStart(text, line);
  if (start < 0) return null;
  const restOfLine = /[^\r\n]*/y;
  restOfLine.lastIndex = start;
  const box = findTaskBox(restOfLine.exec(text)?.[0] ?? '');
  if (box < 0) return null;

  const mark = start + box + 1;
  if ((text[mark] !== ' ') === checked) return text;
  return text.slice(0, mark) + (checked ? 'x' : ' ') + text.slice(mark + 1);
}

export function isTaskChecked(text: string, line: number): boolean {
  return setTaskBox(text, line, true) === text;
}
