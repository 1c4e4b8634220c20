import { router } from "expo-router";

/** Leaves the screen. One that a link opened directly has nothing behind it but the first tab. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
