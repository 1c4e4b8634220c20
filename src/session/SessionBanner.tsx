import { formatCount } from "@utebook/domain/textFormats";
import { router } from "expo-router";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { FlaskIcon } from "phosphor-react-native/src/icons/Flask";
import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SilentBanner } from "../ui/Banner";
import { GAP, PAGE_MARGIN } from "../ui/theme";
import { useRuntime, useSession } from "./contexts";
import { useSampleReset } from "./useSampleReset";
import { useSyncStatus } from "./useSyncStatus";
import { useUnsentCounts } from "./useUnsentCounts";

const PAIR_ACTIONS = [{ label: "Pair", onPress: () => router.navigate("/pair") }];
const REVIEW_ACTIONS = [{ label: "Review", onPress: () => router.navigate("/sync") }];

/** Returns the one thing about the session that every tab should say, if there is any. */
export function useSessionNotice(): ComponentProps<typeof SilentBanner> | null {
  const runtime = useRuntime();
  const { mode } = useSession();
  const { failure } = useSyncStatus();
  const { rejectedCount } = useUnsentCounts();
  const resetSample = useSampleReset();

  if (mode === "sample") {
    const actions = [
      { label: "Reset", onPress: resetSample },
      { label: "Exit", onPress: () => runtime.exitSample() },
    ];
    return { message: "Sample business", icon: FlaskIcon, tone: "info", actions };
  }
  if (failure?.kind === "identityChanged") {
    const message = "This computer's identity changed; pair again";
    return { message, icon: ShieldWarningIcon, tone: "danger", actions: PAIR_ACTIONS };
  }
  if (failure?.kind === "revoked") {
    const message = "The office unpaired this phone";
    return { message, icon: ShieldWarningIcon, tone: "danger", actions: REVIEW_ACTIONS };
  }
  if (rejectedCount > 0) {
    const message = `The office didn’t accept ${formatCount(rejectedCount, "change")}`;
    return { message, icon: WarningIcon, tone: "warning", actions: REVIEW_ACTIONS };
  }
  if (failure?.kind === "unreachable") {
    return { message: "Computer not reachable — saved on phone", icon: CloudSlashIcon };
  }
  const message = "Sync didn’t finish — saved on phone";
  return failure && { message, icon: WarningIcon, tone: "warning", actions: REVIEW_ACTIONS };
}

/** Every tab has one, so `useSyncAnnouncements` announces the notice once for all of them. */
export function SessionBanner(): ReactNode {
  const notice = useSessionNotice();
  return (
    notice && (
      <View style={styles.container}>
        <SilentBanner {...notice} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: PAGE_MARGIN, paddingBottom: GAP },
});
