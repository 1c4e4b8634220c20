.frame {
  position: relative;
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-inverse);
}

.pages {
  display: grid;
  align-content: safe center;
  gap: 1rem;
  height: 100%;
  padding: 1.5rem 1.5rem 4rem;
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
