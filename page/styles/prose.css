p,
ul,
ol,
dl,
blockquote,
details,
figure,
.code,
.table,
.alert {
  margin: var(--gap) 0 0;
}

:where(blockquote, li, dd, td, th) > :first-child:is(p, ul, ol, blockquote, h1, h2, h3, h4) {
  margin-top: 0;
}

h1,
h2,
h3,
h4,
h5,
h6 {
  margin: 22px 0 0;
  font-size: 1rem;
  line-height: 1.25;
}

/* Large text is scaled less than prose is, so that a word of it still fits a phone. */
h1 {
  margin-top: 30px;
  font-size: calc(1rem + 11px);
  letter-spacing: -0.022em;
}

h2 {
  margin-top: 26px;
  padding-bottom: 7px;
  border-bottom: 1px solid var(--line);
  font-size: calc(1rem + 4px);
  letter-spacing: -0.016em;
}

h3 {
  font-size: calc(1rem + 1.5px);
  letter-spacing: -0.01em;
}

h5,
h6 {
  color: var(--soft);
  font-size: 0.9rem;
}

a[href] {
  color: var(--accent);
  text-decoration: underline 1px var(--accent-wash);
  text-underline-offset: 0.2em;
  /* iOS would load the link to preview it. */
  -webkit-touch-callout: none;
}

:is(h1, h2, h3, h4, h5, h6, sup) a[href] {
  text-decoration: none;
}

blockquote,
.alert {
  padding-inline-start: 14px;
  border-inline-start: 3px solid var(--line);
}

blockquote {
  color: var(--soft);
}

/* Past this depth there would be no room left for the text. */
blockquote blockquote blockquote blockquote blockquote blockquote blockquote {
  padding: 0;
  border: 0;
}

hr {
  margin: 24px 0 10px;
  border: 0;
  border-top: 1px solid var(--line);
}

sub,
sup {
  line-height: 0;
}

mark {
  padding: 0 0.1em;
  border-radius: 3px;
  background: var(--star-wash);
  color: var(--ink);
}

dt {
  margin-top: 8px;
  font-weight: 700;
}

dd {
  margin-inline-start: 20px;
}

figcaption {
  color: var(--faint);
  font-size: 0.85rem;
}

details {
  padding: 0 14px;
  border: 1px solid var(--line);
  border-radius: var(--radius-block);
}

details[open] {
  padding-bottom: 14px;
}

summary {
  --icon: url('lucide-static/icons/chevron-right.svg');
  position: relative;
  display: block;
  min-height: var(--touch);
  padding-block: 9px;
  padding-inline-start: 1.4em;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary::before {
  position: absolute;
  top: calc(9px + 0.22em);
  inset-inline-start: -0.15em;
  color: var(--faint);
  transition: transform var(--quickly);
}

details[open] > summary::before {
  transform: rotate(90deg);
}

summary > :is(h1, h2, h3, h4, h5, h6, p) {
  display: inline;
  border: 0;
  font-size: inherit;
}

summary + * {
  margin-top: 2px !important;
}

.plain {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
