.days {
  display: grid;
  flex: 1 1 22rem;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 0.5rem;
  max-width: 34rem;
  margin: 0;
  padding: 0;
}

.day {
  display: grid;
  gap: 0.25rem;
  color: var(--color-on-inverse-muted);
  font-size: var(--mantine-font-size-sm);
  text-align: center;

  &[aria-current="date"] {
    color: var(--color-accent);
    font-weight: 700;
  }
}

.track {
  display: grid;
  align-items: end;
  height: 4.5rem;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--color-inverse-raised);
}
