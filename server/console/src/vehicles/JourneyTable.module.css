.row {
  break-inside: avoid;
  vertical-align: top;
}
