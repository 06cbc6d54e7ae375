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
  gap: 8px;
  max-width: 100%;
  min-height: var(--touch);
  padding: 6px 12px 6px 10px;
  border-block: 4px solid transparent;
  border-radius: var(--radius-tile) / calc(var(--radius-tile) + 4px);
  background: var(--panel) padding-box;
  color: var(--soft);
  font-size: var(--code-size);
  font-weight: 400;
  letter-spacing: 0;
  line-height: 1.3;
  text-align: start;
  vertical-align: middle;
}

.image > span {
  min-width: 0;
}

.image small {
  margin-inline-start: 2px;
  color: var(--faint);
  font-size: 0.92em;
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
