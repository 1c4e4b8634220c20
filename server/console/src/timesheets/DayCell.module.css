.button {
  min-width: 2.75rem;
  min-height: 2.75rem;
  border-radius: var(--mantine-radius-md);

  &:hover {
    background: var(--color-raised);
  }
}
