module.exports = {
  presets: ["babel-preset-expo"],
  // react-native-element-dropdown imports one function from lodash's index, which bundles all of it.
  plugins: [
    ["import", { libraryName: "lodash", libraryDirectory: "", camel2DashComponentName: false }],
  ],
};
