import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ScannedCode } from "../device/camera";
import type { CameraPermission } from "../device/useCameraPermission";
import { CameraDenied } from "../ui/CameraDenied";
import { StackHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { type ColorName, GAP, PAGE_MARGIN, RADIUS, useColors } from "../ui/theme";
import { ToastOutlet } from "../ui/Toast";
import { TorchButton } from "../ui/TorchButton";
import { Viewfinder } from "./Viewfinder";

interface ScannerLayoutProps {
  title: string;
  permission: CameraPermission;
  /** A row of controls below the header. */
  toolbar: ReactNode;
  frameColor: ColorName;
  onCodeScanned: (code: ScannedCode) => void;
  onSearch: () => void;
  /** The content of the panel below the viewfinder. */
  children: ReactNode;
}

/** The camera with its controls, above a panel that stays clear of the keyboard. */
export function ScannerLayout({
  title,
  permission,
  toolbar,
  frameColor,
  onCodeScanned,
  onSearch,
  children,
}: ScannerLayoutProps): ReactNode {
  const { background: backgroundColor, border: borderColor } = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasCamera = permission.state === "granted";
  const paddingTop = Math.max(insets.top, GAP);
  const paddingBottom = Math.max(insets.bottom, GAP);

  return (
    <View style={[layout.fill, { backgroundColor }]}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={{ paddingTop }}>
          <StackHeader title={title} exit="close">
            <IconButton icon={MagnifyingGlassIcon} label="Search by name" onPress={onSearch} />
            {hasCamera && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
          </StackHeader>
          {toolbar}
        </View>
        <View style={layout.fill}>
          {permission.isDenied && (
            <ScrollView contentContainerStyle={styles.denied}>
              <CameraDenied permission={permission} message="Utebook needs it to scan barcodes." />
            </ScrollView>
          )}
          {hasCamera && (
            <Viewfinder
              frameColor={frameColor}
              isTorchOn={isTorchOn}
              onCodeScanned={onCodeScanned}
            />
          )}
          <View style={styles.toast}>
            <ToastOutlet />
          </View>
        </View>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.panel, { backgroundColor, borderColor }]}
          contentContainerStyle={[layout.column, styles.panelContent, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  denied: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: GAP,
  },
  toast: { position: "absolute", left: PAGE_MARGIN, right: PAGE_MARGIN, bottom: 8 },
  panel: {
    flexGrow: 0,
    maxHeight: "62%",
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  panelContent: { paddingHorizontal: PAGE_MARGIN, paddingTop: 20 },
});
