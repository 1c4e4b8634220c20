import { execFileSync } from "node:child_process";

import { expect, it } from "vitest";

function findModule(platform: string, packageName: string) {
  const output = execFileSync(
    process.execPath,
    ["node_modules/expo/bin/autolinking", "resolve", "--platform", platform, "--json"],
    { encoding: "utf8" },
  );
  const modules: { packageName: string }[] = JSON.parse(output).modules;
  return modules.find((module) => module.packageName === packageName);
}

it("links pinned-https on Android", () => {
  expect(findModule("android", "pinned-https")).toMatchObject({
    projects: [{ modules: [{ classifier: "au.com.utebook.pinnedhttps.PinnedHttpsModule" }] }],
  });
});

it("links pinned-https on iOS", () => {
  expect(findModule("apple", "pinned-https")).toMatchObject({
    pods: [{ podName: "PinnedHttps" }],
    modules: [{ class: "PinnedHttpsModule" }],
  });
});

it("links camera-zoom on Android", () => {
  expect(findModule("android", "camera-zoom")).toMatchObject({
    projects: [{ modules: [{ classifier: "au.com.utebook.camerazoom.CameraZoomModule" }] }],
  });
});

it("links camera-zoom on iOS", () => {
  expect(findModule("apple", "camera-zoom")).toMatchObject({
    pods: [{ podName: "CameraZoom" }],
    modules: [{ class: "CameraZoomModule" }],
  });
});

it("links backup-exclusion on iOS", () => {
  expect(findModule("apple", "backup-exclusion")).toMatchObject({
    pods: [{ podName: "BackupExclusion" }],
    appDelegateSubscribers: ["BackupExclusionAppDelegateSubscriber"],
  });
});
