import * as fc from 'fast-check';

import { displayNameFor, safeFileName } from '@/core/fileNames';
import { documentNameProblem, folderNameProblem, freeFolderName } from '@/core/names';
import type { Folder } from '@/core/records';

const foldersNamed = (...names: string[]) => names.map((name) => ({ id: name, name }) as Folder);

describe('a folder name', () => {
  const folders = foldersNamed('Thesis', 'Café', 'Straße');

  test.each([
    ['Recipes', null],
    ['Cafe', null],
    ['🙂'.repeat(60), null],
    [` ${'a'.repeat(60)} `, null],
    ['🙂'.repeat(61), 'Use 60 characters or fewer.'],
    ['', 'Enter a name.'],
    [' \n\u200b', 'Enter a name.'],
    [' tHESIS ', 'You already have a folder named “Thesis”.'],
    ['CAFE\u0301', 'You already have a folder named “Café”.'],
    ['STRASSE', 'You already have a folder named “Straße”.'],
  ])('%j: %s', (name, problem) => {
    expect(folderNameProblem(name, folders)).toBe(problem);
  });

  test('may be its own in another case', () => {
    expect(folderNameProblem('THESIS', folders, 'Thesis')).toBeNull();
  });

  test('is numbered until it is free, within the limit', () => {
    const longest = 'a'.repeat(60);
    expect(freeFolderName('Thesis', foldersNamed('thesis', 'Thesis 2'))).toBe('Thesis 3');
    expect(freeFolderName(longest, foldersNamed(longest))).toBe(`${'a'.repeat(58)} 2`);
  });
});

test.each([
  ['Week 9: graphs / trees', null],
  ['  ', 'Enter a name.'],
  ['a'.repeat(256), 'Use 255 characters or fewer.'],
])('the document name %j: %s', (name, problem) => {
  expect(documentNameProblem(name)).toBe(problem);
});

describe('a display name', () => {
  test.each([
    ['notes.md', 'notes'],
    ['Notes v1.2.MARKDOWN', 'Notes v1.2'],
    ['notes.txt', 'notes.txt'],
    ['two\nlines.md', 'two lines'],
    ['.md', 'Heading'],
    [null, 'Heading'],
    ['3f2b8c1e-9a4d-4e7b-8c21-0d5f6a7b8c9d', 'Heading'],
  ])('for the file %j is %j', (fileName, name) => {
    expect(displayNameFor(fileName, '# Heading')).toBe(name);
  });

  test.each([
    ['Intro\n\n## The **big** `plan` ##\n', 'The big plan'],
    ['# [Docs](https://example.com) ![badge](b.svg)', 'Docs'],
    ['# Learning C#', 'Learning C#'],
    ['#\u00a0Copied from the web', 'Copied from the web'],
    ['# _Why_ snake_case_names and List<Row>', 'Why snake_case_names and List<Row>'],
    ['Field plan\n===\n', 'Field plan'],
    ['<h1 align="center">Tidy</h1>\n\n## Use', 'Tidy'],
    ['```sh\n# a comment\n```\n# Real', 'Real'],
    ['---\n# a comment\ntitle: x\n---\n# Real', 'Real'],
    ['---\n\n# After a rule\n\n---\n', 'After a rule'],
    [`# ${'word '.repeat(50)}`, 'word '.repeat(16).trim()],
    ['#hashtag\n\n# \n', 'Untitled'],
    ['', 'Untitled'],
  ])('for the nameless text %j is %j', (text, name) => {
    expect(displayNameFor(null, text)).toBe(name);
  });
});

describe('a shared file name', () => {
  test.each([
    ['notes', 'notes.pdf'],
    ['Größe [v2] 100% #1 🙂', 'Größe [v2] 100% #1 🙂.pdf'],
    ['Week 9: a/b?', 'Week 9- a-b-.pdf'],
    ['../../up', '-..-up.pdf'],
    ['photo\u202egpj', 'photogpj.pdf'],
    ['...', 'Untitled.pdf'],
    ['漢'.repeat(255), `${'漢'.repeat(66)}.pdf`],
  ])('for %j is %j', (displayName, fileName) => {
    expect(safeFileName(displayName, 'pdf')).toBe(fileName);
  });

  test('always fits a file system and a URI', () => {
    const codeUnit = fc
      .oneof(fc.nat(0x7f), fc.nat(0xffff))
      .map((code) => String.fromCharCode(code));
    fc.assert(
      fc.property(fc.string({ unit: codeUnit, maxLength: 400, size: 'max' }), (displayName) => {
        const name = safeFileName(displayName, 'md');
        expect(name).toMatch(/^(?!\.)[^\0-\x1f\\/:*?"<>|]+\.md$/);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
        expect(decodeURIComponent(encodeURIComponent(name))).toBe(name);
      }),
      { seed: 1 },
    );
  });
});
