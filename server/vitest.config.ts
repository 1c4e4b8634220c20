import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,test,console}/**/*.test.ts"],
    env: { TZ: "Australia/Sydney" },
    testTimeout: 60_000,
  },
});
