.row {
  break-inside: avoid;
  vertical-align: top;
}

.date {
  white-space: nowrap;
}

.trips {
  overflow-wrap: anywhere;
}
