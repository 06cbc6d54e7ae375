.table {
  overflow: auto hidden;
  border: 1px solid var(--line);
  border-radius: var(--radius-block);
}

/* A shade at an edge says that more columns lie beyond it. At either end, paper slides over it. */
@media screen {
  .table {
    background:
      linear-gradient(to right, var(--paper) 50%, transparent) left / 40px 100% no-repeat local,
      linear-gradient(to left, var(--paper) 50%, transparent) right / 40px 100% no-repeat local,
      linear-gradient(to right, var(--line), transparent) left / 16px 100% no-repeat,
      linear-gradient(to left, var(--line), transparent) right / 16px 100% no-repeat;
  }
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
