import type { ReactNode } from "react";

export function ScannerControls(): ReactNode {
  return null;
}
