.workerColumn {
  min-width: 6.5rem;

  /* Here the column also holds the base pay. */
  @media (62em <= width < 75em) {
    min-width: 9.25rem;
  }
}

.hoursColumn {
  width: 7%;

  @media (width >= 75em) {
    width: 7.5%;
  }
}

.keyboardHint {
  visibility: hidden;

  table:has(td :focus-visible) & {
    visibility: visible;
  }
}
