@font-face {
  font-family: "Atkinson Hyperlegible Next";
  font-weight: 400;
  src: url("../../../../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf");
}

@font-face {
  font-family: "Atkinson Hyperlegible Next";
  font-weight: 600;
  src: url("../../../../assets/fonts/AtkinsonHyperlegibleNext-SemiBold.ttf");
}

@font-face {
  font-family: "Atkinson Hyperlegible Next";
  font-weight: 700;
  src: url("../../../../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf");
}

@font-face {
  font-family: "Atkinson Hyperlegible Next";
  font-weight: 800;
  src: url("../../../../assets/fonts/AtkinsonHyperlegibleNext-ExtraBold.ttf");
}

:root {
  --sidebar-width: 14.5rem;
  --page-margin: clamp(1rem, 2.35vw, 2rem);
}

body {
  background: var(--color-background);
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
  text-wrap: pretty;
}

svg {
  flex-shrink: 0;
}

/* Mantine draws the ring on its own controls. This covers scroll areas and recovered focus. */
@layer mantine {
  :where([tabindex]:not([role="dialog"], [data-autofocus]):focus-visible) {
    border-radius: var(--mantine-radius-md);
    outline: 2px solid var(--mantine-primary-color-filled);
    outline-offset: -2px;
  }
}

@page {
  size: A4;
  margin: 18mm 16mm;

  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    font:
      8pt "Atkinson Hyperlegible Next",
      sans-serif;
  }
}

@media print {
  body {
    background: none;
  }

  [data-print="hidden"] {
    display: none !important;
  }

  :root {
    --mantine-primary-color-filled: var(--color-text) !important;
    --mantine-color-primary-filled: var(--color-text) !important;
    color-scheme: light;
    font-size: 75%;
  }
}
