import { TrayIcon } from "phosphor-react-native/src/icons/Tray";
import { type ReactNode, useMemo } from "react";

import { useCurrentTime } from "../device/useCurrentTime";
import { SyncRefreshControl } from "../session/SyncRefreshControl";
import { TabScreen } from "../session/TabScreen";
import { EmptyState } from "../ui/EmptyState";
import { GroupedList } from "../ui/GroupedList";
import { CaptureButtons } from "./CaptureButtons";
import { CaptureRow } from "./CaptureRow";
import { type CaptureEntry, isAwaitingOffice } from "./captureState";
import { useCaptureEntries } from "./useCaptureEntries";
import { useResultPolling } from "./useResultPolling";

function getEntryKey({ capture }: CaptureEntry): string {
  return capture.id;
}

export function CaptureScreen(): ReactNode {
  const entries = useCaptureEntries();
  const now = useCurrentTime();
  const sections = useMemo(() => [{ title: "Recent", items: entries }], [entries]);
  useResultPolling(entries.some(isAwaitingOffice));
  return (
    <TabScreen title="Capture">
      <GroupedList
        header={<CaptureButtons />}
        sections={sections}
        getKey={getEntryKey}
        renderRow={(entry) => <CaptureRow entry={entry} now={now} />}
        emptyState={
          <EmptyState
            icon={TrayIcon}
            title="Nothing captured yet"
            message="Scan a docket at the counter. It becomes a draft bill when you’re back at the office."
          />
        }
        refreshControl={<SyncRefreshControl />}
      />
    </TabScreen>
  );
}
