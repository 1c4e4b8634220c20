import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // The timeout tests measure real time, so they do not share the CPU with the other files.
    fileParallelism: false,
    hookTimeout: 300_000,
    testTimeout: 60_000,
    projects: [
      { extends: true, test: { name: "build", include: ["test/native/*.test.ts"] } },
      {
        extends: true,
        test: {
          name: "pinnedHttps",
          include: ["test/native/pinnedHttps/*.test.ts"],
          globalSetup: "test/native/pinnedHttps/globalSetup.ts",
        },
      },
    ],
  },
});
