import path from "node:path";

import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from "expo/config-plugins";

const RESOURCE_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

function withRulesResource(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    "android",
    async (modConfig): Promise<typeof modConfig> => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, "xml", `${RESOURCE_NAME}.xml`),
        xml: { "data-extraction-rules": { "cloud-backup": rules, "device-transfer": rules } },
      });
      return modConfig;
    },
  ]);
}

/** Excludes all app data from device transfer, which ignores `allowBackup` from Android 12. */
export default function withoutAndroidDataExtraction(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}
