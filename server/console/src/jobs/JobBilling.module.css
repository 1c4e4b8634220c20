.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 22.5rem;
  align-items: start;
  gap: 1.5rem;
}

.summary {
  --mantine-color-dimmed: var(--color-on-inverse-muted);
  --mantine-color-anchor: var(--color-on-inverse);
  --mantine-primary-color-filled: var(--color-accent);
  position: sticky;
  top: 1.5rem;
  margin-top: 1.75rem;
  padding: 1.5rem;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-inverse);
  color: var(--color-on-inverse);

  button:disabled {
    background: var(--color-inverse-raised);
    color: var(--color-on-inverse-muted);
  }
}

@media (width < 70em) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }

  .summary {
    margin-top: 0;
  }
}
