.doubtful {
  input:not([data-error]) {
    border-color: var(--color-warning);
    background: color-mix(in srgb, var(--color-warning-surface) 45%, var(--color-surface));
  }

  :global(.mantine-InputWrapper-description) {
    color: var(--color-warning);
    font-weight: 600;
  }
}
