.button {
  min-width: 2rem;
  min-height: 2.75rem;
  border-radius: var(--mantine-radius-md);
  font-size: inherit;
  text-align: right;

  &:hover {
    background: var(--color-raised);
  }
}

.value {
  display: inline-flex;
  align-items: center;
  gap: 0.2rem;
  padding: 0.125rem 0.5rem;
  border-radius: var(--mantine-radius-xl);
  vertical-align: middle;
  white-space: nowrap;
}
