import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { ScanProvider } from "../captures/ScanProvider";
import { useInterruptedPhotoForm } from "../photos/useInterruptedPhotoForm";
import { useReminderNavigation } from "../reminders/useReminderNavigation";
import { useReminderOffer } from "../reminders/useReminderOffer";
import { SessionContext, useRuntime } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { SheetProvider } from "../ui/SheetProvider";
import { useStackOptions } from "./useStackOptions";
import { useSyncAnnouncements } from "./useSyncAnnouncements";
import { useRevocationPrompt } from "./useUnpairPrompt";

function SessionStack(): ReactNode {
  useReminderNavigation();
  useReminderOffer();
  useRevocationPrompt();
  useInterruptedPhotoForm();
  useSyncAnnouncements();
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

export function SessionLayout(): ReactNode {
  const state = useObservable(useRuntime().state);
  if (state.status !== "active") {
    return null;
  }
  return (
    <SessionContext value={state.session}>
      <SheetProvider>
        <ScanProvider>
          <SessionStack />
        </ScanProvider>
      </SheetProvider>
    </SessionContext>
  );
}
