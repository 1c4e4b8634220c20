.card {
  --mantine-color-dimmed: var(--color-on-inverse-muted);
  --mantine-color-anchor: var(--color-on-inverse);
  --mantine-color-disabled: var(--color-inverse-raised);
  --mantine-color-disabled-color: var(--color-on-inverse-muted);
  --mantine-primary-color-filled: var(--color-accent);
  padding: 1.5rem;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-inverse);
  color: var(--color-on-inverse);
}
