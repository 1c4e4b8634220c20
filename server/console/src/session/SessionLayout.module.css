.layout {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  min-height: 100dvh;
  background: var(--color-background);
}

.banner {
  display: grid;
  grid-template-rows: auto 1fr;
  align-items: center;
  padding: 2rem clamp(2rem, 4vw, 4rem) 5rem;
  background: var(--color-inverse);
  color: var(--color-on-inverse);
}

@media (width < 62em) {
  .layout {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .banner {
    padding: 0.5rem 1rem;
  }
}
