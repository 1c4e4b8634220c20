.row {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem;
  margin-left: 1rem;
  padding: 0.75rem 1rem 0.75rem 0;

  & + & {
    border-top: 1px solid var(--color-border);
  }
}

.icon {
  width: 2.75rem;
  height: 2.75rem;
  border-radius: var(--mantine-radius-md);
  background: var(--color-raised);
}
