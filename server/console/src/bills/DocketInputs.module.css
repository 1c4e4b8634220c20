.doubtful {
  input:not([data-error], :checked) {
    border-color: var(--color-warning);
    background: color-mix(in srgb, var(--color-warning-surface) 45%, var(--color-surface));
  }

  :global(.mantine-InputWrapper-description),
  :global(.mantine-Checkbox-description) {
    color: var(--color-warning);
    font-weight: 600;
  }
}
