export { RootLayout as default } from "../src/shell/RootLayout";
export { RenderErrorScreen as ErrorBoundary } from "../src/shell/FailureScreen";
