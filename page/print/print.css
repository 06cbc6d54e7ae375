/* Laid over the page's own styles. The app's text size and theme never reach it. */

html {
  --gap: 10px;
  --touch: 0px;
  --radius-block: 8px;
  font-size: 13.5px;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

/* Some PDF readers copy a ligature or an alternate glyph as the wrong character. */
body {
  font-variant-ligatures: none;
  text-rendering: geometricPrecision;
}

/* iOS lays a page out narrower than Android does, but shrinks content that has a set width. */
article {
  width: var(--paper-width);
  padding: 0;
}

h1 {
  font-size: 26px;
}
h2 {
  font-size: 19px;
}
h3 {
  font-size: 15.5px;
}

tr,
img,
figure:not(.broken),
.line,
.maths.display,
.together {
  break-inside: avoid;
}

h1,
h2,
h3,
h4,
h5,
h6,
summary,
thead,
dt,
.code-bar,
.alert-title,
.headings,
.introduction,
.line:first-child:not(:last-child) {
  break-after: avoid;
}

hr,
.line + .line:last-child {
  break-before: avoid;
}

/* iOS ignores `break-after`, so headings also claim room for the lines that follow them. */
.headings {
  margin-bottom: -64px;
  padding-bottom: 64px;
  break-inside: avoid;
}

.slice > :first-child > :first-child {
  margin-top: 0;
}

img {
  max-height: calc(var(--paper-height) - 160px);
}

.diagram > svg {
  max-height: calc(var(--paper-height) - var(--lead-in, 120px) - 64px);
}

/* Positioned boxes are painted last, which would put their text out of order in a selection. */
.code,
li.task,
summary,
sup > a,
.diagram:not(.broken) {
  position: static;
}

sup > a::after {
  display: none;
}

/* Nothing scrolls on paper, and what could scroll cannot be broken across pages. */
pre,
.table,
.maths.display {
  overflow: visible;
}

.code {
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
  padding-block: 9px;
}

.code-bar {
  padding-top: 0;
}

.code pre {
  padding-bottom: 0;
}

.line {
  display: block;
  padding-left: var(--hang, 0px);
  text-indent: calc(var(--hang, 0px) * -1);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* In a cell, code wraps, or it would decide the table's width. */
.shrunk .line,
.proof .line:not(table *) {
  white-space: pre;
}

/* Lines shrink by a transform, because Android's WebView has no font size under 8px. */
.shrunk .line {
  line-height: calc(var(--code-leading) * var(--shrink));
  transform: scale(var(--shrink));
  transform-origin: left;
}

.maths.shrunk > * {
  display: block;
  transform: scale(var(--shrink));
  transform-origin: left;
}

/* A frame would run on to the foot of the page where the table breaks. */
.table {
  border: 0;
}

tr:last-child > td {
  border-bottom: 1px solid var(--line);
}

thead th:first-child {
  border-start-start-radius: var(--radius-block);
}

thead th:last-child {
  border-start-end-radius: var(--radius-block);
}

th,
td {
  padding: 0.5em 0.8em;
}

.tight :is(th, td) {
  min-width: 0;
  padding-inline: 0.5em;
  white-space: normal;
}

.tight .wordy,
:is(th, td).long-word {
  min-width: 10em;
}

.long-word,
.squeezed {
  overflow-wrap: anywhere;
}

.squeezed {
  table-layout: fixed;
}

.squeezed :is(th, td) {
  padding-inline: 1px;
}

/* The page's icons are masks, which a PDF holds as bitmaps and iOS prints as solid squares. */
:is(.alert-title, .diagram-note, .image, summary)::before {
  display: none;
}

summary {
  padding-inline-start: 0;
  font-weight: 700;
}

.image {
  padding: 3px 8px;
}

li.task {
  --room: 2px;
  padding-inline-start: 1.7em;
}

.task input {
  position: static;
  width: 14px;
  height: 14px;
  margin-top: 3px;
  margin-inline: -1.7em calc(1.7em - 14px);
  border: 1px solid var(--faint);
  border-radius: 4px;
  vertical-align: top;
}

.task input:checked {
  border-color: var(--solid);
  background: var(--solid);
}

.task input::before,
.task input:checked::after {
  content: none;
}

.task input:checked::before {
  content: '✓';
  position: static;
  display: block;
  border: 0;
  color: var(--on-solid);
  font: 700 14px / 13px var(--mono);
  text-align: center;
}
