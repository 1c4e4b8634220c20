import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { AndroidConfig, XML, type InfoPlist } from "expo/config-plugins";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

const FONT_FILE_NAMES = [
  "AtkinsonHyperlegibleNext-Bold.ttf",
  "AtkinsonHyperlegibleNext-ExtraBold.ttf",
  "AtkinsonHyperlegibleNext-Regular.ttf",
  "AtkinsonHyperlegibleNext-SemiBold.ttf",
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), "utebook-prebuild-"));
const androidSourceDirectory = path.join(projectDirectory, "android/app/src/main");

function runExpo(...options: string[]) {
  return execFileSync(process.execPath, ["node_modules/expo/bin/cli", ...options], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

// Prebuild rewrites package.json and adds ios/ and android/, so it runs on a copy.
beforeAll(() => {
  for (const name of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve("node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  runExpo("prebuild", "--no-install");
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("the Android project", () => {
  let manifest: AndroidConfig.Manifest.AndroidManifest["manifest"];
  let application: AndroidConfig.Manifest.ManifestApplication;

  beforeAll(async () => {
    const manifestPath = path.join(androidSourceDirectory, "AndroidManifest.xml");
    const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    manifest = document.manifest;
    application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
  });

  it("declares only the permissions that the app uses", () => {
    const permissions = manifest["uses-permission"]?.filter(
      ({ $ }) => $["tools:node"] !== "remove",
    );

    expect(permissions?.map(({ $ }) => $["android:name"]).sort()).toEqual([
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.READ_CONTACTS",
      "android.permission.VIBRATE",
      "android.permission.WRITE_CONTACTS",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it.each([
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.RECORD_AUDIO",
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.USE_BIOMETRIC",
    "com.google.android.c2dm.permission.RECEIVE",
  ])("blocks libraries from adding %s", (name) => {
    expect(manifest["uses-permission"]).toContainEqual({
      $: { "android:name": name, "tools:node": "remove" },
    });
  });

  it("limits the storage permission to Android 9 and earlier", () => {
    expect(manifest["uses-permission"]).toContainEqual({
      $: {
        "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
        "android:maxSdkVersion": "28",
        "tools:replace": "android:maxSdkVersion",
      },
    });
  });

  it.each([
    ["service", "backends.TransportBackendDiscovery"],
    ["service", "scheduling.jobscheduling.JobInfoSchedulerService"],
    ["receiver", "scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver"],
  ] as const)("removes ML Kit's reporting %s %s", (elementName, className) => {
    expect(application[elementName]).toContainEqual({
      $: {
        "android:name": `com.google.android.datatransport.runtime.${className}`,
        "tools:node": "remove",
      },
    });
  });

  it("has no Firebase configuration", () => {
    expect(readdirSync(path.join(projectDirectory, "android/app"))).not.toContain(
      "google-services.json",
    );
  });

  it("disables backup", () => {
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  it.each(["cloud-backup", "device-transfer"])("excludes all app data from %s", async (mode) => {
    const exclude = ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
      $: { domain, path: "." },
    }));

    const rules = await XML.readXMLAsync({
      path: path.join(androidSourceDirectory, "res/xml/data_extraction_rules.xml"),
    });

    expect(rules).toMatchObject({ "data-extraction-rules": { [mode]: [{ exclude }] } });
  });

  it("raises AsyncStorage's size limit", () => {
    const properties = readFileSync(
      path.join(projectDirectory, "android/gradle.properties"),
      "utf8",
    );

    expect(properties).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  });

  it("embeds the fonts", () => {
    expect(readdirSync(path.join(androidSourceDirectory, "assets/fonts")).sort()).toEqual(
      FONT_FILE_NAMES,
    );
  });
});

describe("the iOS project", () => {
  let ios: { infoPlist: InfoPlist; entitlements: object };

  beforeAll(() => {
    ios = JSON.parse(runExpo("config", "--type", "introspect", "--json"))._internal.modResults.ios;
  });

  it("has no entitlements", () => {
    expect(ios.entitlements).toEqual({});
  });

  it("explains only the permissions that the app uses", () => {
    const entries = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );

    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining("pairing code"),
      NSContactsUsageDescription: expect.stringContaining("business cards"),
      NSLocalNetworkUsageDescription: expect.stringContaining("office computer"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("photos you choose"),
    });
  });

  it("declares the office's Bonjour service", () => {
    expect(ios.infoPlist.NSBonjourServices).toContain("_utebook._tcp");
  });

  it("relaxes App Transport Security for private addresses only", () => {
    const exception = { NSExceptionAllowsInsecureHTTPLoads: true };

    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: {
        "10.0.0.0/8": exception,
        "100.64.0.0/10": exception,
        "172.16.0.0/12": exception,
        "192.168.0.0/16": exception,
      },
    });
  });

  it("excludes AsyncStorage from backup", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it("enables background tasks without remote notifications", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(["fetch", "processing"]);
  });

  it("opens utebook: links", () => {
    expect(ios.infoPlist.CFBundleURLTypes?.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      "utebook",
    );
  });

  it("embeds the fonts", () => {
    expect(ios.infoPlist.UIAppFonts).toEqual(expect.arrayContaining(FONT_FILE_NAMES));
  });
});
