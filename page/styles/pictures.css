/* Images, diagrams and formulas. */

img {
  max-width: 100%;
  object-fit: contain;
  vertical-align: middle;
}

img[width] {
  height: auto;
}

/* Its clear border makes the touch target taller than the chip. */
.image {
  --icon: url('lucide-static/icons/image-off.svg');
  display: inline-flex;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  min-height: var(--touch);
  padding: 4px 9px 4px 8px;
  border-block: 2px solid transparent;
  border-radius: var(--radius-tile) / calc(var(--radius-tile) + 2px);
  background: var(--panel) padding-box;
  color: var(--soft);
  font-size: var(--code-size);
  font-weight: 400;
  letter-spacing: 0;
  line-height: 1.2;
  text-align: start;
  vertical-align: middle;
}

.image > span {
  min-width: 0;
}

.image small {
  display: block;
  color: var(--faint);
  font-size: 0.85em;
}

button.image {
  --icon: url('lucide-static/icons/image-down.svg');
  color: var(--ink);
}

button.image::before {
  color: var(--accent);
}

.image.failed::before {
  color: var(--amber);
}

.image.loading::before {
  animation: waiting 600ms infinite alternate;
}

@keyframes waiting {
  to {
    opacity: 0.2;
  }
}

.diagram:not(.broken) {
  position: relative;
  min-height: var(--touch);
  padding: 12px;
  /* Clears the expand icon. In print, `--touch` is 0 and there is no icon. */
  padding-top: max(12px, var(--touch) - 12px);
  border: 1px solid var(--line);
  border-radius: var(--radius-block);
  overflow: hidden;
  cursor: pointer;
}

.diagram:empty {
  display: grid;
  place-items: center;
  height: 220px;
}

.diagram:empty::before {
  content: 'Drawing the diagram…';
  color: var(--faint);
  font-size: var(--code-size);
}

.diagram > svg {
  display: block;
  max-width: 100%;
  height: auto;
  margin: 0 auto;
}

.diagram > .code {
  margin: 0;
}

.expand {
  --icon: url('lucide-static/icons/maximize-2.svg');
}

.diagram-note {
  --icon: url('lucide-static/icons/triangle-alert.svg');
  display: flex;
  align-items: center;
  gap: 7px;
  color: var(--amber);
}

.maths {
  direction: ltr;
  unicode-bidi: isolate;
}

.maths:not(.typeset) {
  color: var(--soft);
  font-family: var(--mono);
  font-size: 0.84em;
  font-variant-ligatures: none;
  white-space: pre-wrap;
}

.maths.display {
  position: relative;
  display: block;
  margin-top: 8px;
  padding: 6px 0;
  overflow: auto hidden;
}

.maths .katex-display {
  margin: 0;
}

.maths .katex {
  font-size: 1.12em;
}

/* Word joiners keep a bracket or a comma on the same line as its formula. */
.maths:not(.display) .katex-html > * {
  display: inline;
}

.maths:not(.display) .katex-html > :first-child::before,
.maths:not(.display) .katex-html > :last-child::after {
  content: '\2060';
}

/* A long formula still breaks between its terms. */
.maths:not(.display) .katex-html > * + *::before {
  content: '\200b';
  white-space: normal;
}

/* TeX can put ink anywhere, and must not cover the rest of the page. */
@media screen {
  .has-maths {
    clip-path: inset(-0.5em -5em);
  }
}
