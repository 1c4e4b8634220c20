import { setItemAsync } from "expo-secure-store";
import { expect, it, vi } from "vitest";

import { expoSecureStore } from "./expoSecureStore";

vi.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  setItemAsync: vi.fn(),
}));

it("keeps secrets readable while locked and out of backups", async () => {
  await expoSecureStore.setItem("pairing", "secret");

  expect(setItemAsync).toHaveBeenCalledWith("pairing", "secret", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});
