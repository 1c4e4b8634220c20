import { useEffect } from "react";

import { api } from "../api/client";
import { showError } from "../ui/notifications";

const CHANNEL_NAME = "signOut";

/** Returns a function that signs out and reloads every tab, which clears their cached records. */
export function useSignOut(): () => void {
  const { mutate } = api.useMutation("delete", "/api/session", {
    onSuccess: () => new BroadcastChannel(CHANNEL_NAME).postMessage(null),
    onError: showError,
  });
  useEffect(() => {
    const channel = new BroadcastChannel(CHANNEL_NAME);
    channel.addEventListener("message", () => window.location.reload());
    return () => channel.close();
  }, []);
  return () => mutate({});
}
