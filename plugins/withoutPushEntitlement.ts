import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

/**
 * Removes the entitlement that expo-notifications adds, which local notifications do not need.
 * Mods run in reverse order, so app.json must list this plugin before expo-notifications.
 */
export default function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}
