.monthName {
  font-size: var(--mantine-font-size-md);
  font-weight: 700;
}

.weekday {
  color: var(--color-muted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.monthControl,
.day {
  border-radius: 50%;

  &:hover {
    background: var(--color-raised);
  }
}

.day {
  font-weight: 600;

  &[data-outside] {
    color: var(--color-muted);
    font-weight: 400;
    opacity: 1;
  }

  &[data-today] {
    border-color: var(--color-muted);
  }

  &[data-selected] {
    background: var(--color-accent);
    color: var(--color-on-accent);
    font-weight: 800;
  }
}
