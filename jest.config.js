process.env.TZ = "Australia/Sydney";

// Packages that ship untranspiled source.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "phosphor-react-native",
  "@shopify/flash-list",
];

module.exports = {
  // `npm test` runs other suites on the remaining cores.
  maxWorkers: "50%",
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    testMatch: ["**/*.test.tsx"],
    transform: { "\\.[jt]sx?$": ["<rootDir>/test/screens/transformer.js", { platform }] },
    // Reading a global through Jest's sandbox costs about 100 times as much as reading a variable.
    sandboxInjectedGlobals: ["Array", "Error", "JSON", "Math", "Object", "Reflect"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/screens/setup.tsx"],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  })),
};
