import * as fc from 'fast-check';

import { decodeText, encodeText } from '@/core/text';

import { ENCODERS } from '../support/bytes';

test.each(Object.entries(ENCODERS))('%s reads as clean text', (_, encode) => {
  expect(decodeText(encode('# Größe\r\n\rcafé\n')).text).toBe('# Größe\n\ncafé\n');
});

test('Latin-1 is the one of Windows, with its quotes, dashes and euro', () => {
  expect(decodeText(Uint8Array.of(0x93, 0x80, 0x34, 0x94, 0x96, 0x85)).text).toBe('“€4”–…');
});

test('any bytes at all are written again as they were', () => {
  const mark = fc.constantFrom([], [0xef, 0xbb, 0xbf], [0xff, 0xfe], [0xfe, 0xff]);
  fc.assert(
    fc.property(mark, mark, fc.uint8Array(), (first, second, rest) => {
      const bytes = [...first, ...second, ...rest];
      expect([...encodeText(decodeText(Uint8Array.from(bytes)))]).toEqual(bytes);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
