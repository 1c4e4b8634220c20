import type { ReactNode } from "react";

import { TabScreen } from "../session/TabScreen";

export function CaptureScreen(): ReactNode {
  return <TabScreen title="Capture">{null}</TabScreen>;
}
