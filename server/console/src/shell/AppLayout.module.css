.layout {
  display: flex;
}

.content {
  flex: 1;
  min-width: 0;
  max-width: 90rem;
  padding: 1.5rem 2rem 5rem;
}

.skipLink {
  position: fixed;
  top: 0.5rem;
  left: 0.5rem;
  z-index: 10;

  &:not(:focus) {
    transform: translateY(-200%);
  }
}

@media (width < 48em) {
  .layout {
    flex-direction: column;
  }

  .content {
    padding-inline: 1rem;
  }
}

@media print {
  .content {
    padding: 0;
  }
}
