import { countDiagrams } from '@/core/markdownFacts';

test.each([
  ['no fence', 'We use mermaid.', 0],
  ['both kinds of fence', '```mermaid\npie\n```\n\n~~~ mermaid title\npie\n~~~', 2],
  ['a list and a quote', '- ```mermaid\n  pie\n  ```\n\n> ```mermaid\n> pie\n> ```', 2],
  ['a fence left open', '```Mermaid\npie', 1],
  ['an example in a longer fence', '````md\n```mermaid\npie\n```\n````\n```mermaid\npie\n```', 1],
  ['an example in the other fence', '~~~\n```mermaid\npie\n```\n~~~', 0],
  ['inline code', '```mermaid``` draws it\n\n```mermaid\npie\n```', 1],
  ['another language', '```mermaidjs\npie\n```', 0],
])('counts diagrams: %s', (_, text, count) => {
  expect(countDiagrams(text)).toBe(count);
});
