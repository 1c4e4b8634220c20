.container {
  position: relative;
}

.table {
  font-size: var(--mantine-font-size-md);

  thead th {
    color: var(--color-muted);
    font-size: var(--mantine-font-size-sm);
    font-weight: 600;
    white-space: nowrap;
  }

  tbody th {
    overflow-wrap: anywhere;
  }

  [data-sticky] {
    position: sticky;
    right: 0;
    background: var(--color-surface) padding-box;
  }

  tr > :first-child {
    padding-left: 1rem;
  }

  tr > :last-child {
    padding-right: 1rem;
  }
}

@media print {
  .container > * {
    min-width: 0;
  }
}
