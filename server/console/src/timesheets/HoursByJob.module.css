.chart {
  display: grid;
  grid-template-columns: fit-content(45%) 1fr auto;
  align-items: center;
  gap: 0.75rem 1.5rem;
}
