ul,
ol {
  padding-inline-start: 1.4em;
}

ol {
  padding-inline-start: calc(0.95em + var(--digits, 1) * 0.65em);
}

li + li,
li > :is(ul, ol):nth-child(n),
article .slice > :is(ul, ol).continued {
  margin-top: 4px;
}

li > p {
  margin-top: 8px;
}

li + li > p:first-child {
  margin-top: 10px;
}

li:not(:last-child) > :is(.code, .table, .diagram):last-child {
  margin-bottom: var(--gap);
}

li::marker {
  color: var(--faint);
}

/* Past this depth there would be no room left for the text. */
li li li li li li li :is(ul, ol) {
  padding: 0;
}

.resumed,
ul > .task {
  list-style: none;
}

/* A task's row is as tall as its touch target, and its box stands where a bullet would. */
li.task {
  --box: calc(5px + 1em);
  --room: max(0px, (var(--touch) - var(--prose-leading) * 1em) / 2);
  position: relative;
  margin-top: 0;
  padding-block: var(--room);
  padding-inline-start: calc(var(--box) + 12px);
}

ul > .task {
  margin-inline-start: -1.4em;
}

:not(.continued) > .task:first-child {
  margin-top: calc(var(--room) / -2);
}

li.task > p:first-child {
  margin-top: 0;
}

li.task > :is(ul, ol):last-child {
  margin-block: calc(var(--room) * 1.5) calc(var(--room) * -1);
}

.task input {
  --side: max(var(--touch), var(--prose-leading) * 1em);
  position: absolute;
  top: 0;
  inset-inline-start: calc((var(--box) - var(--side)) / 2);
  width: var(--side);
  height: var(--side);
  margin: 0;
  border: 0;
  background: none;
  font: inherit;
  -webkit-appearance: none;
  appearance: none;
  cursor: pointer;
}

.task input::before,
.task input:checked::after {
  content: '';
  position: absolute;
  inset: calc((var(--side) - var(--box)) / 2);
}

.task input::before {
  border: 2px solid var(--faint);
  border-radius: 32%;
  transition:
    background var(--quickly),
    transform var(--quickly);
}

.task input:active::before {
  transform: scale(0.88);
}

.task input:checked::before {
  border-color: var(--solid);
  background: var(--solid);
}

.task input:checked::after {
  --icon: url('lucide-static/icons/check.svg');
  background: var(--on-solid);
  -webkit-mask: var(--icon) center / 72% no-repeat;
  mask: var(--icon) center / 72% no-repeat;
}

.task input:checked + span {
  color: var(--faint);
}
