/* Alerts, front matter and footnotes. */

.alert {
  --tone: var(--accent);
  --alert-icon: url('lucide-static/icons/info.svg');
  border-color: var(--tone);
}

.alert.tip {
  --tone: var(--green);
  --alert-icon: url('lucide-static/icons/lightbulb.svg');
}

.alert.important {
  --tone: var(--violet);
  --alert-icon: url('lucide-static/icons/message-square-warning.svg');
}

.alert.warning {
  --tone: var(--amber);
  --alert-icon: url('lucide-static/icons/triangle-alert.svg');
}

.alert.caution {
  --tone: var(--danger);
  --alert-icon: url('lucide-static/icons/octagon-alert.svg');
}

.alert-title {
  --icon: var(--alert-icon);
  display: flex;
  align-items: center;
  gap: 6px;
  margin: 0;
  padding-top: 1px;
  color: var(--tone);
  font-size: 0.882rem;
  font-weight: 700;
}

.alert-title + * {
  margin-top: 2px;
}

.front-matter {
  display: grid;
  grid-template-columns: fit-content(40%) minmax(0, 1fr);
  gap: 6px 16px;
  padding: 12px 14px;
  border-radius: var(--radius-block);
  background: var(--panel);
  font-size: 0.824rem;
  line-height: 1.4;
}

.front-matter dt {
  margin: 0;
  color: var(--faint);
  font-weight: 400;
  overflow-wrap: anywhere;
}

.front-matter dd {
  margin: 0;
  white-space: pre-wrap;
}

.footnotes {
  margin-top: 10px;
  color: var(--soft);
  font-size: 0.882rem;
}

.footnotes[start='1'] {
  margin-top: 28px;
  padding-top: var(--gap);
  border-top: 1px solid var(--line);
}

.back {
  --icon: url('lucide-static/icons/undo-2.svg');
}

.back::before {
  vertical-align: -0.15em;
}

/* These two links are one character wide, so each reaches beyond what is seen. */
sup > a,
.back {
  position: relative;
  padding: 0 0.1em;
}

:is(sup > a, .back)::after {
  content: '';
  position: absolute;
  inset: calc(50% - var(--touch) / 2);
}
