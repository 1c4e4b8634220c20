const { createHash } = require("node:crypto");

const { transformSync, version } = require("esbuild");

function getLoader(filePath) {
  return /\.(tsx?)$/.exec(filePath)?.[1] ?? "jsx";
}

/** A Jest transformer for packages without Flow syntax. Babel takes a minute over them. */
exports.createTransformer = ({ platform }) => {
  const options = {
    format: "cjs",
    jsx: "automatic",
    // These two match babel-preset-expo.
    define: { "process.env.EXPO_OS": JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  };
  return {
    getCacheKey: (source, filePath) =>
      createHash("sha1")
        .update(JSON.stringify([version, options, filePath, source]))
        .digest("hex"),
    process: (source, filePath) =>
      transformSync(source, { ...options, loader: getLoader(filePath) }),
  };
};
