.document {
  max-width: 56rem;
  padding: clamp(1rem, 4vw, 3rem);
  overflow-x: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: 2rem;
  break-inside: avoid;
}

.lines {
  width: 100%;
  margin-block: 2rem 1.5rem;
  border-collapse: collapse;

  th,
  td {
    padding: 0.55rem 0 0.55rem 1.25rem;
    border-bottom: 1px solid var(--color-border);
    text-align: right;
    vertical-align: top;
    white-space: nowrap;
  }

  th {
    border-bottom: 2px solid var(--color-text);
    font-size: var(--mantine-font-size-sm);
  }

  tr {
    break-inside: avoid;
  }

  tr > :first-child {
    min-width: 10rem;
    padding-left: 0;
    text-align: left;
    white-space: normal;
  }
}

/* A unit is free text, so a long one wraps. */
.quantity {
  width: max-content;
  max-width: 8rem;
  margin-left: auto;
  white-space: normal;
}

.voidStamp {
  margin: 0 0 2rem;
  padding: 0.75rem;
  border: 2px solid;
  border-radius: var(--mantine-radius-md);
  color: var(--color-danger);
  font-weight: 700;
  text-align: center;
}

@media print {
  .document {
    max-width: none;
    padding: 0;
    overflow: visible;
    border: 0;
  }
}
