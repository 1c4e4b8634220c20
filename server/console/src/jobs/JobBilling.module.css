.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1rem 1.5rem;
}

@media (width >= 62em) {
  .layout {
    grid-template: auto 1fr / minmax(0, 1fr) clamp(16rem, 34%, 22.5rem);
  }

  .summary {
    position: sticky;
    top: 1.5rem;
    grid-row: span 2;
    margin-top: 2rem;
  }
}
