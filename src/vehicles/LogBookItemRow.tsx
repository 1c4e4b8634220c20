import { formatKm } from "@utebook/domain/odometer";
import { joinDetails } from "@utebook/domain/textFormats";
import { formatRoute, isTripConfirmed } from "@utebook/domain/trips";
import { router } from "expo-router";
import { GaugeIcon } from "phosphor-react-native/src/icons/Gauge";
import type { ReactNode } from "react";
import { View } from "react-native";

import { getPhotoFileName } from "../entities/photo";
import type { LocalReading, LocalTrip } from "../entities/vehicles";
import { AttachmentThumbnail } from "../photos/AttachmentThumbnail";
import { useSession } from "../session/contexts";
import { formatTime } from "../ui/dateFormats";
import { useScaledWidth } from "../ui/fontScale";
import { IconTile } from "../ui/IconTile";
import { layout } from "../ui/layout";
import { Row } from "../ui/Row";
import { SyncStateIcon } from "../ui/SyncStateChip";
import { Text } from "../ui/Text";
import type { LogBookItem } from "./logBookSections";
import { DECISION_LABELS } from "./tripLabels";

// On a narrower screen a route needs the width of the icon beside it.
const ICON_MIN_SCALED_WIDTH = 360;

function ReadingRow({ reading }: { reading: LocalReading }): ReactNode {
  const { id, photoId, syncState, workerId } = reading;
  const isOwn = workerId === useSession().workerId;
  const author = workerId === null ? "by the office" : "by another driver";
  return (
    <Row
      title={formatKm(reading.km)}
      subtitle={joinDetails(
        `Odometer at ${formatTime(reading.at)}`,
        !isOwn && author,
        reading.note,
      )}
      leading={
        photoId === null ? (
          <IconTile icon={GaugeIcon} />
        ) : (
          <AttachmentThumbnail fileName={getPhotoFileName(photoId)} fallbackIcon={GaugeIcon} />
        )
      }
      trailing={syncState === "synced" ? undefined : <SyncStateIcon syncState={syncState} />}
      onPress={isOwn ? () => router.navigate(`/odometer/${id}`) : undefined}
    />
  );
}

function TripRow({ trip }: { trip: LocalTrip }): ReactNode {
  const { label, icon } = DECISION_LABELS[trip.decision];
  const hasIcon = useScaledWidth() >= ICON_MIN_SCALED_WIDTH;
  const isBusiness = trip.decision === "business";
  const km = isTripConfirmed(trip) ? trip.km : null;
  return (
    <Row
      title={formatRoute(trip)}
      titleColor={km === null ? "muted" : "text"}
      subtitle={joinDetails(label, isBusiness && trip.purpose)}
      leading={hasIcon && <IconTile icon={icon} color={isBusiness ? "accentText" : "muted"} />}
      value={
        <View style={layout.tightRow}>
          <SyncStateIcon syncState={trip.syncState} />
          {km !== null && <Text variant="label">{formatKm(km)}</Text>}
        </View>
      }
      onPress={() => router.navigate(`/trip/${trip.id}`)}
    />
  );
}

export function LogBookItemRow({ item }: { item: LogBookItem }): ReactNode {
  return "decision" in item ? <TripRow trip={item} /> : <ReadingRow reading={item} />;
}
