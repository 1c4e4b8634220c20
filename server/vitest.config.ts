import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,test,console}/**/*.test.ts"],
    isolate: false,
    maxWorkers: "100%",
    env: { TZ: "Australia/Sydney" },
    testTimeout: 60_000,
  },
});
