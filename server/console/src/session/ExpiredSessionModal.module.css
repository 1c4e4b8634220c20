/* Hides the page and its dialogs from screen readers and printers too. */
body:has(.portal) > :not(.portal) {
  visibility: hidden;
}
