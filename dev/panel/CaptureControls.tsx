import type { ReactNode } from "react";

export function CaptureControls(): ReactNode {
  return null;
}
