import { formatMinutes, getBreakMinutes } from "@utebook/domain/hours";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactNode } from "react";

import { useCurrentTime } from "../device/useCurrentTime";
import type { LocalShift } from "../entities/shift";
import { JobRow } from "../jobs/JobRow";
import { useJobLookup } from "../jobs/useJobs";
import { RejectionBanner } from "../session/RejectionBanner";
import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { Columns } from "../ui/Columns";
import { formatTime } from "../ui/dateFormats";
import { StackHeader } from "../ui/Header";
import { NoteSection } from "../ui/NoteSection";
import { Screen, ScrollBody } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { StatTile } from "../ui/StatTile";
import { OfficeChangeBanner } from "./OfficeChangeBanner";
import { formatShiftEnd } from "./shiftLabels";
import { ShiftSummary } from "./ShiftSummary";

export function LockedShiftScreen({ shift }: { shift: LocalShift }): ReactNode {
  const now = useCurrentTime();
  const job = useJobLookup()(shift.jobId);
  return (
    <Screen header={<StackHeader title="Shift" />}>
      <ScrollBody>
        <Banner
          message="Locked by office. Ask them if something needs changing."
          icon={LockSimpleIcon}
        />
        <RejectionBanner rejection={shift.rejection} />
        <OfficeChangeBanner shift={shift} />
        <ShiftSummary shift={shift} now={now} />
        <Columns minWidth={88}>
          <StatTile label="Start" value={formatTime(shift.startAt)} />
          <StatTile label="Finish" value={formatShiftEnd(shift, now)} />
          <StatTile label="Break" value={formatMinutes(getBreakMinutes(shift, now))} />
        </Columns>
        <SectionLabel title="Job" />
        <Card isFlush>
          <JobRow job={job} />
        </Card>
        <NoteSection title="Note" text={shift.note} />
      </ScrollBody>
    </Screen>
  );
}
