import type { ReactNode } from "react";

import { TabScreen } from "../session/TabScreen";

export function VehicleScreen(): ReactNode {
  return <TabScreen title="Vehicle">{null}</TabScreen>;
}
