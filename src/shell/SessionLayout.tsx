import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useInterruptedPhotoForm } from "../photos/usePhotoDraft";
import { useReminderNavigation } from "../reminders/useReminderNavigation";
import { useReminderOffer } from "../reminders/useReminderOffer";
import { SessionContext, useRuntime } from "../session/contexts";
import { useSessionNotice } from "../session/SessionBanner";
import { useObservable } from "../session/useObservable";
import { useAnnouncement } from "../ui/useAnnouncement";
import { useStackOptions } from "./useStackOptions";
import { useRevocationPrompt } from "./useUnpairPrompt";

function SessionStack(): ReactNode {
  useReminderNavigation();
  useReminderOffer();
  useRevocationPrompt();
  useInterruptedPhotoForm();
  useAnnouncement(useSessionNotice()?.message);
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
      <BottomSheetModalProvider>
        <SessionStack />
      </BottomSheetModalProvider>
    </SessionContext>
  );
}
