import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { layout } from "../../src/ui/layout";
import { Logo } from "../../src/ui/Logo";
import { Text } from "../../src/ui/Text";
import { useColors } from "../../src/ui/theme";
import { CaptureControls } from "./CaptureControls";
import { DeviceControls } from "./DeviceControls";
import { OfficeControls } from "./OfficeControls";
import { ScannerControls } from "./ScannerControls";

const MAX_HEIGHT = 830;

/** The app in a phone frame, beside controls for what a browser lacks. */
export function PreviewPage(): ReactNode {
  return (
    <View
      style={[layout.fill, layout.center, styles.page, { backgroundColor: useColors().raised }]}
    >
      <View style={styles.phone}>
        <iframe
          title="Utebook"
          src={window.location.href}
          allow="clipboard-read"
          style={{ flex: 1, border: 0 }}
        />
      </View>
      <ScrollView
        style={[styles.panel, { backgroundColor: useColors().background }]}
        contentContainerStyle={[layout.column, styles.panelContent]}
      >
        <View style={layout.row}>
          <Logo size={40} />
          <Text role="heading" variant="heading">
            Utebook preview
          </Text>
        </View>
        <Text color="muted">
          Tap Pair with computer on the phone, then Scan the pairing code here. Go offline, clock a
          shift, come back online, and find it in the office console.
        </Text>
        <OfficeControls />
        <DeviceControls />
        <ScannerControls />
        <CaptureControls />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexDirection: "row", gap: 32, padding: 16 },
  phone: {
    width: 410,
    height: "100%",
    maxHeight: MAX_HEIGHT,
    borderWidth: 10,
    borderColor: "#05070A",
    borderRadius: 44,
    overflow: "hidden",
  },
  panel: { flexGrow: 0, width: 400, height: "100%", maxHeight: MAX_HEIGHT, borderRadius: 28 },
  panelContent: { padding: 20 },
});
