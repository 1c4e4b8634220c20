import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,test,console}/**/*.test.ts"],
    isolate: false,
    // A larger young generation needs fewer garbage collections.
    execArgv: ["--max-semi-space-size=64"],
    maxWorkers: "100%",
    env: { TZ: "Australia/Sydney" },
    testTimeout: 60_000,
  },
});
