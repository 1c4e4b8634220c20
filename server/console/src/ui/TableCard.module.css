.container {
  position: relative;
}

.table {
  font-size: var(--mantine-font-size-md);

  thead th {
    color: var(--color-muted);
    font-size: var(--mantine-font-size-sm);
    font-weight: 600;
    line-height: 1.3;
  }

  tbody th,
  [data-wrap="anywhere"] {
    overflow-wrap: anywhere;
  }

  [data-wrap="never"] {
    white-space: nowrap;
  }

  tr > :first-child {
    padding-left: 1rem;
  }

  tr > :last-child {
    padding-right: 1rem;
  }
}

@media screen and (width < 70em) {
  .table {
    font-size: 0.9375rem;
  }
}

@media screen and (width < 48em) {
  .table {
    font-size: var(--mantine-font-size-sm);
  }
}

@media print {
  div.card {
    border: 0;
  }

  .container > * {
    min-width: 0;
  }
}
