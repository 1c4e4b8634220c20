/* The last row is the empty state. Only each task row knows whether it has anything to show. */
.list > li:last-child:not(:only-child) {
  display: none;
}
