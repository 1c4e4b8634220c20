import js from "@eslint/js";
import { defineConfig } from "eslint/config";
import { importX } from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import tseslint from "typescript-eslint";

import { SHARED_RULES, TEST_RULES, TYPED_RULES } from "./eslint.rules.mjs";

/** Directories of `src/`, lowest first. Each may import only from the layers before its own. */
const LAYERS = [
  ["device"],
  ["storage", "ui"],
  ["api"],
  ["sync"],
  ["catalogue", "entities"],
  ["session"],
  ["jobs", "leave", "pairing", "photos", "sample"],
  ["timesheets"],
  ["captures", "materials", "profile", "reminders", "vehicles"],
  ["shell"],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: `./src/${directory}`,
    from: LAYERS.slice(layerIndex)
      .flat()
      .filter((other) => other !== directory)
      .map((other) => `./src/${other}`)
      .concat("./app"),
  })),
);

const TEST_FILES = ["test/**", "e2e/**", "**/*.test.{ts,tsx}"];

export default defineConfig(
  { ignores: ["server", "**/dist", "**/.expo", "ios", "android", "build", "**/*.generated.d.ts"] },
  js.configs.recommended,
  tseslint.configs.strict,
  importX.flatConfigs.typescript,
  {
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "detect" } },
    rules: {
      ...SHARED_RULES,
      "react/jsx-key": "error",
      "react/no-array-index-key": "error",
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "phosphor-react-native",
              allowTypeImports: true,
              message:
                "Import each icon from phosphor-react-native/src/icons: the index adds 6 MB.",
            },
          ],
          patterns: [
            { group: ["**/server/src/**"], message: "Spawn the server with startTestServer." },
          ],
        },
      ],
    },
  },
  {
    files: ["index.ts", "{app,src,dev,domain,modules}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      ...TYPED_RULES,
      "import-x/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: ["./index.ts", "./app", "./src", "./modules"],
              from: ["./dev", "./test", "./e2e"],
            },
            { target: "./domain", from: ".", except: ["./domain"] },
          ],
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, "**/*.{js,mjs}"],
    languageOptions: { globals: globals.node },
    rules: TEST_RULES,
  },
);
