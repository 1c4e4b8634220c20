import { useState } from "react";

import { useSessionNotice } from "../session/SessionBanner";
import { useAnnouncement } from "../ui/useAnnouncement";

/** Announces each session notice, and the recovery that removes it. */
export function useSyncAnnouncements(): void {
  const notice = useSessionNotice();
  const [hasShownNotice, setHasShownNotice] = useState(false);
  if (notice && !hasShownNotice) {
    setHasShownNotice(true);
  }
  useAnnouncement(notice?.message ?? (hasShownNotice ? "Connected to the office" : null));
}
