.wideField {
  grid-column: 1 / -1;
}

.footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  padding-block: 0.75rem;
  border-top: 1px solid var(--color-border);
  background: var(--color-background);
}

/* Keeps a focused field clear of the sticky footer. */
:root:has(.footer) {
  scroll-padding-bottom: 8rem;
}
