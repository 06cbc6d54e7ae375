const SAMPLE = `<p align="center"><a href="#a"><img src="a.png" alt="a"></a></p>

# The quick brown fox

Jumps over the **lazy** dog, *twice*, with \`code\`, a [link](https://example.com "title"),
[another][one], ![a badge](https://example.com/a.svg), ~~this~~ &amp; www.example.com: 0123456789.

## [Lists][one] and more

- [x] A task
- An item
  1. A step

> A quote

| A | Table |
|---|------:|
| a | b     |

\`\`\`js
code();
\`\`\`

Title
---

[one]: https://example.com
`;

/** Engines compile a regular expression on its second use, and apart for text beyond Latin-1. */
export const WARM_UP_TEXTS = [SAMPLE, SAMPLE, `${SAMPLE}\n—`, `${SAMPLE}\n—`];
