.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1.25rem;
}

@media (width >= 62em) {
  .layout {
    grid-template-columns: minmax(0, 1fr) minmax(26rem, 1fr);
  }

  .document {
    position: sticky;
    top: 1.5rem;
  }
}
