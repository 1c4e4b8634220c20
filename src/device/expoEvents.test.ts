import { addNetworkStateListener } from "expo-network";
import { expect, it, vi } from "vitest";

import { expoEvents } from "./expoEvents";

vi.mock("expo-network", () => ({ addNetworkStateListener: vi.fn() }));
vi.mock("react-native", () => ({}));

it("reports a network state only when it differs from the last", () => {
  const listener = vi.fn();
  expoEvents.subscribeToNetworkChange(listener);
  const [reportState] = addNetworkStateListener.mock.lastCall;

  ["CELLULAR", "CELLULAR", "WIFI"].forEach((type) => reportState({ type, isConnected: true }));

  expect(listener).toHaveBeenCalledTimes(2);
});
