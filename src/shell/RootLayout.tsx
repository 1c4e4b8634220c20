import { Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { useRuntime } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { useToast } from "../ui/Toast";
import { FailureScreen } from "./FailureScreen";
import { useStackOptions } from "./useStackOptions";

export function RootLayout(): ReactNode {
  const runtime = useRuntime();
  const { status } = useObservable(runtime.state);
  const stackOptions = useStackOptions();
  const showToast = useToast();

  // A toast's Undo writes to the session that showed it.
  useEffect(() => runtime.state.subscribe(() => showToast(null)), [runtime, showToast]);

  useEffect(() => {
    if (status !== "loading") {
      runtime.services.system.hideSplashScreen();
    }
  }, [runtime, status]);

  if (status === "loading") {
    return null;
  }
  if (status === "newerFormat") {
    return (
      <FailureScreen
        title="Update Utebook"
        message="Your work was saved by a newer Utebook. It’s safe, and opens once you update the app."
      />
    );
  }
  if (status === "loadFailed") {
    return (
      <FailureScreen
        title="Utebook couldn’t open its storage"
        message="Your saved work is still there. Check that your phone has free space, then try again."
        onRetry={() => runtime.start()}
      />
    );
  }
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Protected guard={status === "active"}>
        <Stack.Screen name="(session)" />
      </Stack.Protected>
      <Stack.Protected guard={status === "unpaired"}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Screen name="pair" />
    </Stack>
  );
}
