.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 0.5rem;
  width: 14.5rem;
  height: 100dvh;
  padding: 0.75rem;
  overflow-y: auto;
  background: var(--color-inverse);
  color: var(--color-on-inverse);
}

.items {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  gap: 2px;
}

.item {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  padding-inline: 0.75rem;
  border-radius: var(--mantine-radius-md);
  color: var(--color-on-inverse-muted);
  font-weight: 600;
  text-decoration: none;

  &:hover,
  &[aria-current="page"] {
    background: var(--color-inverse-raised);
  }

  &[aria-current="page"] {
    color: var(--color-accent);
  }

  &:focus-visible {
    outline: 2px solid var(--color-accent);
    outline-offset: -2px;
  }
}

.count {
  margin-left: auto;
}

@media (width < 48em) {
  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    width: auto;
    height: auto;
  }

  .items {
    flex-flow: row wrap;
    order: 1;
    width: 100%;
  }
}
