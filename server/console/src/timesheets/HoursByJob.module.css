.chart {
  display: grid;
  grid-template-columns: minmax(8rem, 2fr) 5fr auto;
  align-items: center;
  gap: 0.75rem 1.5rem;
}
