import { diffArrays } from 'diff';

/** Comparing takes time with the square of the changes, so past this many it is given up. */
const MAX_CHANGED_LINES = 1000;

const LINE_END = /\r\n?|\n/g;

/**
 * Gives edited text, whose lines end in `\n`, the line ends of the text that it began from.
 * An untouched line keeps its own, and a new one gets the file's commonest.
 */
export function restoreLineEnds(edited: string, before: string): string {
  if (!before.includes('\r')) return edited;
  const oldEnds = before.match(LINE_END) ?? [];
  const [usualEnd = '\n', ...otherEnds] = byFrequency(oldEnds);
  const lines = edited.split('\n');
  if (otherEnds.length === 0) return lines.join(usualEnd);

  const origins = traceLines(lines, before.split(LINE_END));
  const endOf = (index: number): string => oldEnds[origins[index] ?? -1] ?? usualEnd;
  let previousEnd = '';
  return lines
    .map((line, index) => {
      if (index === lines.length - 1) return line;
      // An empty line's `\n` straight after a lone `\r` would read as one line end.
      const wouldMerge = previousEnd === '\r' && line === '' && endOf(index) === '\n';
      previousEnd = wouldMerge ? '\r\n' : endOf(index);
      return line + previousEnd;
    })
    .join('');
}

function byFrequency(values: readonly string[]): string[] {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a).map(([value]) => value);
}

/** For each line, the index of the old line that it is, if any. */
function traceLines(lines: string[], oldLines: string[]): (number | undefined)[] {
  const runs = diffArrays(oldLines, lines, { maxEditLength: MAX_CHANGED_LINES });
  if (!runs) return traceByText(lines, oldLines);

  const origins: (number | undefined)[] = [];
  let oldIndex = 0;
  for (const { added, removed, count } of runs) {
    for (let offset = 0; offset < count && !removed; offset++) {
      origins.push(added ? undefined : oldIndex + offset);
    }
    if (!added) oldIndex += count;
  }
  return origins;
}

/** Exact for lines that occur once. Lines that read alike are paired in order. */
function traceByText(lines: string[], oldLines: string[]): (number | undefined)[] {
  const places = new Map<string, number[]>();
  oldLines.forEach((line, index) => {
    if (!places.get(line)?.push(index)) places.set(line, [index]);
  });
  places.forEach((indexes) => indexes.reverse());
  return lines.map((line) => places.get(line)?.pop());
}
