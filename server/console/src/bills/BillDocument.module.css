.frame {
  --mantine-primary-color-filled: var(--color-accent);
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-inverse);
}

.pages {
  display: grid;
  align-content: safe center;
  gap: 1rem;
  flex: 1;
  padding: 0 1rem 1rem;
  overflow: auto;
}

.page {
  width: 100%;
  border-radius: var(--mantine-radius-sm);

  &[data-zoomed] {
    width: 200%;
  }

  /* A square box keeps its size when it is rotated. */
  &[data-sideways] {
    aspect-ratio: 1;
    object-fit: contain;
  }
}
