import type { ReactNode } from "react";

import { TabScreen } from "../session/TabScreen";

export function MeScreen(): ReactNode {
  return <TabScreen title="Me">{null}</TabScreen>;
}
