/** Rules for every file of the app and the server. */
export const SHARED_RULES = {
  curly: "error",
  eqeqeq: "error",
  "no-else-return": "error",
  "no-nested-ternary": "error",
  "no-param-reassign": "error",
  "no-restricted-syntax": [
    "error",
    {
      selector: "TSAsExpression > TSAsExpression > TSUnknownKeyword",
      message: "A cast through unknown hides a type error. Parse the value or correct its type.",
    },
  ],
  "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
  "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
  "@typescript-eslint/no-unused-vars": [
    "error",
    { argsIgnorePattern: "^_", ignoreRestSiblings: true },
  ],
  "import-x/no-cycle": ["error", { ignoreExternal: true }],
  "import-x/no-duplicates": "error",
  "import-x/order": [
    "error",
    {
      groups: ["builtin", ["external", "internal"], ["parent", "sibling", "index"]],
      alphabetize: { order: "asc", caseInsensitive: true },
      "newlines-between": "always",
    },
  ],
  "react-hooks/exhaustive-deps": "error",
  "react-hooks/rules-of-hooks": "error",
};

/** Rules that need type information, for the files that `tsc` checks. */
export const TYPED_RULES = {
  "@typescript-eslint/await-thenable": "error",
  "@typescript-eslint/no-floating-promises": "error",
  "@typescript-eslint/switch-exhaustiveness-check": [
    "error",
    { considerDefaultExhaustiveForUnions: true },
  ],
};

/** Tests and JavaScript config files need no type annotations. */
export const TEST_RULES = {
  "@typescript-eslint/explicit-function-return-type": "off",
  "@typescript-eslint/no-require-imports": "off",
};
