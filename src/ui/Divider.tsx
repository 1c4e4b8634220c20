import type { ReactNode } from "react";
import { View } from "react-native";

import { useColors } from "./theme";

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  return <View style={{ height: 1, marginLeft: inset, backgroundColor: useColors().border }} />;
}
