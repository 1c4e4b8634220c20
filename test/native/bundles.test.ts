import { readFileSync } from "node:fs";
import path from "node:path";

import { beforeAll, describe, expect, it } from "vitest";

import { TEST_PASSWORD } from "../../dev/consoleClient";

// `npm run build:bundles` writes this directory.
const EXPORT_DIRECTORY = "dist";
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";

function readExportedFile(filePath: string) {
  return readFileSync(path.join(EXPORT_DIRECTORY, filePath));
}

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  let bytecode: Buffer;
  let projectPaths: string[];
  let packagePaths: string[];

  beforeAll(() => {
    const bundlePath = JSON.parse(String(readExportedFile("metadata.json"))).fileMetadata[platform]
      .bundle;
    const sources: string[] = JSON.parse(String(readExportedFile(`${bundlePath}.map`))).sources;
    bytecode = readExportedFile(bundlePath);
    projectPaths = sources.filter((source) => !source.includes("/node_modules/"));
    packagePaths = sources.flatMap((source) => source.split("/node_modules/").slice(1).slice(-1));
  });

  it("is Hermes bytecode", () => {
    expect(bytecode.subarray(0, 8).toString("hex")).toBe(HERMES_MAGIC_NUMBER);
  });

  it("contains the production entry point, services and routes", () => {
    expect(projectPaths).toEqual(
      expect.arrayContaining(["/index.ts", "/src/device/expoTransport.ts", "/app/welcome.tsx"]),
    );
  });

  it("contains no development, test or server source", () => {
    const pattern = /^\/(dev|test|e2e|benchmarks|scripts|server)\/|\.test\./;

    expect(projectPaths.filter((source) => pattern.test(source))).toEqual([]);
  });

  it.each([
    "react-native-web/",
    "react-dom/",
    "idb-keyval/",
    "expo-updates/",
    "phosphor-react-native/src/index",
    "moment/locale/",
  ])("contains nothing from %s", (pathPrefix) => {
    expect(packagePaths.filter((source) => source.startsWith(pathPrefix))).toEqual([]);
  });

  it("contains the app's own strings but not the test login", () => {
    expect(bytecode.includes("Try with sample data")).toBe(true);
    expect(bytecode.includes(TEST_PASSWORD)).toBe(false);
  });
});
