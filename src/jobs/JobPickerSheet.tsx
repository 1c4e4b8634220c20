import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { type ReactNode, useState } from "react";
import { Keyboard, View } from "react-native";

import type { Job } from "../entities/job";
import { GroupedList } from "../ui/GroupedList";
import { Icon } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";
import { PAGE_MARGIN } from "../ui/theme";
import { JobRow } from "./JobRow";
import { JobSearchField } from "./JobSearchField";
import { NoJobsFound } from "./NoJobsFound";
import { useOpenJobs } from "./useJobs";

interface JobPickerProps {
  selectedJobId: string | null;
  /** Most recent first. */
  recentJobIds: string[];
  onSelect: (job: Job) => void;
  /** Renders a button beneath the list, given the search text. */
  renderFooter: (query: string) => ReactNode;
}

interface JobPickerSheetProps extends JobPickerProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

const MAX_RECENT_JOB_COUNT = 3;

function JobPicker({
  selectedJobId,
  recentJobIds,
  onSelect,
  renderFooter,
}: JobPickerProps): ReactNode {
  const [query, setQuery] = useState("");
  const SheetScrollView = useBottomSheetScrollableCreator();
  const jobs = useOpenJobs(query);
  const recentJobs = recentJobIds
    .flatMap((jobId) => jobs.find((job) => job.id === jobId) ?? [])
    .slice(0, MAX_RECENT_JOB_COUNT);
  const sections = [
    { title: "Recent", items: recentJobs },
    {
      title: recentJobs.length > 0 ? "Other open jobs" : "Open jobs",
      items: jobs.filter((job) => !recentJobs.includes(job)),
    },
  ];

  function selectJob(job: Job): void {
    Keyboard.dismiss();
    onSelect(job);
  }

  return (
    <>
      <JobSearchField query={query} onChangeQuery={setQuery} />
      <GroupedList
        sections={sections}
        getKey={(job) => job.id}
        renderRow={(job) => (
          <JobRow
            job={job}
            trailing={
              job.id === selectedJobId && (
                <Icon
                  icon={CheckCircleIcon}
                  label="Selected"
                  size={24}
                  color="accentText"
                  weight="fill"
                />
              )
            }
            onPress={() => selectJob(job)}
          />
        )}
        emptyState={<NoJobsFound query={query} />}
        renderScrollComponent={SheetScrollView}
      />
      <View style={{ paddingHorizontal: PAGE_MARGIN }}>{renderFooter(query)}</View>
    </>
  );
}

export function JobPickerSheet({
  title,
  isOpen,
  onClose,
  ...pickerProps
}: JobPickerSheetProps): ReactNode {
  return (
    <Sheet title={title} size="tall" isOpen={isOpen} onClose={onClose}>
      <JobPicker {...pickerProps} />
    </Sheet>
  );
}
