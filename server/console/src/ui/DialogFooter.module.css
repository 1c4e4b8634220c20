.footer {
  margin: 0 calc(-1 * var(--mb-padding)) calc(-1 * var(--mb-padding));
  padding: 1rem var(--mb-padding);
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);

  @media (height >= 26em) {
    position: sticky;
    bottom: 0;
    z-index: 2;
  }
}
