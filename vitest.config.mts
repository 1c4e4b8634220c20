import { defineConfig } from "vitest/config";

// `vi.mock` needs a process of its own. Every other file shares its worker's loaded modules.
const FILES_WITH_MODULE_MOCKS = "src/device/*.test.ts";

export default defineConfig({
  test: {
    env: { TZ: "Australia/Sydney" },
    // A larger young generation needs fewer garbage collections.
    execArgv: ["--max-semi-space-size=64"],
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: "device", include: [FILES_WITH_MODULE_MOCKS] } },
      {
        extends: true,
        test: {
          name: "logic",
          include: ["{domain,src,dev,test}/**/*.test.ts"],
          exclude: ["test/native/**", FILES_WITH_MODULE_MOCKS],
          isolate: false,
        },
      },
    ],
  },
});
