import type { NativeStackNavigationOptions } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";

import { useColors } from "../ui/theme";

/** Screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? "fade" : "default",
    // From iOS 26 a drag anywhere goes back by default, which would take over a row's swipe.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: useColors().background },
  };
}
