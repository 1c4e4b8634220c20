.sidebar {
  --mantine-primary-color-filled: var(--color-accent);
  flex: none;
  width: var(--sidebar-width);
  background: var(--color-inverse);
  color: var(--color-on-inverse);
}

.panel {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
  height: 100dvh;
  padding: 0.75rem;
  overflow-y: auto;
  color-scheme: dark;
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0.75rem 0.375rem;
}

.menu {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  justify-content: space-between;
  gap: 0.5rem;
  color: var(--color-on-inverse-muted);
}

.items,
.account {
  display: grid;
  gap: 2px;
}

.account {
  padding-top: 0.75rem;
  border-top: 1px solid var(--color-inverse-raised);
}

.item {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  /* The 14 items shrink to fit a laptop's window. */
  min-height: clamp(2rem, (100dvh - 10.5rem) / 14, 2.75rem);
  padding-inline: 0.75rem;
  border-radius: var(--mantine-radius-md);
  color: inherit;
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
  min-width: 1.5rem;
  margin-left: auto;
  padding-inline: 0.4rem;
  border-radius: var(--mantine-radius-xl);
  background: color-mix(in srgb, currentColor 14%, transparent);
  font-size: var(--mantine-font-size-sm);
  line-height: 1.5rem;
  text-align: center;
}

@media (width < 48em) {
  .sidebar {
    width: auto;
  }

  .panel {
    height: auto;
    padding-block: 0.5rem;
  }

  .header {
    padding-block: 0;
  }

  .menu:not([data-expanded]) {
    display: none;
  }

  .items {
    grid-template-columns: repeat(auto-fill, minmax(11rem, 1fr));
  }
}
