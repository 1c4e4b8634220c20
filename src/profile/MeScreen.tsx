import type { ReactNode } from "react";

import { LeaveOverview } from "../leave/LeaveOverview";
import { SyncRefreshControl } from "../session/SyncRefreshControl";
import { TabScreen } from "../session/TabScreen";
import { useWorker } from "../session/useWorker";
import { RowGroup } from "../ui/Row";
import { ScrollBody } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { DetailGroupRow } from "./DetailGroupRow";
import { DETAIL_GROUPS } from "./detailGroups";
import { RestoreBanner } from "./RestoreBanner";

export function MeScreen(): ReactNode {
  return (
    <TabScreen title={useWorker().displayName}>
      <ScrollBody refreshControl={<SyncRefreshControl />}>
        <RestoreBanner />
        <LeaveOverview />
        <SectionLabel title="Your details" />
        <RowGroup>
          {DETAIL_GROUPS.map((group) => (
            <DetailGroupRow key={group.entity.name} group={group} />
          ))}
        </RowGroup>
      </ScrollBody>
    </TabScreen>
  );
}
