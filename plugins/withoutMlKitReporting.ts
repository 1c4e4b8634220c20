import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

interface ManifestComponent {
  $: { "android:name": string; "tools:node"?: string };
}

const PACKAGE_NAME = "com.google.android.datatransport.runtime";
const SERVICE_NAMES = [
  `${PACKAGE_NAME}.backends.TransportBackendDiscovery`,
  `${PACKAGE_NAME}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const RECEIVER_NAMES = [
  `${PACKAGE_NAME}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

function addRemovalMarkers(components: ManifestComponent[], names: string[]): ManifestComponent[] {
  return [
    ...components.filter((component) => !names.includes(component.$["android:name"])),
    ...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
  ];
}

/** Removes the components through which expo-camera's ML Kit reports usage to Google. */
export default function withoutMlKitReporting(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = addRemovalMarkers(application.service ?? [], SERVICE_NAMES);
    application.receiver = addRemovalMarkers(application.receiver ?? [], RECEIVER_NAMES);
    return modConfig;
  });
}
