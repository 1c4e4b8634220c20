import { type ReactNode, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useColors } from "../ui/theme";
import { useSession } from "./contexts";

/** Pull to sync. On Android a scroll view passes its own content in as props. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>): ReactNode {
  const { sync } = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await sync.retrySync();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={useColors().muted}
    />
  );
}
