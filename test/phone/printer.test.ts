import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { printer } from '@/adapters/printer';

const PDF = new Uint8Array([37, 80, 68, 70]);
const mockCache = new Map<string, Uint8Array | Error>();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return {
      async bytes() {
        const content = mockCache.get(uri);
        if (content instanceof Error) throw content;
        return content;
      },
      delete: () => mockCache.delete(uri),
    };
  },
}));

function printerWrites(content: Uint8Array | Error) {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const uri = 'file:///cache/Print/0b9c.pdf';
    mockCache.set(uri, content);
    return { uri, numberOfPages: 1 };
  });
}

test('prints on A4 in whole points, whatever the system font size', async () => {
  printerWrites(PDF);
  expect(await printer.print('<p>Hello</p>')).toBe(PDF);
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '<p>Hello</p>', width: 595, height: 842, textZoom: 100 }),
  );
});

test('sets 15 mm margins on iOS, and leaves them to the HTML on Android', async () => {
  printerWrites(PDF);
  await printer.print('');
  const side = expect.closeTo(42.5, 1);
  const [{ margins } = {}] = jest.mocked(printToFileAsync).mock.lastCall!;
  expect([printer.setsMargins, margins]).toEqual(
    Platform.OS === 'ios'
      ? [true, { top: side, right: side, bottom: side, left: side }]
      : [false, undefined],
  );
});

test('leaves no PDF in the cache, even when it cannot be read', async () => {
  printerWrites(PDF);
  await printer.print('');
  expect(mockCache.size).toBe(0);

  printerWrites(new Error('Unreadable'));
  await expect(printer.print('')).rejects.toThrow('Unreadable');
  expect(mockCache.size).toBe(0);
});
