import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { CodeFormat, ScannedCode } from "../device/camera";
import { useServices } from "../device/ServicesContext";
import type { CameraPermission } from "../device/useCameraPermission";
import { CAMERA_FAILURE_MESSAGE } from "../photos/cameraMessages";
import { Button } from "../ui/Button";
import { CameraDenied } from "../ui/CameraDenied";
import { StackHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { type ColorName, GAP, MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS, useColors } from "../ui/theme";
import { ToastOutlet, useToast } from "../ui/Toast";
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

const CODE_FORMATS: CodeFormat[] = ["ean13", "ean8", "upc_a", "upc_e", "itf14", "code128"];
// About 2×, which lets a small code fill the frame from beyond the lens's closest focus.
const CLOSE_UP_ZOOM = 0.2;

/** A full-screen camera with its controls, above a panel that stays clear of the keyboard. */
export function ScannerLayout({
  title,
  permission,
  toolbar,
  frameColor,
  onCodeScanned,
  onSearch,
  children,
}: ScannerLayoutProps): ReactNode {
  const { camera } = useServices();
  const { background: backgroundColor, border: borderColor, scrim } = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isZoomedIn, setIsZoomedIn] = useState(false);
  const hasCamera = permission.state === "granted";
  const paddingTop = Math.max(insets.top, GAP);
  const paddingBottom = Math.max(insets.bottom, GAP);

  return (
    <View style={[layout.fill, { backgroundColor }]}>
      {isFocused && <StatusBar style="light" />}
      {hasCamera && (
        <camera.View
          codeFormats={CODE_FORMATS}
          isTorchOn={isTorchOn}
          zoom={isZoomedIn ? CLOSE_UP_ZOOM : 0}
          onCodeScanned={onCodeScanned}
          onStartFailure={() => showToast({ message: CAMERA_FAILURE_MESSAGE, isError: true })}
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={{ paddingTop, backgroundColor: hasCamera ? scrim : backgroundColor }}>
          <StackHeader title={title} exit="close">
            <IconButton icon={MagnifyingGlassIcon} label="Search by name" onPress={onSearch} />
            {hasCamera && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
          </StackHeader>
          {toolbar}
        </View>
        <View style={layout.fill}>
          {permission.isDenied ? (
            <ScrollView contentContainerStyle={styles.denied}>
              <CameraDenied permission={permission} message="Utebook needs it to scan barcodes." />
            </ScrollView>
          ) : (
            <View style={layout.fill}>
              <Viewfinder color={frameColor} />
              <Button
                label={isZoomedIn ? "2×" : "1×"}
                accessibilityLabel={isZoomedIn ? "Zoom out" : "Zoom in"}
                variant={isZoomedIn ? "primary" : "secondary"}
                size="compact"
                style={styles.zoom}
                onPress={() => setIsZoomedIn(!isZoomedIn)}
              />
            </View>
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
  zoom: {
    position: "absolute",
    right: PAGE_MARGIN,
    bottom: GAP,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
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
