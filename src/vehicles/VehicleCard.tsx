import { formatInteger } from "@utebook/domain/money";
import { router } from "expo-router";
import { GaugeIcon } from "phosphor-react-native/src/icons/Gauge";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentTime } from "../device/useCurrentTime";
import { useSession } from "../session/contexts";
import { Button } from "../ui/Button";
import { SummaryCard } from "../ui/Card";
import { formatRecentInstant } from "../ui/dateFormats";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { type Option, TitleSelect } from "../ui/SelectField";
import { SyncStateIcon } from "../ui/SyncStateChip";
import { Text } from "../ui/Text";
import { useReadings } from "./useVehicleRecords";

interface VehicleCardProps {
  options: Option<string>[];
  vehicleId: string | null;
  onChange: (vehicleId: string) => void;
}

function LastReading({ vehicleId }: { vehicleId: string }): ReactNode {
  const { workerId } = useSession();
  const now = useCurrentTime();
  const reading = useReadings(vehicleId).at(-1);
  if (!reading) {
    return <Text color="muted">No readings yet. The first one opens this vehicle’s log book.</Text>;
  }
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatInteger(reading.km)}{" "}
          <Text variant="heading" color="muted">
            km
          </Text>
        </Text>
        <View style={layout.tightRow}>
          <Text variant="secondary" color="muted" style={layout.shrink}>
            Last reading {formatRecentInstant(reading.at, now)}
          </Text>
          <SyncStateIcon syncState={reading.syncState} />
        </View>
      </View>
      {reading.workerId === workerId && (
        <IconButton
          icon={PencilSimpleIcon}
          label="Correct last reading"
          onPress={() => router.navigate(`/odometer/${reading.id}`)}
        />
      )}
    </View>
  );
}

export function VehicleCard({ options, vehicleId, onChange }: VehicleCardProps): ReactNode {
  return (
    <SummaryCard style={styles.card}>
      <View>
        <TitleSelect
          label="Vehicle"
          placeholder="Choose a vehicle"
          options={options}
          value={vehicleId}
          onChange={onChange}
        />
        {vehicleId === null ? (
          <Text color="muted">Which one are you driving? Utebook remembers your choice.</Text>
        ) : (
          <LastReading vehicleId={vehicleId} />
        )}
      </View>
      <Button
        label="Log odometer"
        icon={GaugeIcon}
        iconWeight="fill"
        isDisabled={vehicleId === null}
        onPress={() => router.navigate(`/odometer/new?vehicleId=${vehicleId}`)}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8 },
});
