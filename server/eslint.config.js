import js from "@eslint/js";
import { defineConfig } from "eslint/config";
import { importX } from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import tseslint from "typescript-eslint";

import { SHARED_RULES, TEST_RULES, TYPED_RULES } from "../eslint.rules.mjs";

export default defineConfig(
  { ignores: ["console/dist", "dev/data", "**/*.generated.d.ts"] },
  js.configs.recommended,
  tseslint.configs.strict,
  importX.flatConfigs.typescript,
  {
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "detect" } },
    rules: { ...SHARED_RULES, "react/jsx-key": "error" },
  },
  {
    files: ["{src,dev,scripts,benchmarks,console/src}/**/*.{ts,tsx}"],
    ignores: ["**/*.test.ts"],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      ...TYPED_RULES,
      "import-x/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "./src", from: ["./dev", "./test", "./console"] },
            { target: "./console", from: ["./src", "./dev", "./test"] },
          ],
        },
      ],
    },
  },
  { files: ["test/**", "**/*.test.ts", "*.js"], rules: TEST_RULES },
);
