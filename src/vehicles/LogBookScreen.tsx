import { router } from "expo-router";
import { NotebookIcon } from "phosphor-react-native/src/icons/Notebook";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useMemo } from "react";

import { useCurrentTime } from "../device/useCurrentTime";
import type { Vehicle } from "../entities/vehicles";
import { SyncRefreshControl } from "../session/SyncRefreshControl";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { GroupedList } from "../ui/GroupedList";
import { StackHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { Screen } from "../ui/Screen";
import { BusinessUseCard } from "./BusinessUseCard";
import { LogBookItemRow } from "./LogBookItemRow";
import { listLogBookSections } from "./logBookSections";
import { useLogBook } from "./useLogBook";
import { useRouteVehicle } from "./useVehicleRecords";

function LogBookList({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const state = useLogBook(vehicle);
  const currentYear = new Date(useCurrentTime()).getFullYear();
  const sections = useMemo(() => listLogBookSections(state, currentYear), [state, currentYear]);
  return (
    <GroupedList
      sections={sections}
      getKey={(item) => item.id}
      renderRow={(item) => <LogBookItemRow item={item} />}
      header={<BusinessUseCard vehicle={vehicle} {...state} />}
      refreshControl={<SyncRefreshControl />}
      emptyState={
        <EmptyState
          icon={NotebookIcon}
          title="Nothing logged yet"
          message="Odometer readings and the trips you confirm are listed here by day."
        >
          <Button
            label="Log odometer"
            onPress={() => router.navigate(`/odometer/new?vehicleId=${vehicle.id}`)}
          />
        </EmptyState>
      }
    />
  );
}

export function LogBookScreen(): ReactNode {
  const vehicle = useRouteVehicle();
  if (!vehicle) {
    return <MissingRecordScreen noun="Vehicle" />;
  }
  const header = (
    <StackHeader title="Log book">
      <IconButton
        icon={PlusIcon}
        label="Add a trip"
        onPress={() => router.navigate(`/trip/new?vehicleId=${vehicle.id}`)}
      />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <LogBookList vehicle={vehicle} />
    </Screen>
  );
}
