import { router } from "expo-router";
import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { CloudCheckIcon } from "phosphor-react-native/src/icons/CloudCheck";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { RADIUS, useColors } from "../ui/theme";
import { useSyncStatus } from "./useSyncStatus";
import { useUnsentCounts } from "./useUnsentCounts";

const MAX_BADGE_COUNT = 99;

export function SyncButton(): ReactNode {
  const colors = useColors();
  const { failure } = useSyncStatus();
  const { unsentCount, rejectedCount } = useUnsentCounts();
  const connectedIcon = unsentCount > 0 ? CloudArrowUpIcon : CloudCheckIcon;
  return (
    <View>
      <IconButton
        icon={failure ? CloudSlashIcon : connectedIcon}
        label={unsentCount > 0 ? `Sync status, ${unsentCount} not sent` : "Sync status"}
        onPress={() => router.navigate("/sync")}
      />
      {unsentCount > 0 && (
        <View
          aria-hidden
          style={[
            layout.center,
            styles.badge,
            { backgroundColor: rejectedCount > 0 ? colors.warning : colors.text },
          ]}
        >
          <Text variant="caption" color="background" allowFontScaling={false}>
            {unsentCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unsentCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -4,
    right: -4,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: RADIUS.full,
    pointerEvents: "none",
  },
});
