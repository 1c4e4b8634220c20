import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{domain,src,dev,test}/**/*.test.ts"],
    exclude: ["test/native/**"],
    env: { TZ: "Australia/Sydney" },
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
