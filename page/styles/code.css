code,
kbd,
samp,
tt,
pre {
  font-family: var(--mono);
  font-variant-ligatures: none;
}

code,
kbd,
samp,
tt {
  padding: 0.12em 0.36em;
  border-radius: 6px;
  background: var(--panel);
  font-size: 0.84em;
  unicode-bidi: plaintext;
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}

kbd {
  border: 1px solid var(--line);
  border-bottom-width: 2px;
}

.code {
  position: relative;
  border-radius: var(--radius-block);
  background: var(--panel);
  color: var(--ink);
  text-align: left;
}

/* A long press copies the block, and must not start a selection as well. */
@media (pointer: coarse) {
  .code {
    -webkit-user-select: none;
    user-select: none;
    -webkit-touch-callout: none;
  }
}

.code-bar {
  padding: 12px var(--touch) 5px 12px;
  color: var(--faint);
  font-size: var(--code-size);
  -webkit-user-select: none;
  user-select: none;
}

.copy {
  --icon: url('lucide-static/icons/copy.svg');
}

/* The lines are no taller than the font's box-drawing strokes, so that those join. */
pre {
  margin: 0;
  padding: 0 12px 12px;
  overflow: auto hidden;
  font-size: var(--code-size);
  line-height: var(--code-leading);
  white-space: pre;
  overflow-wrap: normal;
  tab-size: 4;
}

pre code {
  padding: 0;
  background: none;
  font-size: inherit;
  unicode-bidi: normal;
}

.code.continued .code-bar {
  display: none;
}

.code.continues pre {
  padding-bottom: 0;
}

:is(.code, .table).continued {
  border-top: 0;
  border-top-left-radius: 0;
  border-top-right-radius: 0;
}

:is(.code, .table).continues {
  border-bottom: 0;
  border-bottom-right-radius: 0;
  border-bottom-left-radius: 0;
}

.code.continues pre,
.table.continues {
  scrollbar-width: none;
}

.hljs-comment,
.hljs-quote,
.hljs-meta {
  color: var(--faint);
}

.hljs-keyword,
.hljs-doctag,
.hljs-selector-tag,
.hljs-template-tag,
.hljs-variable.language_ {
  color: var(--violet);
}

.hljs-string,
.hljs-regexp,
.hljs-addition,
.hljs-code {
  color: var(--green);
}

.hljs-number,
.hljs-literal,
.hljs-symbol,
.hljs-bullet {
  color: var(--amber);
}

.hljs-title,
.hljs-section,
.hljs-link,
.hljs-selector-id,
.hljs-selector-class {
  color: var(--accent);
}

.hljs-type,
.hljs-built_in,
.hljs-title.class_,
.hljs-attr,
.hljs-attribute {
  color: var(--teal);
}

.hljs-name,
.hljs-variable,
.hljs-template-variable {
  color: var(--pink);
}

.hljs-deletion {
  color: var(--danger);
}

.hljs-subst {
  color: var(--ink);
}
