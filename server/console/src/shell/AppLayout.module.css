.layout {
  display: flex;
}

.content {
  flex: 1;
  min-width: 0;
  max-width: 90rem;
  padding: 1.5rem var(--page-margin) 5rem;
  outline: none;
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
}

@media print {
  .content {
    padding: 0;
  }
}
