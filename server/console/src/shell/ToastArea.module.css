.area {
  /* No wider than the document beside a bill's form. */
  max-width: clamp(19rem, 29vw, 28rem);

  @media (width >= 48em) {
    left: calc(var(--sidebar-width) + var(--page-margin));
  }
}
