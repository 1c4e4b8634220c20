import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { AccessibilityInfo, BackHandler, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout } from "./layout";
import { SheetBackdrop, SheetBackground, SheetHandle } from "./SheetParts";
import { useSheetRegistration } from "./SheetProvider";
import { Text } from "./Text";
import { InsideSheetContext } from "./TextInput";
import { GAP, PAGE_MARGIN, PaletteContext, useColors, usePaletteName } from "./theme";

interface SheetProps {
  title: string;
  subtitle?: string;
  isOpen: boolean;
  onClose: () => void;
  /** A `fit` sheet pads its children and is as high as they are. A `tall` one holds a list. */
  size?: "fit" | "tall";
  children: ReactNode;
}

const TALL_SNAP_POINTS = ["82%"];

export function Sheet({
  title,
  subtitle,
  isOpen,
  onClose,
  size = "fit",
  children,
}: SheetProps): ReactNode {
  const colors = useColors();
  const paletteName = usePaletteName();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const headingRef = useRef<View>(null);
  const isPresented = useRef(false);
  const paddingBottom = Math.max(insets.bottom, GAP);

  useSheetRegistration(isOpen);
  useEffect(() => {
    const sheet = sheetRef.current;
    if (!isOpen) {
      return;
    }
    isPresented.current = true;
    sheet?.present();
    const backSubscription = BackHandler.addEventListener("hardwareBackPress", () => {
      sheet?.dismiss();
      return true;
    });
    return () => {
      backSubscription.remove();
      // Dismissing a sheet that has already closed stops it from opening again.
      if (isPresented.current) {
        sheet?.dismiss();
      }
    };
  }, [isOpen]);

  function handleDismiss(): void {
    isPresented.current = false;
    onClose();
  }

  function focusHeading(snapIndex: number): void {
    if (snapIndex === 0 && headingRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(headingRef.current, "focus");
    }
  }

  const dialogProps = {
    role: "dialog",
    "aria-label": title,
    onAccessibilityEscape: onClose,
  } as const;
  const heading = (
    <View ref={headingRef} accessible role="heading">
      <Text variant="heading">{title}</Text>
      {subtitle ? (
        <Text variant="secondary" color="muted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableDynamicSizing={size === "fit"}
      snapPoints={size === "tall" ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      backgroundStyle={{ backgroundColor: colors.background, borderColor: colors.border }}
      onChange={focusHeading}
      onDismiss={handleDismiss}
    >
      {/* The sheet renders in a portal, outside this screen's providers. */}
      <PaletteContext value={paletteName}>
        <InsideSheetContext value>
          {size === "fit" ? (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View {...dialogProps} style={[layout.column, styles.padded, { paddingBottom }]}>
                {heading}
                {children}
              </View>
            </BottomSheetScrollView>
          ) : (
            <View {...dialogProps} style={[layout.fill, layout.column, { paddingBottom }]}>
              <View style={styles.padded}>{heading}</View>
              {children}
            </View>
          )}
        </InsideSheetContext>
      </PaletteContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: PAGE_MARGIN },
});
