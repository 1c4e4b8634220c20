import { vi } from "vitest";

/** Observes the stores of `services` from now on. */
export function recordStorage({ storage, files, secureStore }) {
  const writeSpies = [vi.spyOn(storage, "multiSet"), vi.spyOn(files, "writeText")];
  const secureWriteSpy = vi.spyOn(secureStore, "setItem");
  return {
    /** Returns everything ever written to AsyncStorage or a file, including values since deleted. */
    getPlainWrites: () => JSON.stringify(writeSpies.map((spy) => spy.mock.calls)),

    /** Returns the values that the secure store still holds under the keys that were written. */
    async listSecureValues() {
      const keys = new Set(secureWriteSpy.mock.calls.map(([key]) => key));
      const values = await Promise.all([...keys].map((key) => secureStore.getItem(key)));
      return values.filter((value) => value !== null);
    },
  };
}
