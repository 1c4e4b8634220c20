const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { require: requireTypeScript } = require("tsx/cjs/api");

const { createPreviewProxy } = requireTypeScript("./previewProxy.ts", __filename);

const consoleUrl = `http://127.0.0.1:${process.env.UTEBOOK_CONSOLE_PORT ?? 8742}`;
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  createPreviewProxy(consoleUrl, () => middleware(request, response, next))(request, response);

module.exports = config;
