import type { ExpoConfig } from "expo/config";
import { withAndroidManifest } from "expo/config-plugins";

const PERMISSION_ATTRIBUTES = {
  "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
  "android:maxSdkVersion": "28",
  "tools:replace": "android:maxSdkVersion",
};

/** Limits the storage permission to Android 9 and earlier, where `launchCameraAsync` needs it. */
export default function withLegacyStoragePermission(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest["uses-permission"] ?? []).filter(
      (permission) => permission.$["android:name"] !== PERMISSION_ATTRIBUTES["android:name"],
    );
    manifest["uses-permission"] = [...otherPermissions, { $: PERMISSION_ATTRIBUTES }];
    return modConfig;
  });
}
