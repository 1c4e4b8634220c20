import { router } from "expo-router";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import type { ReactNode } from "react";

import { LeaveOverview } from "../leave/LeaveOverview";
import { SyncRefreshControl } from "../session/SyncRefreshControl";
import { TabScreen } from "../session/TabScreen";
import { usePairing } from "../session/usePairing";
import { useWorker } from "../session/useWorker";
import { Icon } from "../ui/Icon";
import { Row, RowGroup } from "../ui/Row";
import { ScrollBody } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { DetailGroupRow } from "./DetailGroupRow";
import { DETAIL_GROUPS } from "./detailGroups";
import { RestoreBanner } from "./RestoreBanner";

export function MeScreen(): ReactNode {
  const pairing = usePairing();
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
        {pairing && (
          <>
            <SectionLabel title="This phone" />
            <RowGroup>
              <Row
                title="Sync and reminders"
                subtitle={`Paired with ${pairing.computerName}`}
                leading={<Icon icon={GearSixIcon} size={22} weight="fill" />}
                onPress={() => router.navigate("/sync")}
              />
            </RowGroup>
          </>
        )}
      </ScrollBody>
    </TabScreen>
  );
}
