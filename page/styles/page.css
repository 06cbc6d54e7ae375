/* Colours, radii and sizes are variables made from the app's tokens when the page is built. */

* {
  box-sizing: border-box;
}

html {
  --gap: 14px;
  --mono: 'JetBrains Mono', ui-monospace, monospace;
  font-size: calc(var(--prose-size) * var(--text-scale, 1));
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
  overflow-anchor: none;
}

html[data-scheme] {
  background: var(--paper);
}

html[data-scheme='dark'] {
  --panel: var(--surface);
}

html[data-scheme='light'] {
  --panel: var(--canvas);
}

body {
  margin: 0;
  color: var(--ink);
  font-family: Inter, system-ui, sans-serif;
  line-height: var(--prose-leading);
  overflow-wrap: break-word;
  overflow-anchor: none;
}

article {
  max-width: var(--column);
  margin: 0 auto;
  padding: 16px 20px calc(24px + var(--bottom-inset, 0px));
  /* Nothing in a document can make the page scroll sideways. */
  overflow-x: clip;
}

/* Blocks have a margin above and none below, so it makes no difference where slices are cut. */
.slice {
  display: flow-root;
}

article .slice:first-child > :first-child,
article .slice > .continued {
  margin-top: 0;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:is(a, button, summary):active {
  opacity: 0.6;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

/* Whatever sets --icon is drawn with that icon before it, in the colour of its text. */
:is(.icon-button, .alert-title, .diagram-note, .image, .back, .empty, summary)::before {
  content: '';
  display: inline-block;
  flex: none;
  width: 1.1em;
  height: 1.1em;
  background: currentColor;
  -webkit-mask: var(--icon) center / contain no-repeat;
  mask: var(--icon) center / contain no-repeat;
}

.icon-button {
  position: absolute;
  top: 0;
  right: 0;
  display: grid;
  place-items: center;
  width: var(--touch);
  height: var(--touch);
  color: var(--faint);
  font-size: 15px;
}

.empty {
  --icon: url('lucide-static/icons/file.svg');
  display: grid;
  justify-items: center;
  gap: 12px;
  margin-top: 28vh;
  color: var(--faint);
}

.empty::before {
  font-size: 36px;
}

mark.match {
  padding: 0;
  border-radius: 2px;
  scroll-margin-inline: 48px;
}

mark.current {
  background: var(--star);
  color: #000;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
