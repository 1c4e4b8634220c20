import { groupBy } from "@utebook/domain/collections";
import { formatHours } from "@utebook/domain/hours";
import { getWeekStartDate } from "@utebook/domain/localDate";
import { getCurrentWorkDate, sumShiftCentihours } from "@utebook/domain/shiftRules";
import { router } from "expo-router";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useCurrentTime } from "../device/useCurrentTime";
import type { Job } from "../entities/job";
import { type Shift, shiftEntity } from "../entities/shift";
import { SyncRefreshControl } from "../session/SyncRefreshControl";
import { TabScreen } from "../session/TabScreen";
import { useRecords } from "../session/useRecords";
import { useWorker } from "../session/useWorker";
import { GroupedList } from "../ui/GroupedList";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { JobNotListedButton } from "./JobNotListedButton";
import { JobRow } from "./JobRow";
import { JobSearchField } from "./JobSearchField";
import { NoJobsFound } from "./NoJobsFound";
import { useJobLookup, useOpenJobs } from "./useJobs";

function WeekHours({ shifts, now }: { shifts: readonly Shift[]; now: string }): ReactNode {
  const isClockedOn = shifts.some((shift) => shift.endAt === null);
  return (
    <View style={layout.tightRow}>
      {isClockedOn && (
        <Icon icon={TimerIcon} label="Clocked on" size={16} color="accentText" weight="bold" />
      )}
      <Text variant="label" color={isClockedOn ? "accentText" : "text"}>
        {formatHours(sumShiftCentihours(shifts, now))}
      </Text>
    </View>
  );
}

export function JobsScreen(): ReactNode {
  const [query, setQuery] = useState("");
  const jobs = useOpenJobs(query);
  const getJob = useJobLookup();
  const now = useCurrentTime();
  const allShifts = useRecords(shiftEntity);
  const workDate = getCurrentWorkDate(allShifts, now);
  const weekStartDate = getWeekStartDate(workDate, useWorker().weekStartsOn);
  const weekShifts = allShifts.filter((shift) => shift.workDate >= weekStartDate);
  const weekShiftsByJob = groupBy(weekShifts, (shift) => getJob(shift.jobId).id);
  const otherJobs = jobs.filter((job) => !weekShiftsByJob.has(job.id));
  const sections = [
    { title: "Worked this week", items: jobs.filter((job) => weekShiftsByJob.has(job.id)) },
    {
      title: otherJobs.length < jobs.length ? "Other open jobs" : "Open jobs",
      detail: String(otherJobs.length),
      items: otherJobs,
    },
  ];

  function renderJob(job: Job): ReactNode {
    const shifts = weekShiftsByJob.get(job.id);
    return (
      <JobRow
        job={job}
        trailing={shifts && <WeekHours shifts={shifts} now={now} />}
        onPress={() => router.navigate(`/job/${job.id}`)}
      />
    );
  }

  return (
    <TabScreen title="Jobs">
      <View style={[layout.fill, layout.column]}>
        <JobSearchField query={query} onChangeQuery={setQuery} />
        <GroupedList
          sections={sections}
          getKey={(job) => job.id}
          renderRow={renderJob}
          emptyState={<NoJobsFound query={query} />}
          footer={<JobNotListedButton query={query} />}
          refreshControl={<SyncRefreshControl />}
        />
      </View>
    </TabScreen>
  );
}
