.row {
  position: relative;

  &:hover {
    background: var(--color-background);
  }

  &[data-flagged] {
    background: color-mix(in srgb, var(--color-warning-surface) 35%, var(--color-surface));
  }
}

/* Extends the link's hit area over its row. */
.link::after {
  content: "";
  position: absolute;
  inset: 0;
}
