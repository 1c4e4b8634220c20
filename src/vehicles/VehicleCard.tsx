import { formatInteger } from "@utebook/domain/textFormats";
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
import { Icon } from "../ui/Icon";
import { LargeFigure } from "../ui/LargeFigure";
import { layout } from "../ui/layout";
import { ScalePressable } from "../ui/ScalePressable";
import { type Option, TitleSelect } from "../ui/SelectField";
import { SyncStateIcon } from "../ui/SyncStateChip";
import { Text } from "../ui/Text";
import { MIN_TOUCH_SIZE } from "../ui/theme";
import { useReadings } from "./useVehicleRecords";

interface VehicleCardProps {
  options: Option<string>[];
  vehicleId: string;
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
    <>
      <LargeFigure value={formatInteger(reading.km)} unit="km" />
      <View style={[layout.tightRow, styles.caption]}>
        <SyncStateIcon syncState={reading.syncState} />
        <Text variant="secondary" color="muted" style={styles.captionText}>
          Last reading {formatRecentInstant(reading.at, now)}
        </Text>
        {reading.workerId === workerId && (
          <ScalePressable
            accessibilityLabel="Edit last reading"
            onPress={() => router.navigate(`/odometer/${reading.id}`)}
            style={[layout.tightRow, styles.editButton]}
          >
            <Icon icon={PencilSimpleIcon} size={16} color="accentText" weight="bold" />
            <Text variant="label" color="accentText">
              Edit
            </Text>
          </ScalePressable>
        )}
      </View>
    </>
  );
}

export function VehicleCard({ options, vehicleId, onChange }: VehicleCardProps): ReactNode {
  return (
    <SummaryCard style={styles.card}>
      <View>
        <TitleSelect label="Vehicle" options={options} value={vehicleId} onChange={onChange} />
        <LastReading vehicleId={vehicleId} />
      </View>
      <Button
        label="Log odometer"
        icon={GaugeIcon}
        iconWeight="fill"
        onPress={() => router.navigate(`/odometer/new?vehicleId=${vehicleId}`)}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8 },
  // The negative margin offsets the height of the edit button's touch target.
  caption: { marginVertical: -10 },
  captionText: { flex: 1, paddingVertical: 12 },
  editButton: { minHeight: MIN_TOUCH_SIZE },
});
