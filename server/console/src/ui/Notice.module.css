.text :is(a, button) {
  color: inherit;
  font: inherit;
  text-decoration: underline;
}
