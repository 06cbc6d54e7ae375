import * as fc from 'fast-check';

import { restoreLineEnds } from '@/core/lineEnds';
import { lineAt, lineStart, normalizeLineEnds, setTaskBox } from '@/core/lines';

const textOfParts = (...parts: string[]) =>
  fc.array(fc.constantFrom(...parts), { maxLength: 30 }).map((chosen) => chosen.join(''));
const anyLineEnds = textOfParts('a', 'b', '\n', '\r', '\r\n');

describe('lines', () => {
  test('end in LF, CRLF or CR, and in nothing else', () => {
    expect(normalizeLineEnds('a\r\nb\rc\nd\r\r\ne\u2028f\fg')).toBe('a\nb\nc\nd\n\ne\u2028f\fg');
  });

  test('hold their own line end', () => {
    expect([0, 1, 2, 3, 4].map((offset) => lineAt('a\n\nb', offset))).toEqual([1, 1, 2, 3, 3]);
  });

  test('are counted alike before and after normalising', () => {
    fc.assert(
      fc.property(anyLineEnds, (raw) => {
        const lines = normalizeLineEnds(raw).split('\n');
        lines.forEach((_, index) => {
          const rest = normalizeLineEnds(raw.slice(lineStart(raw, index + 1)));
          expect(rest).toBe(lines.slice(index).join('\n'));
        });
        expect(lineStart(raw, lines.length + 1)).toBe(-1);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('setTaskBox', () => {
  test.each([
    ['- [ ] a', true, '- [x] a'],
    ['- [x] a', false, '- [ ] a'],
    ['1. [X] a', false, '1. [ ] a'],
    ['1. [X] a', true, '1. [X] a'],
    ['> > * [ ] a [ ] b', true, '> > * [x] a [ ] b'],
    ['[^x]: - [ ] a', true, '[^x]: - [x] a'],
  ])('%j set to %j is %j', (line, checked, expected) => {
    expect(setTaskBox(`- [ ] top\r\n${line}\n- [ ] end`, 2, checked)).toBe(
      `- [ ] top\r\n${expected}\n- [ ] end`,
    );
  });

  test.each([0, 1, 1.5, 3, NaN])('finds no box on line %d', (line) => {
    expect(setTaskBox('plain\r- [ ] a', line, true)).toBeNull();
  });
});

describe('restoreLineEnds', () => {
  test.each([
    ['LF', 'a\nb\n', 'a\nnew\nb\n', 'a\nnew\nb\n'],
    ['CRLF', 'a\r\nb', 'a\nnew\nb\n', 'a\r\nnew\r\nb\r\n'],
    ['CR', 'a\rb\r', 'a\nnew\nb', 'a\rnew\rb'],
    ['mixed', 'a\r\nb\nc\r\nd\re\r\n', 'top\na\nb\nd\ne\nend\n', 'top\r\na\r\nb\nd\re\r\nend\r\n'],
    ['mixed, with blank lines', 'a\n\nb\r\n\r\nc\n', '\na\n\nb\n\nC\n', '\na\n\nb\r\n\r\nC\n'],
  ])('keeps %s line ends', (_, before, edited, expected) => {
    expect(restoreLineEnds(edited, before)).toBe(expected);
  });

  test('keeps them through an edit too large to compare', () => {
    const pasted = Array.from({ length: 5000 }, (_, index) => `line ${index}\n`).join('');
    expect(restoreLineEnds(`a\n\n${pasted}b\n\nc\n`, 'a\r\n\r\nb\n\nc\n')).toBe(
      `a\r\n\r\n${pasted}b\n\nc\n`,
    );
  });

  test('never changes the text, and changes nothing without an edit', () => {
    fc.assert(
      fc.property(anyLineEnds, textOfParts('a', 'b', '\n'), (before, edited) => {
        expect(normalizeLineEnds(restoreLineEnds(edited, before))).toBe(edited);
        expect(restoreLineEnds(normalizeLineEnds(before), before)).toBe(before);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
