import { router } from "expo-router";
import { BarcodeIcon } from "phosphor-react-native/src/icons/Barcode";
import { type ReactNode, useState } from "react";

import { SyncRefreshControl } from "../session/SyncRefreshControl";
import { TabScreen } from "../session/TabScreen";
import { Button } from "../ui/Button";
import { ScrollBody } from "../ui/Screen";
import { ClockCard } from "./ClockCard";
import { useOpenShift } from "./useShifts";
import { VoidedShiftBanners } from "./VoidedShiftBanners";
import { WeekCard } from "./WeekCard";

export function TimeScreen(): ReactNode {
  const openShift = useOpenShift();
  const [weekOffset, setWeekOffset] = useState(0);

  const thisWeekButton = (
    <Button label="This week" variant="secondary" size="compact" onPress={() => setWeekOffset(0)} />
  );
  const scanButton = openShift && (
    <Button
      label="Scan part"
      variant="secondary"
      size="compact"
      icon={BarcodeIcon}
      onPress={() => router.navigate(`/material/scan?jobId=${openShift.jobId}`)}
    />
  );

  return (
    <TabScreen
      title="Time"
      headerAction={weekOffset === 0 ? scanButton : thisWeekButton}
      footer={<ClockCard />}
    >
      <ScrollBody refreshControl={<SyncRefreshControl />}>
        <VoidedShiftBanners />
        <WeekCard weekOffset={weekOffset} onChangeWeekOffset={setWeekOffset} />
      </ScrollBody>
    </TabScreen>
  );
}
