import type { NativeStackNavigationOptions } from "expo-router";

import { useColors } from "../ui/theme";

/** Screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().background } };
}
