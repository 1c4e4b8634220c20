import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/native/*.test.ts"],
    // The timeout tests measure real time, so they do not share the CPU with the other files.
    fileParallelism: false,
    hookTimeout: 300_000,
    testTimeout: 60_000,
  },
});
