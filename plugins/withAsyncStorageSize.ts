import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

// 500,000 catalogue items take about 55 MB, and each pairing has its own catalogue.
const DATABASE_SIZE_LIMIT_MB = 512;

/** Raises AsyncStorage's 6 MB limit on Android. The limit reserves no disk space. */
export default function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_LIMIT_MB),
    );
    return modConfig;
  });
}
