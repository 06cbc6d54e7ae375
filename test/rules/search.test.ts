import type { DocumentRecord } from '@/core/records';
import { searchByName } from '@/core/search';

const NAMES = [
  'Café budget',
  'Re\u0301sume\u0301',
  'Größe',
  'Łódź trip',
  'İzmir',
  'C++ (v2)',
  '会議メモ',
  "Today's plan",
];
const documents = NAMES.map((displayName) => ({ displayName }) as DocumentRecord);

test.each([
  ['CAFE', ['Café budget']],
  ['búdget  caf ', ['Café budget']],
  ['résumé', ['Re\u0301sume\u0301']],
  ['grosse', ['Größe']],
  ['lodz', ['Łódź trip']],
  ['izmir', ['İzmir']],
  ['c++ (', ['C++ (v2)']],
  ['メモ', ['会議メモ']],
  ['today’s', ["Today's plan"]],
  ['p', ['Łódź trip', "Today's plan"]],
  ['.*', []],
  [' ', NAMES],
])('searching for %j', (query, found) => {
  expect(searchByName(documents, query).map(({ displayName }) => displayName)).toEqual(found);
});
