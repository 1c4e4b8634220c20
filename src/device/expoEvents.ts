import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

import type { DeviceEvents } from "./services";

export const expoEvents: DeviceEvents = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        listener();
      }
    });
    return () => subscription.remove();
  },
  subscribeToNetworkChange(listener) {
    let previousState = "";
    // Android repeats the state whenever the signal varies, which would cancel every backoff.
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      const state = JSON.stringify([type, isConnected, isInternetReachable]);
      if (state !== previousState) {
        previousState = state;
        listener();
      }
    });
    return () => subscription.remove();
  },
};
