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

body {
  background: var(--color-background);
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

svg {
  flex-shrink: 0;
}

@media print {
  body {
    background: none;
  }

  [data-print="hidden"] {
    display: none !important;
  }

  :root {
    color-scheme: light;
    font-size: 75%;
  }
}
