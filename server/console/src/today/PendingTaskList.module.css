/* Each row decides for itself whether to render, so the last row, the empty state, shows only when it is alone. */
.section li:last-child:not(:only-child) {
  display: none;
}
