import { sumBy } from "@utebook/domain/arithmetic";
import { formatHours } from "@utebook/domain/hours";
import { getLineTotalCents } from "@utebook/domain/lineTotal";
import { formatCents } from "@utebook/domain/money";
import { sumShiftCentihours } from "@utebook/domain/shiftRules";
import { formatCount } from "@utebook/domain/textFormats";
import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../device/ServicesContext";
import type { Job } from "../entities/job";
import type { LocalMaterialLine } from "../entities/materials";
import type { Shift } from "../entities/shift";
import { RejectionBanner } from "../session/RejectionBanner";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { StatTile } from "../ui/StatTile";
import { Text } from "../ui/Text";
import { useAction } from "../ui/useAction";

interface JobSummaryProps {
  job: Job;
  shifts: Shift[];
  lines: LocalMaterialLine[];
  now: string;
}

function CallButton({ phoneNumber }: { phoneNumber: string }): ReactNode {
  const { system } = useServices();
  const runAction = useAction();
  const url = `tel:${phoneNumber.replace(/[^\d+]/g, "")}`;
  return (
    <Button
      label={phoneNumber}
      accessibilityLabel={`Call ${phoneNumber}`}
      variant="secondary"
      size="compact"
      icon={PhoneIcon}
      iconWeight="fill"
      style={styles.callButton}
      onPress={() => runAction(() => system.openUrl(url), "This phone couldn’t start the call.")}
    />
  );
}

export function JobSummary({ job, shifts, lines, now }: JobSummaryProps): ReactNode {
  const address = [job.siteAddress, job.siteSuburb].filter(Boolean).join(", ");
  const unpricedCount = lines.filter((line) => line.unitPriceCents === null).length;
  return (
    <View style={layout.column}>
      <View style={styles.details}>
        <Text role="heading" variant="timer">
          {job.customerName}
        </Text>
        {address !== "" && (
          <View style={layout.tightRow}>
            <Icon icon={MapPinIcon} size={18} color="muted" />
            <Text color="muted" selectable style={layout.fill}>
              {address}
            </Text>
          </View>
        )}
        {job.description !== "" && <Text>{job.description}</Text>}
      </View>
      {job.customerPhone !== "" && <CallButton phoneNumber={job.customerPhone} />}
      {job.status === "closed" && (
        <Banner message="The office has closed this job." icon={ArchiveIcon} />
      )}
      <Columns>
        <StatTile
          label="Your hours"
          value={formatHours(sumShiftCentihours(shifts, now))}
          detail={shifts.length > 0 ? formatCount(shifts.length, "shift") : "No shifts yet"}
        />
        <StatTile
          label="Materials"
          value={formatCents(sumBy(lines, getLineTotalCents))}
          detail={unpricedCount > 0 ? `ex GST, ${unpricedCount}\u00a0unpriced` : "ex GST"}
        />
      </Columns>
      <RejectionBanner rejection={lines.find((line) => line.rejection)?.rejection ?? null} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 6 },
  callButton: { alignSelf: "flex-start" },
});
