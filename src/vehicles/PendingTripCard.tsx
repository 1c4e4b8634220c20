import { formatKm } from "@utebook/domain/odometer";
import { joinDetails } from "@utebook/domain/textFormats";
import { formatRoute } from "@utebook/domain/trips";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import type { LocalTrip } from "../entities/vehicles";
import { RejectionBanner } from "../session/RejectionBanner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Columns } from "../ui/Columns";
import { formatShortDate } from "../ui/dateFormats";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { useVehicle } from "./useVehicleRecords";

interface PendingTripCardProps {
  trip: LocalTrip;
  isVehicleShown: boolean;
  onConfirm: () => void;
  onReject: () => void;
}

function LocationLabel({ label }: { label: string }): ReactNode {
  return (
    <Text variant="rowTitle" numberOfLines={3} style={layout.shrink}>
      {label}
    </Text>
  );
}

export function PendingTripCard({
  trip,
  isVehicleShown,
  onConfirm,
  onReject,
}: PendingTripCardProps): ReactNode {
  const vehicle = useVehicle(trip.vehicleId);
  const dateText = formatShortDate(trip.date);
  const tripName = `${formatRoute(trip)}, ${dateText}`;
  return (
    <Animated.View entering={FadeIn}>
      <Card>
        <View>
          <View style={styles.heading}>
            <View accessible aria-label={formatRoute(trip)} style={styles.route}>
              <LocationLabel label={trip.fromLabel} />
              <Icon icon={ArrowRightIcon} size={16} color="muted" weight="bold" />
              <LocationLabel label={trip.toLabel} />
            </View>
            {trip.km === null ? (
              <Text variant="label" color="muted">
                Needs km
              </Text>
            ) : (
              <Text variant="rowTitle">{formatKm(trip.km)}</Text>
            )}
          </View>
          <Text variant="secondary" color="muted" numberOfLines={3}>
            {joinDetails(dateText, isVehicleShown && vehicle?.model, trip.purpose)}
          </Text>
        </View>
        <RejectionBanner rejection={trip.rejection} />
        <Columns minWidth={100}>
          <Button
            label="Reject"
            accessibilityLabel={`Reject ${tripName}`}
            variant="plain"
            size="compact"
            onPress={onReject}
          />
          <Button
            label="Confirm"
            accessibilityLabel={`Confirm ${tripName}`}
            variant="secondary"
            size="compact"
            onPress={onConfirm}
          />
        </Columns>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 4,
  },
  route: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
});
