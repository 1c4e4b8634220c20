import type { NativeStackNavigationOptions } from "expo-router";

import { useColors } from "../ui/theme";

/** Screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    // From iOS 26 a drag anywhere goes back by default, which would take over the crop handles.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: useColors().background },
  };
}
