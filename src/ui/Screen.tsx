import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { createContext, type ReactElement, type ReactNode, useContext, useState } from "react";
import { type RefreshControlProps, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FIXED_AREA_MAX_FONT_SCALE, MaxFontScaleContext } from "./fontScale";
import { layout } from "./layout";
import { GAP, PAGE_MARGIN, useColors, usePaletteName } from "./theme";
import { ToastOutlet } from "./Toast";

/** The height that the floating tab bar covers, or null outside the tabs. */
export const TabBarInsetContext = createContext<number | null>(null);

/** The height at the bottom of a screen that its scrolling content must be able to clear. */
export const ContentInsetContext = createContext(0);

// The scroll view measures from the caret, so this clears the rest of the field and its error.
const CARET_CLEARANCE = 64;

export interface ScreenProps {
  header?: ReactNode;
  /** Docked at the bottom, above the tab bar, home bar and keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. Its child is usually a `ScrollBody` or a `GroupedList`. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const backgroundColor = useColors().background;
  const statusBarStyle = usePaletteName() === "light" ? "dark" : "light";
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(TabBarInsetContext) ?? Math.max(insets.bottom, GAP);
  const [dockHeight, setDockHeight] = useState(bottomInset);

  return (
    <View style={[layout.fill, { backgroundColor, paddingTop: Math.max(insets.top, GAP) }]}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>{header}</MaxFontScaleContext>
      <ContentInsetContext value={dockHeight}>{children}</ContentInsetContext>
      <KeyboardStickyView
        enabled={isFocused}
        offset={{ opened: bottomInset - GAP }}
        style={styles.overlay}
      >
        <View style={styles.toast}>
          <ToastOutlet />
        </View>
        <View
          onLayout={(event) => setDockHeight(event.nativeEvent.layout.height)}
          style={[
            styles.dock,
            { paddingBottom: bottomInset },
            footer ? { backgroundColor } : styles.transparent,
          ]}
        >
          <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </View>
      </KeyboardStickyView>
    </View>
  );
}

interface ScrollBodyProps {
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** A padded column that scrolls, and keeps the focused field clear of the keyboard and footer. */
export function ScrollBody({ refreshControl, children }: ScrollBodyProps): ReactNode {
  const contentInset = useContext(ContentInsetContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={contentInset + CARET_CLEARANCE}
      // A multiline field's keyboard has no key that closes it on iOS.
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={layout.fill}
      contentContainerStyle={[styles.body, { paddingBottom: contentInset + 4 }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  toast: { zIndex: 1, paddingHorizontal: PAGE_MARGIN, pointerEvents: "box-none" },
  dock: { gap: 8, paddingHorizontal: PAGE_MARGIN, paddingTop: 8 },
  transparent: { pointerEvents: "box-none" },
  body: { flexGrow: 1, gap: GAP, paddingHorizontal: PAGE_MARGIN },
});
