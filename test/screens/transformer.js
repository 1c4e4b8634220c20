const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");

const babelJest = require("babel-jest");
const esbuild = require("esbuild");

// React Native's own packages have Flow syntax, which only Babel reads.
const ESBUILD_PATH_PATTERN = /[\\/]node_modules[\\/](?!react-native[\\/]|@react-native)/;
const CONFIG_PATHS = [__filename, "package-lock.json", "babel.config.js"];

function hashValues(values) {
  return createHash("sha1").update(JSON.stringify(values)).digest("hex");
}

const CONFIG_HASH = hashValues(CONFIG_PATHS.map((filePath) => readFileSync(filePath, "utf8")));

// Jest keeps a cache for each preset. This one is shared by the presets in one process.
const outputsByCacheKey = new Map();

function transformWithEsbuild(source, filePath, platform) {
  return esbuild.transformSync(source, {
    loader: /\.(tsx?)$/.exec(filePath)?.[1] ?? "jsx",
    format: "cjs",
    jsx: "automatic",
    // These two match babel-preset-expo.
    define: { "process.env.EXPO_OS": JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
}

/** Transforms the app and React Native with Babel, and other packages with the faster esbuild. */
exports.createTransformer = ({ platform }) => {
  // With `engine`, Babel keeps the syntax that Hermes supports, as it does in a release.
  const caller = { name: "metro", bundler: "jest", platform, engine: "hermes" };
  const babelTransformer = babelJest.createTransformer({ caller });

  /** The output depends on `platform` only where `source` reads `process.env.EXPO_OS`. */
  function getCacheKey(source, filePath) {
    return hashValues([CONFIG_HASH, filePath, source, source.includes("EXPO_OS") && platform]);
  }

  function transformSource(source, filePath, options) {
    const cacheKey = getCacheKey(source, filePath);
    if (!outputsByCacheKey.has(cacheKey)) {
      const output = ESBUILD_PATH_PATTERN.test(filePath)
        ? transformWithEsbuild(source, filePath, platform)
        : babelTransformer.process(source, filePath, options);
      outputsByCacheKey.set(cacheKey, output);
    }
    return outputsByCacheKey.get(cacheKey);
  }

  return { getCacheKey, process: transformSource };
};
