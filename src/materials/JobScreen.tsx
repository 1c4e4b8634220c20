import { formatHours } from "@utebook/domain/hours";
import { sumShiftCentihours } from "@utebook/domain/shiftRules";
import { useLocalSearchParams } from "expo-router";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useCurrentTime } from "../device/useCurrentTime";
import { shiftEntity } from "../entities/shift";
import { formatJobNumber } from "../jobs/jobLabels";
import { useJobLookup } from "../jobs/useJobs";
import { useRecords } from "../session/useRecords";
import { JobHours } from "../timesheets/JobHours";
import { useClock } from "../timesheets/useClock";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { Columns } from "../ui/Columns";
import { StackHeader } from "../ui/Header";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Screen, ScrollBody } from "../ui/Screen";
import { StatTile } from "../ui/StatTile";
import { Text } from "../ui/Text";
import { formatCount } from "../ui/textFormats";

export function JobScreen(): ReactNode {
  const now = useCurrentTime();
  const clock = useClock();
  const job = useJobLookup()(useLocalSearchParams<{ jobId: string }>().jobId);
  const shifts = useRecords(shiftEntity).filter((shift) => shift.jobId === job.id);
  const address = [job.siteAddress, job.siteSuburb].filter(Boolean).join(", ");
  const header = (
    <StackHeader title={formatJobNumber(job)}>
      {shifts.some((shift) => shift.endAt === null) ? (
        <Chip label="Clocked on" icon={TimerIcon} tone="success" />
      ) : (
        <Button
          label="Clock on"
          variant="secondary"
          size="compact"
          icon={PlayIcon}
          iconWeight="fill"
          onPress={() => clock.clockOn(job)}
        />
      )}
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <ScrollBody>
        <Text role="heading" variant="timer">
          {job.customerName}
        </Text>
        {address !== "" && (
          <View style={layout.tightRow}>
            <Icon icon={MapPinIcon} size={18} color="muted" />
            <Text color="muted" style={layout.fill}>
              {address}
            </Text>
          </View>
        )}
        {job.description !== "" && <Text>{job.description}</Text>}
        <Columns>
          <StatTile
            label="Your hours"
            value={formatHours(sumShiftCentihours(shifts, now))}
            detail={formatCount(shifts.length, "shift")}
          />
        </Columns>
        <JobHours shifts={shifts} now={now} />
      </ScrollBody>
    </Screen>
  );
}
