.keyboardHint {
  visibility: hidden;

  table:has(td :focus-visible) & {
    visibility: visible;
  }
}
