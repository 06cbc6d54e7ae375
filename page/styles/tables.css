.table {
  overflow: auto hidden;
  border: 1px solid var(--line);
  border-radius: var(--radius-block);
}

table {
  float: none;
  width: 100%;
  border-spacing: 0;
  font-size: 0.882rem;
  line-height: 1.4;
}

th,
td {
  padding: 9px 12px;
  vertical-align: top;
}

th {
  background: var(--panel);
}

th:not([align]) {
  text-align: start;
}

tr + tr > *,
thead + tbody > tr > * {
  border-top: 1px solid var(--line);
}

.brief {
  white-space: nowrap;
}

.medium {
  min-width: 8.5em;
}

.wordy {
  min-width: 14em;
}

/* A bare address would make its column wider than the screen. */
.wordy a {
  overflow-wrap: anywhere;
}

table.fixed {
  table-layout: fixed;
}

.table.continued thead {
  display: none;
}
