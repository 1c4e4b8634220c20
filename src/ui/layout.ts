import { StyleSheet } from "react-native";

import { GAP } from "./theme";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: "center", justifyContent: "center" },
  column: { gap: GAP },
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  tightRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
