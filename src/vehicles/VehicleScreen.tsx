import { router, useFocusEffect } from "expo-router";
import { GaugeIcon } from "phosphor-react-native/src/icons/Gauge";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useCallback } from "react";

import { assignmentEntity, vehicleEntity } from "../entities/vehicles";
import { useSession } from "../session/contexts";
import { SyncRefreshControl } from "../session/SyncRefreshControl";
import { TabScreen } from "../session/TabScreen";
import { useRecordMap, useRecords } from "../session/useRecords";
import { IconTile } from "../ui/IconTile";
import { Row, RowGroup } from "../ui/Row";
import { ScrollBody } from "../ui/Screen";
import { SwitchRow } from "../ui/SwitchRow";
import { LogBookRow } from "./LogBookRow";
import { NoVehicles } from "./NoVehicles";
import { PendingTrips } from "./PendingTrips";
import { useVehiclePreferences } from "./useVehiclePreferences";
import { VehicleCard } from "./VehicleCard";
import { VehicleList } from "./VehicleList";
import { findSelectedVehicle, listVehicleOptions } from "./vehicleSelection";

function VehicleContent(): ReactNode {
  const { workerId } = useSession();
  const vehicles = useRecords(vehicleEntity);
  const usualVehicleId = useRecordMap(assignmentEntity).get(workerId)?.vehicleId;
  const { preferences, savePreferences } = useVehiclePreferences();
  const options = listVehicleOptions(vehicles);
  if (!preferences) {
    return null;
  }
  const vehicle = findSelectedVehicle(vehicles, preferences.chosenVehicleId, usualVehicleId);

  const chooseVehicle = (vehicleId: string): Promise<void> =>
    savePreferences({
      ...preferences,
      chosenVehicleId: vehicleId === usualVehicleId ? null : vehicleId,
    });
  const setPromptEnabled = (isOdometerPromptEnabled: boolean): Promise<void> =>
    savePreferences({ ...preferences, isOdometerPromptEnabled });

  return (
    <>
      {options.length === 0 && <NoVehicles />}
      {options.length > 0 && !vehicle && <VehicleList options={options} onSelect={chooseVehicle} />}
      {vehicle && <VehicleCard options={options} vehicleId={vehicle.id} onChange={chooseVehicle} />}
      <PendingTrips selectedVehicle={vehicle} hasUsualVehicle={Boolean(usualVehicleId)} />
      {vehicle && (
        <RowGroup>
          <LogBookRow vehicle={vehicle} />
          <Row
            title="Add a trip"
            subtitle="To a supplier, a quote or the tip"
            leading={<IconTile icon={PlusIcon} />}
            onPress={() => router.navigate(`/trip/new?vehicleId=${vehicle.id}`)}
          />
          <SwitchRow
            title="Ask for the odometer"
            subtitle="At first clock-on and at clock-off"
            leading={<IconTile icon={GaugeIcon} />}
            isOn={preferences.isOdometerPromptEnabled}
            onChange={setPromptEnabled}
          />
        </RowGroup>
      )}
    </>
  );
}

export function VehicleScreen(): ReactNode {
  const { sync } = useSession();
  // The office suggests trips just after a shift's sync has finished, so opening the tab asks again.
  useFocusEffect(useCallback(() => void sync.recordLoop.requestPass(), [sync]));
  return (
    <TabScreen title="Vehicle">
      <ScrollBody refreshControl={<SyncRefreshControl />}>
        <VehicleContent />
      </ScrollBody>
    </TabScreen>
  );
}
