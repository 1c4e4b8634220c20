.button {
  --button-height-md: 2.75rem;
  font-weight: 700;
  flex-shrink: 0;

  @media print {
    display: none;
  }
}

.card {
  border: 1px solid var(--color-border);
  background: var(--color-surface);

  /* An empty or loading state inside a card has no frame of its own. */
  & & {
    padding-inline: 0;
    border: 0;
  }
}

.dropdown,
.notification {
  border: 1px solid var(--color-strong-border);
  background: var(--color-surface);
  box-shadow: 0 0.75rem 2rem var(--color-shadow);
}

.dropdown {
  overflow-y: auto;
}

.checkbox:not(:checked, :disabled) {
  border-color: var(--color-muted);
}

.modal {
  border: 1px solid var(--color-border);
  /* Keeps a focused field clear of the sticky header and footer. */
  scroll-padding-block: 6rem 7rem;
}

.drawer {
  background: var(--color-background);
}

.dialogTitle {
  font-size: var(--mantine-h2-font-size);
  font-weight: 700;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

.modalHeader {
  padding-block: 1rem 0.5rem;
}

.inputWrapper {
  --input-height-md: 2.75rem;
  --input-bg: var(--color-surface);

  &:not([data-error]) {
    --input-bd: var(--color-strong-border);
  }
}

.input {
  text-overflow: ellipsis;

  &:disabled {
    color: var(--color-muted);
    opacity: 1;
  }

  &:is(textarea) {
    padding-block: 0.55rem;
  }

  &:focus-within {
    box-shadow: 0 0 0 1px var(--input-bd);
  }
}

.inputLabel {
  margin-bottom: 0.25rem;
  color: var(--color-muted);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.inputDescription {
  margin-top: 0.25rem;
}

.inputError + .inputDescription {
  display: none;
}

.menuItem {
  min-height: 2.5rem;
  font-size: var(--mantine-font-size-md);
  font-weight: 600;
}

.progress {
  background: var(--color-raised);
  print-color-adjust: exact;
}

.progressBar {
  border-radius: inherit;
}

.notificationIcon {
  color: var(--color-surface);
}

.notificationText {
  color: var(--color-text);
  font-size: var(--mantine-font-size-md);
  font-weight: 600;
}

.option:is(:hover, [data-combobox-selected]) {
  background: var(--color-raised);
  color: var(--color-text);
}

.segments,
.segmentIndicator {
  background: var(--color-raised);
  box-shadow: none;
}

.segmentLabel {
  padding: 0 1.125rem;
  line-height: 2.25rem;
}

.pageControl {
  border: 0;
  background: var(--color-raised);
}

.segmentLabel,
.pageControl {
  color: var(--color-muted);
  font-weight: 700;

  &[data-active] {
    background: var(--color-text);
    color: var(--color-surface);
  }

  &::before {
    display: none;
  }
}
