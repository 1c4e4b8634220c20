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
  // One for each preset. More would transform the same modules again on a cold cache.
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    testMatch: ["**/*.test.tsx"],
    transform: {
      "/node_modules/(?!react-native/|@react-native).+\\.[jt]sx?$": [
        "<rootDir>/test/screens/packageTransformer.js",
        { platform },
      ],
      // With `engine`, Babel keeps the syntax that Hermes supports, as it does in a release.
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, engine: "hermes" } },
      ],
    },
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/screens/setup.tsx"],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  })),
};
